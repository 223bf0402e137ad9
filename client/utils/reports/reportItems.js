import INPUT_LIMITS from "../../config/inputLimits.json";
import { compareNewestFirst } from "../gallery/galleryItems";

export const MAX_ITEM_COUNT = INPUT_LIMITS.ReportUpdate.items.maxItems;
export const MAX_ITEM_TITLE_LENGTH = INPUT_LIMITS.ReportItemInput.title.maxLength;
const ITEMS_PER_PAGE = 2;

export const countPages = (itemCount) => Math.ceil(itemCount / ITEMS_PER_PAGE);

/** The first line is the title. When that line is too long, the description keeps the whole caption. */
function splitCaption(caption) {
  const [firstLine, ...otherLines] = caption.split("\n");
  if (firstLine.length <= MAX_ITEM_TITLE_LENGTH) {
    return { title: firstLine.trim(), description: otherLines.join("\n").trim() };
  }
  // Drops the word or the surrogate pair that the limit cuts through.
  const shortenedLine = firstLine.slice(0, MAX_ITEM_TITLE_LENGTH - 1).replace(/\s+\S*$|[\ud800-\udbff]$/, "");
  return { title: `${shortenedLine}…`, description: caption };
}

/**
 * Appends the `versionId` of each of `photos`, oldest first, unless `items` has that version. `overflowCount` is
 * the number of photos that did not fit. The text of an item is the photo's caption, or else its tags.
 */
export function appendPhotos(items, photos) {
  const versionIds = new Set(items.map((item) => item.versionId));
  const newItems = photos
    .filter((photo) => !versionIds.has(photo.versionId))
    .sort((a, b) => compareNewestFirst(b, a))
    .map(({ id: photoId, versionId, caption, tags }) => ({
      key: versionId,
      photoId,
      versionId,
      ...splitCaption(caption || tags.join(", ")),
    }));
  const allItems = [...items, ...newItems];
  return { items: allItems.slice(0, MAX_ITEM_COUNT), overflowCount: Math.max(0, allItems.length - MAX_ITEM_COUNT) };
}

export const insertItem = (items, item, index) => [...items.slice(0, index), item, ...items.slice(index)];

export const removeItem = (items, { key }) => items.filter((item) => item.key !== key);
