import { useReducedMotion } from "react-native-reanimated";

import { motion } from "./tokens";

type Durations = Record<keyof typeof motion, number>;

export const NO_MOTION: Durations = { enterMs: 0, exitMs: 0 };

/**
 * Returns the durations for CSS animations and transitions, which are 0 under Reduce Motion.
 * Reanimated applies that setting only to `withTiming` and to layout animations.
 */
export function useMotion(): Durations {
  return useReducedMotion() ? NO_MOTION : motion;
}
