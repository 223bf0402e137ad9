import { ConfirmSheet } from "./ConfirmSheet";

/** Asks before unsaved input is discarded. `subject` names the input: "this project". */
export function DiscardSheet({ isOpen, subject, onClose, onDiscard }) {
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={`Discard ${subject}?`}
      message="What you changed hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
