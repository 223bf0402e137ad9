import INPUT_LIMITS from "../../config/inputLimits.json";

export const MAX_TAG_COUNT = INPUT_LIMITS.PhotoUpdate.tags.maxItems;
export const MAX_TAG_LENGTH = INPUT_LIMITS.PhotoUpdate.tags.items.maxLength;

// Tags that differ only in case are the same tag.
const getTagKey = (tag) => tag.toLowerCase();

export const hasTag = (tags, tag) => tags.some((item) => getTagKey(item) === getTagKey(tag));
export const excludeTags = (tags, excludedTags) => tags.filter((tag) => !hasTag(excludedTags, tag));

/** Keeps the first spelling of each tag. */
export function deduplicateTags(tags) {
  const tagsByKey = new Map();
  for (const tag of tags) if (!tagsByKey.has(getTagKey(tag))) tagsByKey.set(getTagKey(tag), tag);
  return [...tagsByKey.values()];
}

/** Splits typed text at line breaks and commas, except a comma inside a number such as "1,200". */
export function parseTags(text) {
  return text
    .normalize("NFC")
    .split(/\n|,(?!\d)|(?<!\d),/)
    .map((part) => part.replace(/\s+/g, " ").trim())
    .filter(Boolean);
}

/** The `tags` that contain `text`. */
export const findMatchingTags = (tags, text) => tags.filter((tag) => getTagKey(tag).includes(getTagKey(text.trim())));

/** The tags that every one of `photos` has. */
export const getCommonTags = (photos) =>
  (photos[0]?.tags ?? []).filter((tag) => photos.every((photo) => hasTag(photo.tags, tag)));

export const applyTagChanges = (tags, { addedTags, removedTags }) =>
  deduplicateTags([...excludeTags(tags, removedTags), ...addedTags]);
