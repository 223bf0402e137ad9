import { useState } from "react";
import { View } from "react-native";

import { SeatRow } from "./SeatRow";
import { SeatSheet } from "./SeatSheet";
import { useOpenPaywall } from "../../hooks/plans/usePaywall";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { SEAT_CHANGE_REASON } from "../../utils/plans/planLimits";
import { formatUsage, TIER_NAMES } from "../../utils/plans/planText";
import { Avatar } from "../ui/Avatar";
import { BottomBar } from "../ui/BottomBar";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { ProgressBar } from "../ui/ProgressBar";
import { RowGroup } from "../ui/RowGroup";
import { RowText } from "../ui/RowText";
import { ScrollContent } from "../ui/ScrollContent";

/** `seats` are the assigned seats of `subscription`, without the user's own. */
export function SeatList({ subscription, seats }) {
  const { displayName, email } = useCurrentUser();
  const openPaywall = useOpenPaywall();
  const [isAssigning, setIsAssigning] = useState(false);
  const handleChangeSeats = () => openPaywall(SEAT_CHANGE_REASON);

  if (!subscription) {
    return (
      <EmptyState
        icon="people-outline"
        title="One bill for the whole crew"
        message="Buy seats and give them out by email. Each person gets the plan for their own projects, and teams pay less."
        action={{ label: "See plans", onPress: handleChangeSeats }}
      />
    );
  }

  const usedSeatCount = seats.length + 1;
  return (
    <>
      <ScrollContent>
        <Card className="gap-3 p-3.5">
          <View className="flex-row">
            <RowText
              label={`${formatUsage(usedSeatCount, subscription.seatCount, "seat")} in use`}
              description={`Each has the ${TIER_NAMES[subscription.tier]} plan`}
              accessory={<Button label="Change" variant="outline" isCompact onPress={handleChangeSeats} />}
            />
          </View>
          <ProgressBar label="Seats in use" progress={usedSeatCount / subscription.seatCount} />
        </Card>
        <RowGroup title="People">
          <View className="min-h-16 flex-row items-center gap-3 px-3 py-2">
            <Avatar name={displayName} />
            <RowText label={`${displayName} (you)`} description={email} />
          </View>
          {seats.map((seat) => (
            <SeatRow key={seat.id} seat={seat} />
          ))}
        </RowGroup>
      </ScrollContent>
      <BottomBar>
        {usedSeatCount < subscription.seatCount ? (
          <Button label="Assign a seat" icon="person-add" onPress={() => setIsAssigning(true)} />
        ) : (
          <Button label="Add seats" icon="add" onPress={handleChangeSeats} />
        )}
      </BottomBar>
      <SeatSheet isOpen={isAssigning} onClose={() => setIsAssigning(false)} />
    </>
  );
}
