import { useState } from "react";

import { ApiError } from "../../api/ApiError";
import { useChooseLogo, useDeleteLogo } from "../../hooks/account/useCompany";
import { useToast } from "../../hooks/useToast";
import { getErrorMessage } from "../../utils/errorMessages";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { ConfirmRequestSheet } from "../ui/ConfirmRequestSheet";

const TOO_LARGE_MESSAGE = "That image is too large. Choose one under 5 MB.";
const ERROR_MESSAGES = {
  body_too_large: TOO_LARGE_MESSAGE,
  file_too_large: TOO_LARGE_MESSAGE,
  image_too_large: "That image has too many pixels. Choose a smaller one.",
  unsupported_image: "We can’t read that file. Choose a PNG or JPEG image.",
  corrupt_image: "That image is damaged. Save it again, or choose another.",
};

// Any error other than an ApiError comes from the phone's image decoder.
const getLogoErrorMessage = (error) =>
  error instanceof ApiError ? getErrorMessage(error, ERROR_MESSAGES) : ERROR_MESSAGES.unsupported_image;

export function LogoActions({ hasLogo }) {
  const showToast = useToast();
  const chooseLogo = useChooseLogo();
  const deleteLogo = useDeleteLogo();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleLogoChosen(company) {
    if (company) showToast({ message: "Logo saved." });
  }

  async function handleRemove() {
    await deleteLogo.mutateAsync();
    showToast({ message: "Logo removed." });
  }

  return (
    <>
      <ButtonRow>
        <Button
          label={hasLogo ? "Replace" : "Choose logo"}
          aria-label={hasLogo ? "Replace logo" : "Choose logo"}
          icon="image-outline"
          variant="outline"
          isLoading={chooseLogo.isPending}
          onPress={() => chooseLogo.mutate(undefined, { onSuccess: handleLogoChosen })}
        />
        {hasLogo && (
          <Button
            label="Remove"
            aria-label="Remove logo"
            icon="trash-outline"
            variant="outline"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ButtonRow>
      {chooseLogo.error && <Banner message={getLogoErrorMessage(chooseLogo.error)} />}
      <ConfirmRequestSheet
        isOpen={isConfirming}
        title="Remove your logo?"
        message="New reports won’t have it. PDFs that you already made don’t change."
        confirmLabel="Yes, remove"
        isDestructive
        onConfirm={handleRemove}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
