import { useQuery } from "@tanstack/react-query";

import { useUserServices } from "./useSession";
import { CURRENT_USER_KEY } from "../api/queryKeys";
import { getCurrentUser } from "../api/users";

/** Until the server has answered, the result has only the stored session's id, email and displayName. */
export function useCurrentUser() {
  const { http, user } = useUserServices();
  return useQuery({ queryKey: CURRENT_USER_KEY, queryFn: () => getCurrentUser(http) }).data ?? user;
}
