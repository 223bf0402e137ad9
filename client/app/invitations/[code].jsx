import { useFocusEffect, useLocalSearchParams, useRouter } from "expo-router";
import { useCallback } from "react";

import { useSession } from "../../hooks/useSession";

/** The target of an invitation link. PendingInvitationSheet offers the stored invitation once a user is signed in. */
export default function InvitationLinkRoute() {
  const { code } = useLocalSearchParams();
  const router = useRouter();
  const session = useSession();

  useFocusEffect(
    useCallback(() => {
      session.pendingInvitationStore.getState().setCode(code);
      if (router.canGoBack()) router.back();
      else router.replace(session.store.getState().status === "signedIn" ? "/projects" : "/sign-up");
    }, [code, router, session]),
  );

  return null;
}
