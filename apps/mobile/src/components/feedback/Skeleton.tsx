import { range } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Dot } from "@/components/primitives/Dot";
import { useTranslate } from "@/i18n";
import { createThemedStyles, radius, sizes, spacing } from "@/theme";

const TITLE_WIDTHS = ["72%", "54%", "84%", "62%"] as const;

/** The outline of a list that is still loading. */
export function Skeleton({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={translate("common.loading")}>
      {range(rowCount).map((index) => (
        <View key={index} style={styles.row}>
          <Dot color="separator" size={sizes.checkbox} />
          <View style={styles.lines}>
            <View style={[styles.title, { width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] }]} />
            <View style={styles.subtitle} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.screen },
  lines: { flex: 1, gap: spacing.sm },
  title: { height: spacing.md, borderRadius: radius.full, backgroundColor: colors.separator },
  subtitle: {
    width: "32%",
    height: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.controlBackground,
  },
}));
