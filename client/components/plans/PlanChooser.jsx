import { useState } from "react";
import { View } from "react-native";

import { PaywallFooter } from "./PaywallFooter";
import { SeatCountField } from "./SeatCountField";
import { TierCard } from "./TierCard";
import { usePlan, usePriceList } from "../../hooks/plans/usePlan";
import { getPaywallHeading } from "../../utils/plans/paywallText";
import { getSuggestedTier, isTrialOffer, SEAT_CHANGE_REASON } from "../../utils/plans/planLimits";
import { OfflineBanner } from "../app/OfflineBanner";
import { CardsSkeleton } from "../ui/CardsSkeleton";
import { QueryFallback } from "../ui/QueryFallback";
import { ScreenIntro } from "../ui/ScreenIntro";
import { ScrollContent } from "../ui/ScrollContent";

function getBadge(tier, plan, priceList) {
  if (tier === plan.tier) return { label: plan.source === "trial" ? "On trial" : "Current" };
  return isTrialOffer({ plan, priceList, tier })
    ? { label: `${priceList.trialDayCount} days free`, tone: "solid" }
    : null;
}

/** The body of the Paywall. `reason` is that of `openPaywall`. */
export function PlanChooser({ reason }) {
  const [chosenTier, setChosenTier] = useState(null);
  const [chosenSeatCount, setChosenSeatCount] = useState(null);
  const planQuery = usePlan();
  const plan = planQuery.data;
  const seatCount = chosenSeatCount ?? plan?.subscription?.seatCount ?? 1;
  const priceQuery = usePriceList(seatCount, { isEnabled: Boolean(plan) });
  const priceList = priceQuery.data;

  if (!plan || !priceList) {
    const skeleton = <CardsSkeleton label="Loading plans" />;
    return <QueryFallback query={plan ? priceQuery : planQuery} subject="the plans" skeleton={skeleton} />;
  }

  const selectedTier = chosenTier ?? getSuggestedTier({ plan, offers: priceList.offers, reason });
  const seatCountField = (
    <SeatCountField
      priceList={priceList}
      seatCount={seatCount}
      subscribedSeatCount={plan.subscription?.seatCount}
      onChange={setChosenSeatCount}
    />
  );
  return (
    <>
      <OfflineBanner message="You’re offline. Upgrading needs a connection." />
      <ScrollContent>
        <ScreenIntro {...getPaywallHeading(reason, plan)} />
        {reason === SEAT_CHANGE_REASON && seatCountField}
        <View role="radiogroup" aria-label="Plan" className="gap-2.5">
          {priceList.offers.map((offer) => (
            <TierCard
              key={offer.tier}
              offer={offer}
              badge={getBadge(offer.tier, plan, priceList)}
              isSelected={offer.tier === selectedTier}
              onSelect={() => setChosenTier(offer.tier)}
            />
          ))}
        </View>
        {reason !== SEAT_CHANGE_REASON && seatCountField}
      </ScrollContent>
      <PaywallFooter
        plan={plan}
        priceList={priceList}
        offer={priceList.offers.find(({ tier }) => tier === selectedTier)}
        isPriceStale={priceList.seatCount !== seatCount}
      />
    </>
  );
}
