import { useUserServices } from "../../hooks/useSession";
import { useToast } from "../../hooks/useToast";
import { tagPhotos } from "../../services/photos/photoActions";
import { excludeTags, getCommonTags, MAX_TAG_COUNT } from "../../utils/photos/tags";
import { formatCount } from "../../utils/text";
import { TagEditorSheet } from "../tags/TagEditorSheet";

const ERROR_MESSAGES = {
  too_many_tags: `One of these photos would have more than ${MAX_TAG_COUNT} tags, so none was changed.`,
};

/** Edits the tags that all of `photos` have. Each photo keeps its other tags. */
export function TagPhotosSheet({ isOpen, photos, onTagged, onClose }) {
  const services = useUserServices();
  const showToast = useToast();
  const commonTags = getCommonTags(photos);

  async function handleSubmit(tags) {
    await tagPhotos(services, photos, {
      addedTags: excludeTags(tags, commonTags),
      removedTags: excludeTags(commonTags, tags),
    });
    onTagged();
    showToast({ message: `Tags saved on ${formatCount(photos.length, "photo")}` });
  }

  return (
    <TagEditorSheet
      isOpen={isOpen}
      title={`Tag ${formatCount(photos.length, "photo")}`}
      projectId={photos[0]?.projectId}
      tags={commonTags}
      errorMessages={ERROR_MESSAGES}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
}
