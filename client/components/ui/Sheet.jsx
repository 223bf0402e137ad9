import { useState } from "react";

import { PresentedSheet } from "./PresentedSheet";
import { useBackButton } from "../../hooks/useBackButton";

/**
 * A bottom sheet that fits its content. The content mounts on each opening, near the root of the app, so it cannot read
 * a context that the screen provides. While `hasUnsavedInput`, a swipe or a tap outside does not close the sheet.
 */
export function Sheet({ isOpen, onClose, title, hasUnsavedInput = false, children }) {
  const [wasOpen, setWasOpen] = useState(false);
  const [openCount, setOpenCount] = useState(0);

  useBackButton(isOpen, onClose);

  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setOpenCount(openCount + 1);
  }

  if (openCount === 0) return null;
  return (
    <PresentedSheet key={openCount} isOpen={isOpen} title={title} hasUnsavedInput={hasUnsavedInput} onClose={onClose}>
      {children}
    </PresentedSheet>
  );
}
