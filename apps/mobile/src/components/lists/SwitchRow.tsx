import { type ReactElement, useState } from "react";
import { StyleSheet, Switch } from "react-native";

import { lightColors, spacing, useTheme } from "@/theme";

import { ListRow, type ListRowProps } from "./ListRow";

type SwitchRowProps = Pick<
  ListRowProps,
  "subtitle" | "icon" | "iconColor" | "hasSeparator" | "style" | "onPress"
> & {
  title: string;
  value: boolean;
  /** If it returns a promise, the switch shows the new value until that settles. */
  onValueChange: (value: boolean) => unknown;
};

// react-native-web reads `activeThumbColor` while the switch is on; React Native's types omit it.
const THUMB_COLORS = { thumbColor: lightColors.surface, activeThumbColor: lightColors.surface };

export function SwitchRow({
  title,
  value,
  onValueChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  // A native switch reverts unless its `value` changes in the same render as its event.
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  function changeValue(nextValue: boolean): void {
    const result = onValueChange(nextValue);
    if (result instanceof Promise) {
      setPendingValue(nextValue);
      void result.finally(() => setPendingValue(null));
    }
  }

  return (
    <ListRow
      {...rowProps}
      title={title}
      trailing={
        <Switch
          // A native Switch ignores `aria-label`.
          accessibilityLabel={title}
          value={pendingValue ?? value}
          onValueChange={changeValue}
          trackColor={{ false: colors.outline, true: colors.primary }}
          style={styles.switch}
          {...THUMB_COLORS}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ switch: { alignSelf: "center", marginHorizontal: spacing.sm } });
