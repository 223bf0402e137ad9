/** @import { PhotoEventResponse } from "./schema" */

/** @returns {Promise<PhotoEventResponse[]>} */
export async function listPhotoEvents(http, photoId) {
  return (await http.get(`/photos/${photoId}/history`)).data.items;
}
