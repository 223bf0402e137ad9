import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { getPriceList } from "../../api/plans";
import { createBilling } from "../../services/plans/billing";
import { resetEntitlements } from "../../services/plans/entitlements";
import { useAdapters } from "../useAdapters";
import { useUserServices } from "../useSession";

const useBilling = () => createBilling({ http: useUserServices().http, appStore: useAdapters().appStore });

export function usePlan() {
  const billing = useBilling();
  // Usage changes with every upload, so it is fetched each time that a screen shows it.
  return useQuery({ queryKey: ["plan"], queryFn: billing.getPlan, staleTime: 0, subscribed: useIsFocused() });
}

/** While the prices for `seatCount` load, `data` has those of the previous count. */
export function usePriceList(seatCount, { isEnabled }) {
  const { http } = useUserServices();
  return useQuery({
    queryKey: ["priceList", seatCount],
    queryFn: () => getPriceList(http, seatCount),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
}

/** A mutation whose variable is a call of the Billing interface: `mutate((billing) => billing.restore())`. */
export function useBillingMutation() {
  const billing = useBilling();
  const { editQueue, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (callBilling) => callBilling(billing),
    onSuccess(newPlan) {
      if (!newPlan) return;
      resetEntitlements(queryClient);
      // A project that was created offline may have been refused by the previous plan.
      editQueue.retryAllEdits();
    },
    // The plan affects every project, and it may have changed even when the response was lost.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
