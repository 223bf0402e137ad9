import { useMutation, useQuery } from "@tanstack/react-query";
import { useRouter, useSegments } from "expo-router";
import { useStore } from "zustand";

import {
  acceptInvitationCode,
  acceptOwnInvitation,
  declineOwnInvitation,
  listOwnInvitations,
  previewInvitation,
} from "../../api/invitations";
import { PROJECT_LIST_KEY } from "../../api/queryKeys";
import { ROLES } from "../../utils/members/roles";
import { useSession, useUserServices } from "../useSession";
import { useToast } from "../useToast";

const OWN_INVITATIONS_KEY = ["ownInvitations"];

export const usePendingInvitation = () => useStore(useSession().pendingInvitationStore);

/** Works while signed out. Without a `code`, the query is disabled. */
export function useInvitationPreview(code) {
  const { anonymousHttp } = useSession();
  return useQuery({
    queryKey: ["invitationPreview", code],
    queryFn: () => previewInvitation(anonymousHttp, code),
    enabled: Boolean(code),
    staleTime: "static",
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useOwnInvitations() {
  const { http } = useUserServices();
  return useQuery({ queryKey: OWN_INVITATIONS_KEY, queryFn: () => listOwnInvitations(http) });
}

/** A mutation that opens the project of the membership that `acceptInvitation(http, variables)` resolves to. */
function useAcceptance(acceptInvitation) {
  const { http, queryClient } = useUserServices();
  const router = useRouter();
  // From a screen that covers the tabs, navigate() would push a second tab navigator over that screen.
  const openRoute = useSegments().includes("(tabs)") ? router.navigate : router.dismissTo;
  const showToast = useToast();
  return useMutation({
    mutationFn: (variables) => acceptInvitation(http, variables),
    onSuccess({ projectId, role }) {
      queryClient.invalidateQueries({ queryKey: OWN_INVITATIONS_KEY });
      queryClient.invalidateQueries({ queryKey: PROJECT_LIST_KEY });
      openRoute(`/projects/${projectId}`, { withAnchor: true });
      showToast({ message: `You joined as ${ROLES[role].phrase}` });
    },
  });
}

export const useAcceptInvitationCode = () => useAcceptance(acceptInvitationCode);
export const useAcceptOwnInvitation = () => useAcceptance(acceptOwnInvitation);

export function useDeclineOwnInvitation() {
  const { http, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (invitationId) => declineOwnInvitation(http, invitationId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: OWN_INVITATIONS_KEY }),
  });
}
