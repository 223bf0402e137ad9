import { View } from "react-native";

import INPUT_LIMITS from "../../config/inputLimits.json";
import { RowText } from "../ui/RowText";
import { Stepper } from "../ui/Stepper";

export function SeatCountField({ priceList: { teamDiscountPercent, teamDiscountMinSeatCount }, seatCount, onChange }) {
  const description =
    seatCount >= teamDiscountMinSeatCount
      ? `You save ${teamDiscountPercent}% on each`
      : `${teamDiscountPercent}% off with ${teamDiscountMinSeatCount} or more`;
  return (
    <View className="flex-row items-center gap-3 pl-1">
      <RowText label="Seats" description={description} />
      <Stepper pluralNoun="seats" value={seatCount} {...INPUT_LIMITS.PriceList.seatCount} onChange={onChange} />
    </View>
  );
}
