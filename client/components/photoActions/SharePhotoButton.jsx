import { View } from "react-native";

import { SHARE_ERROR_MESSAGES, useSharePhotos } from "../../hooks/photos/useSharePhotos";
import { useToast } from "../../hooks/useToast";
import { getErrorMessage } from "../../utils/errorMessages";
import { IconButton } from "../ui/IconButton";
import { Spinner } from "../ui/Spinner";

/** A header button that shares the current version of `photo`. */
export function SharePhotoButton({ photo }) {
  const showToast = useToast();
  const { mutation } = useSharePhotos();

  function handlePress() {
    mutation.mutate([photo], {
      onError: (error) => showToast({ message: getErrorMessage(error, SHARE_ERROR_MESSAGES), isError: true }),
    });
  }

  if (!mutation.isPending) return <IconButton icon="share-outline" label="Share photo" onPress={handlePress} />;
  return (
    <View className="h-12 w-12 items-center justify-center">
      <Spinner />
    </View>
  );
}
