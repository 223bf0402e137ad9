/** @import { InvitationCreate, MemberListItem, MembershipResponse, ProjectResponse } from "./schema" */

/** @returns {Promise<MemberListItem[]>} */
export async function listMembers(http, projectId) {
  return (await http.get(`/projects/${projectId}/members`)).data.items;
}

/**
 * @param {InvitationCreate} body
 * @returns {Promise<MembershipResponse>}
 */
export async function inviteMember(http, projectId, body) {
  return (await http.post(`/projects/${projectId}/members`, body)).data;
}

export async function resendInvitation(http, { projectId, id }) {
  await http.post(`/projects/${projectId}/members/${id}/resend`);
}

export async function changeRole(http, { projectId, id }, role) {
  await http.patch(`/projects/${projectId}/members/${id}`, { role });
}

export async function removeMember(http, { projectId, id }) {
  await http.delete(`/projects/${projectId}/members/${id}`);
}

export async function leaveProject(http, projectId) {
  await http.post(`/projects/${projectId}/leave`);
}

/** @returns {Promise<ProjectResponse>} */
export async function transferOwnership(http, projectId, membershipId) {
  return (await http.post(`/projects/${projectId}/transfer`, { membershipId })).data;
}
