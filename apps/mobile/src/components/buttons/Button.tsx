import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { Icon, type IconName } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable, type TouchableProps } from "@/components/primitives/Touchable";
import {
  applyOpacity,
  type ColorName,
  createThemedStyles,
  radius,
  sizes,
  spacing,
  TINT_OPACITY,
  useTheme,
} from "@/theme";

import { useDoubleTapGuard } from "./use-double-tap-guard";

export type LabeledAction = { label: string; onPress: () => void };

type ButtonVariant = "primary" | "tinted" | "surface" | "plain" | "destructive";

type ButtonProps = Omit<TouchableProps, "children"> & {
  label: string;
  variant?: ButtonVariant;
  size?: "regular" | "small";
  icon?: IconName;
  isLoading?: boolean;
};

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: "onPrimary",
  tinted: "primary",
  surface: "primary",
  plain: "primary",
  destructive: "error",
};

export function Button({
  label,
  variant = "primary",
  size = "regular",
  icon,
  isLoading = false,
  disabled,
  style,
  onPress,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const handlePress = useDoubleTapGuard(label, onPress);
  const color = colors[LABEL_COLORS[variant]];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[size], styles[variant], style]}
      onPress={handlePress}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isLoading && <Icon name={icon} size={sizes.iconMedium} color={color} />}
      <Text
        variant={size === "regular" ? "row" : "body"}
        weight="semibold"
        align="center"
        color={color}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
  regular: { minHeight: sizes.button },
  small: { minHeight: sizes.touchTarget },
  primary: { backgroundColor: colors.primary, outlineOffset: spacing.xxs },
  tinted: { backgroundColor: colors.primaryTint },
  surface: { backgroundColor: colors.surface },
  plain: { paddingHorizontal: spacing.sm },
  destructive: { backgroundColor: applyOpacity(colors.error, TINT_OPACITY) },
}));
