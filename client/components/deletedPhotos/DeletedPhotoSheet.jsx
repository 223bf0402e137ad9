import { DeletedPhotoImage } from "./DeletedPhotoImage";
import { formatTimestamp } from "../../utils/dates";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

export function DeletedPhotoSheet({ isOpen, photo, onRestore, onClose }) {
  return (
    <Sheet isOpen={isOpen} title="Deleted photo" onClose={onClose}>
      {photo && (
        <>
          <DeletedPhotoImage photo={photo} rendition="preview" contentFit="contain" className="aspect-[4/3] bg-media" />
          {photo.caption && <Text numberOfLines={3}>{photo.caption}</Text>}
          <Text variant="secondary" color="text-secondary">
            Taken by {photo.uploaderName}. Deleted by {photo.deletedByName}, {formatTimestamp(photo.deletedAt)}.
          </Text>
          <Button label="Restore photo" icon="arrow-undo-outline" onPress={onRestore} />
        </>
      )}
    </Sheet>
  );
}
