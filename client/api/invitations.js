/** @import { InvitationResponse, MembershipResponse } from "./schema" */

/** @returns {Promise<InvitationResponse>} */
export async function previewInvitation(http, code) {
  return (await http.get(`/invitations/${encodeURIComponent(code)}/preview`)).data;
}

/** @returns {Promise<MembershipResponse>} */
export async function acceptInvitationCode(http, code) {
  return (await http.post(`/invitations/${encodeURIComponent(code)}/accept`)).data;
}

/** @returns {Promise<InvitationResponse[]>} */
export async function listOwnInvitations(http) {
  return (await http.get("/me/invitations")).data.items;
}

/** @returns {Promise<MembershipResponse>} */
export async function acceptOwnInvitation(http, invitationId) {
  return (await http.post(`/me/invitations/${invitationId}/accept`)).data;
}

export async function declineOwnInvitation(http, invitationId) {
  await http.delete(`/me/invitations/${invitationId}`);
}
