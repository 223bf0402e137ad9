import { useState } from "react";

import { ConfirmSheet } from "./ConfirmSheet";
import { getErrorMessage } from "../../utils/errorMessages";

/** A ConfirmSheet that closes when the promise of `onConfirm()` resolves, and shows the error when it rejects. */
export function ConfirmRequestSheet({ onConfirm, onClose, errorMessages, ...sheetProps }) {
  const [{ isLoading, error }, setRequestState] = useState({});

  function handleClose() {
    setRequestState({});
    onClose();
  }

  function handleConfirm() {
    setRequestState({ isLoading: true });
    onConfirm().then(handleClose, (requestError) => setRequestState({ error: requestError }));
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isLoading={isLoading}
      errorMessage={error && getErrorMessage(error, errorMessages)}
      onConfirm={handleConfirm}
      onClose={handleClose}
    />
  );
}
