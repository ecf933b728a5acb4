import * as Haptics from "expo-haptics";

export const haptics = {
  notifySuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  notifyStreak: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
};
