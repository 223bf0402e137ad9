import { View } from "react-native";

import INPUT_LIMITS from "../../config/inputLimits.json";
import { Banner } from "../ui/Banner";
import { RowText } from "../ui/RowText";
import { Stepper } from "../ui/Stepper";
import { Text } from "../ui/Text";

export function SeatCountField({ priceList, seatCount, subscribedSeatCount = 0, onChange }) {
  const { teamDiscountPercent, teamDiscountMinSeatCount } = priceList;
  const discountText =
    seatCount >= teamDiscountMinSeatCount
      ? `You save ${teamDiscountPercent}% on each`
      : `${teamDiscountPercent}% off with ${teamDiscountMinSeatCount} or more`;
  return (
    <View className="gap-2">
      <View className="flex-row pl-1">
        <RowText
          label="Seats"
          description={discountText}
          accessory={
            <Stepper pluralNoun="seats" value={seatCount} {...INPUT_LIMITS.PriceList.seatCount} onChange={onChange} />
          }
        />
      </View>
      {seatCount < subscribedSeatCount ? (
        <Banner tone="warning" message="If you’ve given out more seats than this, the newest are taken back." />
      ) : (
        <Text variant="secondary" color="muted" className="pl-1">
          Crew on your own projects don’t need a seat.
        </Text>
      )}
    </View>
  );
}
