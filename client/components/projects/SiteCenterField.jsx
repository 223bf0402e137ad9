import { useField } from "formik";
import { View } from "react-native";

import { useCurrentPosition } from "../../hooks/capture/useCurrentPosition";
import { useAdapters } from "../../hooks/useAdapters";
import { formatCoordinates } from "../../utils/capture/stampText";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { FormField } from "../ui/FormField";

const MESSAGES_BY_FAILURE = {
  permissionDenied: "Snapline isn’t allowed to use your location. Allow it, or type the coordinates.",
  serviceDisabled: "Your phone’s location is off. Turn it on, or type the coordinates.",
  inaccurate: "We couldn’t get an accurate position. Try outside, or type the coordinates.",
};

export function SiteCenterField() {
  const { systemSettings } = useAdapters();
  const [, , { setValue }] = useField("center");
  const { mutate: requestPosition, data: result, isPending } = useCurrentPosition();
  const settingsAction = { label: "Settings", onPress: systemSettings.openAppSettings };

  function handleLocatePress() {
    requestPosition(undefined, { onSuccess: ({ position }) => position && setValue(formatCoordinates(position)) });
  }

  return (
    <View className="gap-1">
      <FormField
        name="center"
        label="Site centre (optional)"
        icon="locate-outline"
        placeholder="Latitude, longitude"
        hint="With a centre, the camera picks this project when you’re on site."
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <Button
        label="Use my location"
        icon="navigate"
        variant="secondary"
        isCompact
        isLoading={isPending}
        className="self-start"
        onPress={handleLocatePress}
      />
      {result?.failure && (
        <Banner
          tone="warning"
          isAnnounced
          message={MESSAGES_BY_FAILURE[result.failure]}
          action={result.failure === "permissionDenied" ? settingsAction : undefined}
        />
      )}
    </View>
  );
}
