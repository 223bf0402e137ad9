import { useState } from "react";
import { View } from "react-native";

import { SeatSheet } from "./SeatSheet";
import { useReleaseSeat } from "../../hooks/plans/useSeats";
import { getErrorMessage } from "../../utils/errorMessages";
import { Avatar } from "../ui/Avatar";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { RowText } from "../ui/RowText";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

function SeatHolder({ seat }) {
  return (
    <>
      <Avatar name={seat.email} />
      <RowText label={seat.email} description={seat.isActive ? "Active" : "Starts once they verify this email"} />
    </>
  );
}

export function SeatRow({ seat }) {
  const [openSheetName, setOpenSheetName] = useState(null);
  const { mutate: releaseSeat, error, isPending } = useReleaseSeat(seat);
  const closeSheet = () => setOpenSheetName(null);

  return (
    <>
      <Touchable className="min-h-16 flex-row items-center gap-3 px-3 py-2" onPress={() => setOpenSheetName("actions")}>
        <SeatHolder seat={seat} />
        <Icon name="chevron-forward" color="muted" />
      </Touchable>
      <Sheet isOpen={openSheetName === "actions"} title="Manage seat" onClose={closeSheet}>
        <View className="flex-row items-center gap-3">
          <SeatHolder seat={seat} />
        </View>
        <Text color="text-secondary">
          Without the seat they go back to their own plan. They keep their photos and stay on your projects.
        </Text>
        {error && <Banner message={getErrorMessage(error)} />}
        <View className="gap-2">
          <Button label="Give it to someone else" onPress={() => setOpenSheetName("reassign")} />
          <Button label="Take back seat" variant="outline" isLoading={isPending} onPress={() => releaseSeat()} />
        </View>
      </Sheet>
      <SeatSheet seat={seat} isOpen={openSheetName === "reassign"} onClose={closeSheet} />
    </>
  );
}
