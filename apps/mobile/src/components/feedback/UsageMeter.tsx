import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/primitives/Text";
import { spacing } from "@/theme";

import { ProgressBar } from "./ProgressBar";

type UsageMeterProps = {
  label: string;
  value: string;
  /** 1 at the limit. Omit it for unlimited usage, which has no bar. */
  usedFraction?: number;
};

export function UsageMeter({ label, value, usedFraction }: UsageMeterProps): ReactElement {
  return (
    <View style={styles.meter}>
      <View style={styles.texts}>
        <Text>{label}</Text>
        <Text variant="label" color="textSecondary">
          {value}
        </Text>
      </View>
      {usedFraction !== undefined && (
        <ProgressBar
          progress={usedFraction}
          label={label}
          color={usedFraction >= 1 ? "warning" : "primary"}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.xs },
  texts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
