import * as Haptics from "expo-haptics";

const PLAYERS_BY_INTENT = {
  toggle: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  confirm: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  save: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export async function playHaptic(intent) {
  try {
    await PLAYERS_BY_INTENT[intent]();
  } catch {
    // A device without a vibration motor rejects; the action that requested the haptic must still complete.
  }
}
