import { noop } from "es-toolkit";
import * as Haptics from "expo-haptics";

const HAPTIC_CALLS = {
  complete: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  dragStart: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  selection: () => Haptics.selectionAsync(),
  drop: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
} satisfies Record<string, () => Promise<void>>;

type HapticEffect = keyof typeof HAPTIC_CALLS;

export function playHaptic(effect: HapticEffect): void {
  // A device without a haptic engine rejects the call; the action itself is unaffected.
  HAPTIC_CALLS[effect]().catch(noop);
}
