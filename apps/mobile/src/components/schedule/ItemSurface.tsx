import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { radius, sizes, useTheme } from "@/theme";

export type ItemAppearance = {
  fillColor: string;
  textColor: string;
  isDone: boolean;
  isRejected: boolean;
};

type ItemSurfaceProps = {
  appearance: ItemAppearance;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The filled shape of a block or bar. It is opaque, so grid lines do not show through a tint. */
export function ItemSurface({ appearance, style, children }: ItemSurfaceProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.surface,
        { backgroundColor: colors.background },
        appearance.isRejected && { borderWidth: sizes.hairline, borderColor: colors.error },
        style,
      ]}
    >
      <View style={[StyleSheet.absoluteFill, { backgroundColor: appearance.fillColor }]} />
      {children}
      {appearance.isRejected && (
        <View style={[styles.errorMark, { backgroundColor: colors.background }]}>
          <Icon name="alert-circle" size={sizes.iconTiny} color="error" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: "hidden" },
  errorMark: {
    position: "absolute",
    top: 0,
    right: 0,
    padding: sizes.hairline,
    borderBottomLeftRadius: radius.block,
  },
});
