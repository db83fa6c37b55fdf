import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/primitives/Icon";
import { Touchable } from "@/components/primitives/Touchable";
import { CONTEXT_COLORS, type ContextColor } from "@/domain/contexts/actions";
import { useTranslate } from "@/i18n";
import { radius, sizes, spacing, useTheme } from "@/theme";

type ColorSwatchesProps = { value: ContextColor; onChange: (color: ContextColor) => void };

export function ColorSwatches({ value, onChange }: ColorSwatchesProps): ReactElement {
  const translate = useTranslate();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={translate("contexts.color")} style={styles.row}>
      {CONTEXT_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={translate(`contexts.colors.${color}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.button}
        >
          <View style={[styles.swatch, { backgroundColor: colors[color] }]}>
            {color === value && <Icon name="checkmark" color="onPrimary" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-between" },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radius.full,
  },
  swatch: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radius.full },
});
