import { useBillingMutation } from "./usePlan";
import { getErrorMessage } from "../../utils/errorMessages";
import { BILLING_ERROR_MESSAGES, TIER_NAMES } from "../../utils/plans/planText";
import { useToast } from "../useToast";

/** Restores the store account's subscription, and shows the result in a toast. */
export function useRestorePurchases({ onRestored } = {}) {
  const showToast = useToast();
  const { mutate, isPending } = useBillingMutation();

  function handleSuccess(plan) {
    if (!plan) {
      showToast({ message: "This store account has no Snapline subscription.", isError: true });
      return;
    }
    showToast({ message: `${TIER_NAMES[plan.tier]} is restored.` });
    onRestored?.();
  }

  function restorePurchases() {
    if (isPending) return;
    mutate((billing) => billing.restore(), {
      onSuccess: handleSuccess,
      onError: (error) => showToast({ message: getErrorMessage(error, BILLING_ERROR_MESSAGES), isError: true }),
    });
  }

  return { restorePurchases, isRestoring: isPending };
}
