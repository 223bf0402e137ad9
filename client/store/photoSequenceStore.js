import { createStore } from "zustand";

/**
 * The photos of a mounted list, which Photo Detail swipes through.
 * @typedef {object} PhotoSequence
 * @property {object[]} photos The loaded photos, in display order.
 * @property {number} [totalCount] Over all pages. Omitted when it is unknown.
 * @property {boolean} [isTotalCapped] Whether the list has more photos than `totalCount`.
 * @property {() => void} [loadNextPage]
 */

/** Maps a sequence id to its PhotoSequence. A list removes its entry when it unmounts. */
export const photoSequenceStore = createStore(() => ({}));

export const savePhotoSequence = (sequenceId, sequence) => photoSequenceStore.setState({ [sequenceId]: sequence });

export function deletePhotoSequence(sequenceId) {
  photoSequenceStore.setState(({ [sequenceId]: deletedSequence, ...sequences }) => sequences, true);
}
