import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { hasTouchInput } from "@/components/drag/pointer-input";
import { Icon, type IconName } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable, type TouchableProps } from "@/components/primitives/Touchable";
import { createThemedStyles, radius, sizes, spacing } from "@/theme";

export type SidebarRowProps = Omit<TouchableProps, "children" | "style"> & {
  label: string;
  icon?: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  depth?: number;
  isActive?: boolean;
};

const MOUSE_ROW_HEIGHT = 32;
const MAX_INDENTED_DEPTH = 4;

export function SidebarRow({
  label,
  icon,
  leading,
  trailing,
  depth = 0,
  isActive = false,
  ...touchableProps
}: SidebarRowProps): ReactElement {
  const styles = useStyles();
  const marginLeft = Math.min(depth, MAX_INDENTED_DEPTH) * spacing.lg;
  return (
    <Touchable
      {...touchableProps}
      aria-current={isActive ? "page" : undefined}
      accessibilityState={{ selected: isActive }}
      feedback={isActive ? "opacity" : "highlight"}
      style={[styles.row, isActive && styles.active]}
    >
      <View style={[styles.leading, { marginLeft }]}>
        {icon ? (
          <Icon name={icon} size={sizes.iconMedium} color={isActive ? "primary" : "textPrimary"} />
        ) : (
          leading
        )}
      </View>
      <Text
        weight={isActive ? "semibold" : "regular"}
        color={isActive ? "primary" : "textPrimary"}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm + spacing.xxs,
    minHeight: hasTouchInput() ? sizes.touchTarget : MOUSE_ROW_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  active: { backgroundColor: colors.primaryTint },
  leading: { width: sizes.icon, alignItems: "center" },
  label: { flex: 1 },
}));
