import * as Haptics from "expo-haptics";

const HAPTIC_CALLS = {
  complete: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  pickUp: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  selection: () => Haptics.selectionAsync(),
  drop: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
} satisfies Record<string, () => Promise<void>>;

export type HapticEffect = keyof typeof HAPTIC_CALLS;

export async function playHaptic(effect: HapticEffect): Promise<void> {
  try {
    await HAPTIC_CALLS[effect]();
  } catch {
    // A device without a haptic engine rejects the call; the action itself is unaffected.
  }
}
