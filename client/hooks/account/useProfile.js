import { useMutation } from "@tanstack/react-query";

import { CURRENT_USER_KEY } from "../../api/queryKeys";
import { changePassword, sendVerificationMail, updateCurrentUser, verifyEmail } from "../../api/users";
import { useUserServices } from "../useSession";

/** A mutation whose `sendRequest(http, values)` resolves to the changed user. */
function useUserMutation(sendRequest) {
  const { http, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (values) => sendRequest(http, values),
    onSuccess(user) {
      queryClient.setQueryData(CURRENT_USER_KEY, user);
      // Photos and member lists have the name, and a verified email reveals invitations and seats.
      queryClient.invalidateQueries();
    },
  });
}

export const useUpdateProfile = () => useUserMutation(updateCurrentUser);
export const useVerifyEmail = () => useUserMutation(verifyEmail);

export function useSendVerificationMail() {
  const { http } = useUserServices();
  return useMutation({ mutationFn: () => sendVerificationMail(http) });
}

export function useChangePassword() {
  const { http, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (body) => changePassword(http, body),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: CURRENT_USER_KEY });
    },
    // The mutation's variables include passwords.
    gcTime: 0,
  });
}
