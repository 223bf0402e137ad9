import { AccessibilityInfo, View } from "react-native";

import { useDraftActions } from "../../hooks/reports/useReportDrafts";
import { useNextField } from "../../hooks/useNextField";
import { useToast } from "../../hooks/useToast";
import { MAX_DESCRIPTION_LENGTH, reportItemSchema } from "../../utils/reports/reportForms";
import { MAX_ITEM_TITLE_LENGTH } from "../../utils/reports/reportItems";
import { PhotoThumbnail } from "../photo/PhotoThumbnail";
import { ActionBarItem } from "../ui/ActionBar";
import { FormField } from "../ui/FormField";
import { FormSheet } from "../ui/FormSheet";

/** Edits, moves or removes `item`, which is one of the items of `draft`. */
export function ReportItemSheet({ draft, item, isOpen, onClose }) {
  const { moveItem, removeItem, replaceItem } = useDraftActions();
  const showToast = useToast();
  const [descriptionRef, nextFieldProps] = useNextField();
  const index = draft.items.findIndex(({ key }) => key === item.key);

  function handleMove(newIndex) {
    moveItem(draft.id, item, newIndex);
    AccessibilityInfo.announceForAccessibility(`Moved to position ${newIndex + 1}`);
  }

  function handleRemove() {
    onClose();
    removeItem(draft.id, item);
    const action = { label: "Undo", onPress: () => moveItem(draft.id, item, index) };
    showToast({ message: "Removed from the report", action });
  }

  const handleSubmit = ({ title, description }) =>
    replaceItem(draft.id, { ...item, title: title.trim(), description: description.trim() });

  return (
    <FormSheet
      isOpen={isOpen}
      title={index < 0 ? "Photo" : `Photo ${index + 1} of ${draft.items.length}`}
      subject="this text"
      initialValues={{ title: item.title, description: item.description }}
      validationSchema={reportItemSchema}
      submitLabel="Save"
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <View className="flex-row items-center gap-1">
        <PhotoThumbnail photo={{ id: item.photoId }} versionId={item.versionId} className="h-20 w-20 rounded-lg" />
        <ActionBarItem icon="arrow-up" label="Move up" isDisabled={index <= 0} onPress={() => handleMove(index - 1)} />
        <ActionBarItem
          icon="arrow-down"
          label="Move down"
          isDisabled={index === draft.items.length - 1}
          onPress={() => handleMove(index + 1)}
        />
        <ActionBarItem icon="trash-outline" label="Remove" color="danger-text" onPress={handleRemove} />
      </View>
      <View>
        <FormField name="title" label="Title" characterLimit={MAX_ITEM_TITLE_LENGTH} {...nextFieldProps} />
        <FormField
          ref={descriptionRef}
          name="description"
          label="Description"
          characterLimit={MAX_DESCRIPTION_LENGTH}
          multiline
        />
      </View>
    </FormSheet>
  );
}
