import { useState } from "react";
import { View } from "react-native";

import { SeatRow } from "./SeatRow";
import { SeatSheet } from "./SeatSheet";
import { useOpenPaywall } from "../../hooks/plans/usePaywall";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { TIER_NAMES } from "../../utils/plans/planText";
import { formatCount } from "../../utils/text";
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

  if (!subscription) {
    return (
      <EmptyState
        icon="people-outline"
        title="One bill for the whole crew"
        message="Buy seats and give them out by email. Each person gets the plan for their own projects, and teams pay less."
        action={{ label: "See plans", onPress: () => openPaywall() }}
      />
    );
  }

  const usedSeatCount = seats.length + 1;
  return (
    <>
      <ScrollContent>
        <Card className="gap-3 p-3.5">
          <View className="flex-row items-center gap-3">
            <RowText
              label={`${usedSeatCount} of ${formatCount(subscription.seatCount, "seat")} in use`}
              description={`Each has the ${TIER_NAMES[subscription.tier]} plan`}
            />
            <Button label="Change" variant="outline" isCompact onPress={() => openPaywall()} />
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
          <Button label="Add seats" icon="add" onPress={() => openPaywall()} />
        )}
      </BottomBar>
      <SeatSheet isOpen={isAssigning} onClose={() => setIsAssigning(false)} />
    </>
  );
}
