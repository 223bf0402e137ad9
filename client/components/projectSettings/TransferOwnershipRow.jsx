import { useState } from "react";

import { TransferOwnershipSheet } from "./TransferOwnershipSheet";
import { SettingsRow } from "../ui/SettingsRow";

export function TransferOwnershipRow({ project }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow icon="swap-horizontal" label="Transfer ownership" onPress={() => setIsOpen(true)} />
      <TransferOwnershipSheet project={project} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
