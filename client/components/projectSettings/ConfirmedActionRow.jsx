import { useState } from "react";

import { ConfirmRequestSheet } from "../ui/ConfirmRequestSheet";
import { SettingsRow } from "../ui/SettingsRow";

/** A row that opens a destructive ConfirmRequestSheet with `sheetProps`. */
export function ConfirmedActionRow({ icon, label, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow icon={icon} label={label} onPress={() => setIsOpen(true)} />
      <ConfirmRequestSheet {...sheetProps} isOpen={isOpen} isDestructive onClose={() => setIsOpen(false)} />
    </>
  );
}
