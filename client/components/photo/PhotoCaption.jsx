import { useState } from "react";
import { object, string } from "yup";

import INPUT_LIMITS from "../../config/inputLimits.json";
import { useUpdatePhoto } from "../../hooks/photos/usePhoto";
import { FormField } from "../ui/FormField";
import { FormSheet } from "../ui/FormSheet";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const MAX_CAPTION_LENGTH = INPUT_LIMITS.PhotoUpdate.caption.maxLength;
const captionSchema = object({ caption: string().trim().max(MAX_CAPTION_LENGTH, "That caption is too long.") });

export function PhotoCaption({ photo }) {
  const [isEditing, setIsEditing] = useState(false);
  const updatePhoto = useUpdatePhoto(photo.id);

  if (!photo.canEdit) return photo.caption && <Text selectable>{photo.caption}</Text>;
  return (
    <>
      <Touchable
        aria-label={photo.caption ? `Edit caption: ${photo.caption}` : "Add a caption"}
        className="-my-2 min-h-12 flex-row gap-3 py-[13px]"
        onPress={() => setIsEditing(true)}
      >
        <Text variant="cardTitle" weight="regular" color={photo.caption ? "text" : "muted"} className="flex-1">
          {photo.caption ?? "Add a caption"}
        </Text>
        <Icon name="pencil" size={20} color="muted" />
      </Touchable>
      <FormSheet
        isOpen={isEditing}
        title="Describe this photo"
        subject="this caption"
        initialValues={{ caption: photo.caption ?? "" }}
        validationSchema={captionSchema}
        submitLabel="Save caption"
        onSubmit={updatePhoto.mutateAsync}
        onClose={() => setIsEditing(false)}
      >
        <FormField name="caption" label="Caption" characterLimit={MAX_CAPTION_LENGTH} multiline autoFocus />
      </FormSheet>
    </>
  );
}
