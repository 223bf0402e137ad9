import { View } from "react-native";

import { formatPrice, listTierFeatures } from "../../utils/plans/paywallText";
import { TIER_NAMES } from "../../utils/plans/planText";
import { Badge } from "../ui/Badge";
import { IconList } from "../ui/IconList";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** One tier of the Paywall. Free is shown for comparison and cannot be selected. `badge` holds a Badge's props. */
export function TierCard({ offer, badge, isSelected, onSelect }) {
  const isPerSeat = offer.totalPriceCents > offer.seatPriceCents;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={offer.tier === "free"}
      className={`gap-1.5 rounded-xl ${isSelected ? "border-2 border-accent-strong bg-accent-tint p-[13px]" : "border border-border bg-transparent p-3.5"}`}
      onPress={onSelect}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="flex-row items-center gap-2">
          <Text variant="cardTitle">{TIER_NAMES[offer.tier]}</Text>
          {badge && <Badge {...badge} />}
        </View>
        <Text variant="secondary" color="text-secondary">
          <Text variant="cardTitle" weight="bold">
            {formatPrice(offer.seatPriceCents)}
          </Text>
          {isPerSeat ? " / seat / month" : " / month"}
        </Text>
      </View>
      <IconList lines={listTierFeatures(offer.limits)} />
    </Touchable>
  );
}
