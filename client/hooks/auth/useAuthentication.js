import { useMutation } from "@tanstack/react-query";

import { logIn, resetPassword, sendResetMail, signUp } from "../../api/auth";
import { useSession } from "../useSession";

/** A mutation that signs in with the AuthResponse of `requestAuthentication(http, values)`. */
export function useAuthentication(requestAuthentication) {
  const session = useSession();
  return useMutation({
    mutationFn: async (values) => session.signIn(await requestAuthentication(session.anonymousHttp, values)),
    // The mutation's variables include the password.
    gcTime: 0,
  });
}

export const useSignIn = () => useAuthentication(logIn);
export const useSignUp = () => useAuthentication(signUp);
export const useResetPassword = () => useAuthentication(resetPassword);

export function useSendResetMail() {
  const { anonymousHttp } = useSession();
  return useMutation({ mutationFn: (email) => sendResetMail(anonymousHttp, email) });
}
