import type { ReactElement } from "react";

import { Icon, type IconName } from "@/components/primitives/Icon";
import { Touchable, type TouchableProps } from "@/components/primitives/Touchable";
import { createThemedStyles, radius, sizes, type ThemeColor } from "@/theme";

type IconButtonProps = Omit<TouchableProps, "children"> & {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: "plain" | "filled";
  color?: ThemeColor;
  size?: number;
};

export function IconButton({
  icon,
  label,
  variant = "plain",
  color = "textPrimary",
  size = sizes.iconLarge,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const isFilled = variant === "filled";
  return (
    <Touchable
      aria-label={label}
      feedback={isFilled ? "opacity" : "highlight"}
      style={[styles.button, isFilled && styles.filled, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={size} color={isFilled ? "onPrimary" : color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  filled: { backgroundColor: colors.primary },
}));
