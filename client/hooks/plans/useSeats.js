import { useMutation, useQuery } from "@tanstack/react-query";

import { assignSeat, listSeats, reassignSeat, releaseSeat } from "../../api/plans";
import { useUserServices } from "../useSession";
import { useToast } from "../useToast";

const SEAT_LIST_KEY = ["seatList"];

export function useSeats() {
  const { http } = useUserServices();
  return useQuery({ queryKey: SEAT_LIST_KEY, queryFn: () => listSeats(http), staleTime: 0 });
}

/** `getMessage` receives the result of `sendRequest(http, variables)`, and returns the text of the toast. */
function useSeatMutation(sendRequest, getMessage) {
  const { http, queryClient } = useUserServices();
  const showToast = useToast();
  return useMutation({
    mutationFn: (variables) => sendRequest(http, variables),
    onSuccess(result) {
      showToast({ message: getMessage(result) });
      return queryClient.invalidateQueries({ queryKey: SEAT_LIST_KEY });
    },
  });
}

/** `mutate({ email })` reassigns `seat`, or assigns a free seat when `seat` is undefined. */
export const useAssignSeat = (seat) =>
  useSeatMutation(
    (http, { email }) => (seat ? reassignSeat(http, seat.id, email) : assignSeat(http, email)),
    ({ email }) => `We emailed ${email} about the seat.`,
  );

export const useReleaseSeat = (seat) =>
  useSeatMutation(
    (http) => releaseSeat(http, seat.id),
    () => `${seat.email} no longer has a seat.`,
  );
