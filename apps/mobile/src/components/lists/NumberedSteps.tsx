import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/primitives/Text";
import { TintedCircle } from "@/components/primitives/TintedCircle";
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from "@/theme";

export function NumberedSteps({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <View style={styles.steps}>
      {steps.map((step, index) => (
        <View key={index} style={styles.step}>
          <TintedCircle color="primary" size={sizes.iconLarge}>
            <Text
              variant="label"
              weight="semibold"
              color="primary"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {index + 1}
            </Text>
          </TintedCircle>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.lg },
  step: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1, paddingTop: spacing.xxs },
});
