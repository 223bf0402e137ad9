// Paths are relative to the app's private storage. A user's key-value keys start with the same prefix as their files.

export const getUserDirectory = (userId) => `users/${userId}`;
export const getProjectsDirectory = (userId) => `${getUserDirectory(userId)}/projects`;

/** The `localPath` of an upload record. */
export const getImagePath = (userId, { projectId, id }) => `${getProjectsDirectory(userId)}/${projectId}/${id}.jpg`;

export const getFramePath = (localPath) => localPath.replace(/\.jpg$/, ".frame.jpg");
export const getMetadataPath = (localPath) => localPath.replace(/\.jpg$/, ".json");

/** Where the `files` adapter writes new content before it renames that file to `path`. */
export const getTemporaryPath = (path) => `${path}.tmp`;
export const getTargetPath = (temporaryPath) => temporaryPath.replace(/\.tmp$/, "");
