import type { ViewStyle } from "react-native";
import type { CSSAnimationKeyframes } from "react-native-reanimated";

type HiddenStyle = Pick<ViewStyle, "opacity" | "transform">;

// Reanimated's own types for these styles conflict with the properties that Expo adds to `ViewStyle`.
type AnimationStyle = {
  animationName: CSSAnimationKeyframes<HiddenStyle>;
  animationDuration: `${number}ms`;
  animationTimingFunction: "ease-out";
  animationFillMode?: "forwards";
};
type TransitionStyle = {
  transitionProperty: (keyof ViewStyle)[];
  transitionDuration: `${number}ms`;
  transitionTimingFunction: "ease-out";
};

/** Returns the style that animates an `Animated.View` from `hiddenStyle` to its own style. */
export function buildEnterAnimation(hiddenStyle: HiddenStyle, durationMs: number): AnimationStyle {
  return {
    animationName: { from: hiddenStyle },
    animationDuration: `${durationMs}ms`,
    animationTimingFunction: "ease-out",
  };
}

/** Returns the style that animates an `Animated.View` to `hiddenStyle` and keeps it there. */
export function buildExitAnimation(hiddenStyle: HiddenStyle, durationMs: number): AnimationStyle {
  return {
    animationName: { to: hiddenStyle },
    animationDuration: `${durationMs}ms`,
    animationTimingFunction: "ease-out",
    animationFillMode: "forwards",
  };
}

/** Returns the style that animates each change of `properties` on an `Animated.View`. */
export function buildTransition(
  properties: (keyof ViewStyle)[],
  durationMs: number,
): TransitionStyle {
  return {
    transitionProperty: properties,
    transitionDuration: `${durationMs}ms`,
    transitionTimingFunction: "ease-out",
  };
}
