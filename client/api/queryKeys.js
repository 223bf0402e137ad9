// TanStack Query keys. The key of any data inside a project or a photo starts with that project's or photo's key,
// so that one invalidation refreshes all of it.

export const CURRENT_USER_KEY = ["currentUser"];
export const PROJECT_LIST_KEY = ["projectList"];

export const getProjectKey = (projectId, ...segments) => ["project", projectId, ...segments];
export const getPhotoKey = (photoId, ...segments) => ["photo", photoId, ...segments];

/** A key that has the segment "photos" belongs to an infinite query whose pages have photos as `items`. */
export const isPhotoListKey = (queryKey) => queryKey.includes("photos");
