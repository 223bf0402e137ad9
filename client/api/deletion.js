/** @import { AccountDeletionPreview, DeletedProject, IdentityProof, ProjectResponse } from "./schema" */

/** @returns {Promise<DeletedProject[]>} */
export async function listDeletedProjects(http) {
  return (await http.get("/deleted-projects")).data.items;
}

/** @returns {Promise<ProjectResponse>} */
export async function restoreProject(http, projectId) {
  return (await http.post(`/projects/${projectId}/restore`)).data;
}

/** @returns {Promise<AccountDeletionPreview>} */
export async function getAccountDeletionPreview(http) {
  return (await http.get("/me/deletion")).data;
}

/** @param {IdentityProof} proof */
export async function deleteAccount(http, proof) {
  await http.post("/me/deletion", proof);
}
