import { DeletedPhotoImage } from "./DeletedPhotoImage";
import { useLastPresentValue } from "../../hooks/useLastPresentValue";
import { formatTimestamp } from "../../utils/dates";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

/** It is open while `photo` is not null. */
export function DeletedPhotoSheet({ photo: openPhoto, onRestore, onClose }) {
  const photo = useLastPresentValue(openPhoto);
  return (
    <Sheet isOpen={openPhoto !== null} title="Deleted photo" onClose={onClose}>
      {photo && (
        <>
          <DeletedPhotoImage photo={photo} rendition="preview" contentFit="contain" className="aspect-[4/3] bg-media" />
          {photo.caption && <Text numberOfLines={3}>{photo.caption}</Text>}
          <Text variant="secondary" color="text-secondary">
            Taken by {photo.uploaderName}. Deleted by {photo.deletedByName}, {formatTimestamp(photo.deletedAt)}.
          </Text>
          <Button label="Restore photo" icon="arrow-undo-outline" onPress={() => onRestore(photo)} />
        </>
      )}
    </Sheet>
  );
}
