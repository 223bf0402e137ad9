import { useState } from "react";
import { View } from "react-native";

import { SeatSheet } from "./SeatSheet";
import { useReleaseSeat } from "../../hooks/useSeats";
import { Avatar } from "../ui/Avatar";
import { ConfirmRequestSheet } from "../ui/ConfirmRequestSheet";
import { IconButton } from "../ui/IconButton";
import { RowText } from "../ui/RowText";

export function SeatRow({ seat }) {
  const [openSheetName, setOpenSheetName] = useState(null);
  const { mutateAsync: releaseSeat } = useReleaseSeat();
  const closeSheet = () => setOpenSheetName(null);

  return (
    <View className="min-h-16 flex-row items-center py-2 pl-3 pr-1">
      <View className="flex-1 flex-row items-center gap-3">
        <Avatar name={seat.email} />
        <RowText label={seat.email} description={seat.isActive ? "Active" : "Starts once they verify this email"} />
      </View>
      <IconButton
        icon="swap-horizontal"
        size={20}
        color="muted"
        label={`Reassign the seat of ${seat.email}`}
        onPress={() => setOpenSheetName("reassign")}
      />
      <IconButton
        icon="close"
        size={20}
        color="muted"
        label={`Take back the seat of ${seat.email}`}
        onPress={() => setOpenSheetName("release")}
      />
      <SeatSheet seat={seat} isOpen={openSheetName === "reassign"} onClose={closeSheet} />
      <ConfirmRequestSheet
        isOpen={openSheetName === "release"}
        title="Take back this seat?"
        message={`${seat.email} goes back to their own plan. They keep their photos and stay on your projects.`}
        confirmLabel="Take back seat"
        isDestructive
        onConfirm={() => releaseSeat(seat.id)}
        onClose={closeSheet}
      />
    </View>
  );
}
