import * as Haptics from "expo-haptics";

export const haptics = {
  playShutter: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  playError: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};
