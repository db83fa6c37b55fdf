import type { ReactElement } from "react";
import { StyleSheet, Switch } from "react-native";

import { lightColors, spacing, useTheme } from "@/theme";

import { ListRow, type ListRowProps } from "./ListRow";

type SwitchRowProps = Pick<
  ListRowProps,
  "subtitle" | "icon" | "hasSeparator" | "disabled" | "style"
> & {
  title: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
};

// react-native-web reads `activeThumbColor` while the switch is on; React Native's types omit it.
const THUMB_COLORS = { thumbColor: lightColors.surface, activeThumbColor: lightColors.surface };

export function SwitchRow({
  title,
  value,
  onValueChange,
  disabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      title={title}
      trailing={
        <Switch
          // A native Switch ignores `aria-label`.
          accessibilityLabel={title}
          value={value}
          onValueChange={onValueChange}
          disabled={disabled}
          trackColor={{ false: colors.outline, true: colors.primary }}
          style={styles.switch}
          {...THUMB_COLORS}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ switch: { alignSelf: "center", marginHorizontal: spacing.sm } });
