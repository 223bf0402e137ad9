import { View } from "react-native";

import { ScreenIntro } from "../ui/ScreenIntro";

/** Shown above the providers while the user has no drive. */
export function DrivesIntroduction() {
  return (
    <View className="pb-3">
      <ScreenIntro
        icon="cloud-upload-outline"
        title="Connect your office’s drive"
        message="Photos arrive on their own, filed by project and day, and reports go straight to the job folder."
      />
    </View>
  );
}
