import * as Haptics from "expo-haptics";

// A phone without haptics still takes photos.
const ignoreError = () => {};

export const haptics = {
  playShutter: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignoreError),
  playError: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignoreError),
};
