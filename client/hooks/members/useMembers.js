import { useMutation, useQuery } from "@tanstack/react-query";

import { changeRole, inviteMember, listMembers, removeMember, resendInvitation } from "../../api/members";
import { getProjectKey } from "../../api/queryKeys";
import { useUserServices } from "../useSession";

const getMembersKey = (projectId) => getProjectKey(projectId, "members");

export function useMembers(projectId) {
  const { http } = useUserServices();
  return useQuery({ queryKey: getMembersKey(projectId), queryFn: () => listMembers(http, projectId) });
}

function useMemberMutation(projectId, sendRequest) {
  const { http, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (variables) => sendRequest(http, variables),
    onSettled() {
      queryClient.invalidateQueries({ queryKey: getMembersKey(projectId) });
    },
  });
}

/** Resolves to the emails that were invited. Emails of members are skipped, unless there are no others. */
export function useInviteMembers(projectId) {
  return useMemberMutation(projectId, async (http, { emails, role }) => {
    const invitedEmails = [];
    let skippedError = null;
    for (const email of emails) {
      try {
        await inviteMember(http, projectId, { email, role });
        invitedEmails.push(email);
      } catch (error) {
        if (error.code !== "already_member") throw error;
        skippedError = error;
      }
    }
    if (invitedEmails.length === 0) throw skippedError;
    return invitedEmails;
  });
}

export const useChangeRole = (member) =>
  useMemberMutation(member.projectId, (http, role) => changeRole(http, member, role));
export const useRemoveMember = (member) => useMemberMutation(member.projectId, (http) => removeMember(http, member));
export const useResendInvitation = (member) =>
  useMemberMutation(member.projectId, (http) => resendInvitation(http, member));
