import type { ReactElement, Ref } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";

import { applyOpacity, createThemedStyles, opacities } from "@/theme";

export type TouchableProps = Omit<PressableProps, "style"> & {
  /** "highlight" shades the background, which suits rows; "opacity" suits filled controls. */
  feedback?: "opacity" | "highlight";
  /** The state of a toggle button, such as a filter chip. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

/** The base of every control: pressed, hovered, focused and disabled states. */
export function Touchable({
  feedback = "opacity",
  isSelected,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      // Phones announce a button as selected, while ARIA allows a button only to be pressed.
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      {...pressableProps}
      style={({ pressed, hovered }) => [
        styles.focusRing,
        style,
        hovered && styles[`${feedback}Hovered`],
        pressed && styles[`${feedback}Pressed`],
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Without a width, the outline shows only when the browser draws it for keyboard focus.
  focusRing: { outlineColor: colors.primary, outlineOffset: -2 },
  opacityHovered: { opacity: opacities.hovered },
  opacityPressed: { opacity: opacities.pressed },
  highlightHovered: { backgroundColor: applyOpacity(colors.textPrimary, opacities.hoverShade) },
  highlightPressed: { backgroundColor: applyOpacity(colors.textPrimary, opacities.pressShade) },
  disabled: { opacity: opacities.disabled },
}));
