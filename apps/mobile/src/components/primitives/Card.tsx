import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { createThemedStyles, radius, sizes, spacing } from "@/theme";

type CardProps = ViewProps & { isTinted?: boolean };

export function Card({ isTinted, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isTinted && styles.tinted, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.md + spacing.xxs,
    borderRadius: radius.card,
    borderWidth: sizes.hairline,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  tinted: { borderColor: colors.primaryTint, backgroundColor: colors.primaryTint },
}));
