import { LegalLinks } from "./LegalLinks";
import { useBillingMutation } from "../../hooks/plans/usePlan";
import { useAdapters } from "../../hooks/useAdapters";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useGoBack } from "../../hooks/useGoBack";
import { useToast } from "../../hooks/useToast";
import { getErrorMessage } from "../../utils/errorMessages";
import { getPaywallAction } from "../../utils/plans/paywallText";
import { BILLING_ERROR_MESSAGES, getPlanStatus } from "../../utils/plans/planText";
import { BottomBar } from "../ui/BottomBar";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";

/** Starts the trial or buys `offer`. While `isPriceStale`, `priceList` is for another seat count than the chosen one. */
export function PaywallFooter({ plan, priceList, offer, isPriceStale }) {
  const { appStore } = useAdapters();
  const goBack = useGoBack();
  const showToast = useToast();
  const { mutate, error, isPending } = useBillingMutation();
  const canPurchase = Boolean(appStore.purchases) && priceList.isPurchaseAvailable;
  const action = getPaywallAction({ plan, priceList, offer, canPurchase });
  const errorMessage = error && getErrorMessage(error, BILLING_ERROR_MESSAGES);

  useAnnouncement(errorMessage);

  const callBilling = (billing) =>
    action.kind === "trial" ? billing.startTrial() : billing.purchase(offer.tier, { seatCount: priceList.seatCount });

  function handleSuccess(newPlan) {
    // A cancelled purchase leaves the Paywall as it was.
    if (!newPlan) return;
    showToast({ message: `Your ${getPlanStatus(newPlan).name} is active.` });
    goBack();
  }

  return (
    <BottomBar>
      {errorMessage && (
        <Text role="alert" variant="label" color="danger-text" maxFontSizeMultiplier={1.3} className="text-center">
          {errorMessage}
        </Text>
      )}
      <Button
        label={action.label}
        isDisabled={!action.kind || isPriceStale}
        isLoading={isPending}
        onPress={() => mutate(callBilling, { onSuccess: handleSuccess })}
      />
      <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.3} className="text-center">
        {action.note}
      </Text>
      <LegalLinks />
    </BottomBar>
  );
}
