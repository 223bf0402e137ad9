import { useMutation, useQuery } from "@tanstack/react-query";

import { assignSeat, listSeats, reassignSeat, releaseSeat } from "../../api/plans";
import { useUserServices } from "../useSession";

const SEAT_LIST_KEY = ["seatList"];

export function useSeats() {
  const { http } = useUserServices();
  return useQuery({ queryKey: SEAT_LIST_KEY, queryFn: () => listSeats(http), staleTime: 0 });
}

function useSeatMutation(sendRequest) {
  const { http, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (variables) => sendRequest(http, variables),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SEAT_LIST_KEY }),
  });
}

/** Gives a free seat to `email`, or the seat `seatId` when there is one. */
export const useAssignSeat = () =>
  useSeatMutation((http, { seatId, email }) => (seatId ? reassignSeat(http, seatId, email) : assignSeat(http, email)));

export const useReleaseSeat = () => useSeatMutation(releaseSeat);
