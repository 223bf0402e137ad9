export const VERSION_KIND_LABELS = { original: "Original", markup: "Markup", edit: "Edit" };

/** `photo` as it is when `version` is its current version. */
export function applyVersion(photo, version) {
  if (!version) return photo;
  const { id: currentVersionId, width, height, sizeBytes } = version;
  return { ...photo, currentVersionId, width, height, sizeBytes };
}

/** The size in a photo is that of its current version, so it describes the original only while that is current. */
function describeOriginal(photo, originalRecord) {
  const image = photo.currentVersionId === photo.id ? photo : originalRecord;
  if (!image) return [];
  const { id, sha256, state, uploaderName: authorName } = photo;
  const { width, height, sizeBytes } = image;
  const createdAt = photo.receivedAt ?? photo.capturedAt;
  return [{ id, kind: "original", sha256, state, authorName, createdAt, width, height, sizeBytes }];
}

/**
 * The versions that are known on this phone, oldest first, each with its upload `state` and a `label` such as
 * "Markup 2". `serverVersions` is undefined until that list has loaded.
 */
export function mergeVersions({ photo, serverVersions, originalRecord, versionRecords, user }) {
  const knownVersions =
    serverVersions?.map((version) => ({ ...version, state: "uploaded" })) ?? describeOriginal(photo, originalRecord);
  const localVersions = versionRecords
    .filter((record) => !knownVersions.some(({ id }) => id === record.id))
    .map((record) => ({ ...record, authorName: user.displayName }));

  const countsByKind = { original: 0, markup: 0, edit: 0 };
  return [...knownVersions, ...localVersions].map((version) => {
    const ordinal = ++countsByKind[version.kind];
    return { ...version, label: VERSION_KIND_LABELS[version.kind] + (ordinal > 1 ? ` ${ordinal}` : "") };
  });
}
