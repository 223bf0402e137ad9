import { useRouter } from "expo-router";
import { useFormikContext } from "formik";
import { View } from "react-native";

import { BrandingRow } from "./BrandingRow";
import { useDraftActions } from "../../hooks/reports/useReportDrafts";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { useUserServices } from "../../hooks/useSession";
import { MAX_REPORT_TITLE_LENGTH, PAGE_SIZE_OPTIONS } from "../../utils/reports/reportForms";
import { countPages, MAX_ITEM_COUNT } from "../../utils/reports/reportItems";
import { formatCount, joinDetails } from "../../utils/text";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { FormField } from "../ui/FormField";
import { IconCircle } from "../ui/IconCircle";
import { SectionTitle } from "../ui/SectionTitle";
import { SegmentedControl } from "../ui/SegmentedControl";
import { Text } from "../ui/Text";

function ItemsHeading({ draft }) {
  const router = useRouter();
  const itemCount = draft.items.length;
  const openPhotoPicker = () => router.navigate(`/report-drafts/${draft.id}/add-photos`);

  if (itemCount === 0) {
    return (
      <Card className="mt-3 items-center gap-3 p-6">
        <IconCircle icon="images-outline" size={64} />
        <Text color="muted" className="text-center">
          Choose up to {MAX_ITEM_COUNT} photos. Each gets a title and a description.
        </Text>
        <Button label="Add photos" icon="add" isCompact onPress={openPhotoPicker} />
      </Card>
    );
  }
  return (
    <View className="min-h-12 flex-row flex-wrap items-center justify-between gap-x-3">
      <SectionTitle>
        {joinDetails(formatCount(itemCount, "photo"), formatCount(countPages(itemCount), "page"))}
      </SectionTitle>
      {itemCount < MAX_ITEM_COUNT ? (
        <Button label="Add photos" icon="add" variant="link" isCompact onPress={openPhotoPicker} />
      ) : (
        <Text variant="secondary" color="muted">
          This report is full
        </Text>
      )}
    </View>
  );
}

/** The part of the Report Builder above its items. */
export function ReportFields({ draft }) {
  const { setFieldValue } = useFormikContext();
  const { preferencesStore } = useUserServices();
  const { setFields } = useDraftActions();
  const isLargeText = useIsLargeText();

  function handleTitleChange(title) {
    setFieldValue("title", title);
    setFields(draft.id, { title });
  }

  function handlePageSizeChange(pageSize) {
    setFields(draft.id, { pageSize });
    preferencesStore.setState({ reportPageSize: pageSize });
  }

  return (
    <View className="px-4 pt-2">
      <FormField
        name="title"
        label="Report title"
        icon="document-text-outline"
        placeholder="Name this report"
        returnKeyType="done"
        characterLimit={MAX_REPORT_TITLE_LENGTH}
        onChangeText={handleTitleChange}
      />
      <View className={`mt-1 gap-2 ${isLargeText ? "mb-2 items-start" : "flex-row items-center"}`}>
        <View className={isLargeText ? "self-stretch" : "flex-1"}>
          <BrandingRow projectId={draft.projectId} />
        </View>
        <SegmentedControl
          label="Paper size"
          options={PAGE_SIZE_OPTIONS}
          value={draft.pageSize}
          onChange={handlePageSizeChange}
        />
      </View>
      <ItemsHeading draft={draft} />
    </View>
  );
}
