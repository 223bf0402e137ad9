import { useState } from "react";
import { View } from "react-native";

import { ApiError } from "../../api/ApiError";
import { useChooseLogo, useDeleteLogo } from "../../hooks/account/useCompany";
import { useToast } from "../../hooks/useToast";
import { getErrorMessage } from "../../utils/errorMessages";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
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

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={hasLogo ? "Replace logo" : "Choose logo"}
          icon="image-outline"
          variant="outline"
          className="grow"
          isLoading={chooseLogo.isPending}
          onPress={() => chooseLogo.mutate(undefined, { onSuccess: handleLogoChosen })}
        />
        {hasLogo && (
          <Button
            label="Remove"
            icon="trash-outline"
            variant="outline"
            className="grow"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </View>
      {chooseLogo.error && <Banner message={getLogoErrorMessage(chooseLogo.error)} />}
      <ConfirmRequestSheet
        isOpen={isConfirming}
        title="Remove your logo?"
        message="New reports won’t have it. PDFs that you already made don’t change."
        confirmLabel="Remove logo"
        isDestructive
        onConfirm={deleteLogo.mutateAsync}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
