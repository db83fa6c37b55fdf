import type { ReactElement } from "react";
import type { ViewProps } from "react-native";

import { DockedPanel } from "@/components/overlays/DockedPanel";
import { createThemedStyles, sizes, spacing } from "@/theme";

/** The buttons at the bottom of a screen, under which its content scrolls. */
export function ScreenFooter({
  style,
  children,
}: Pick<ViewProps, "style" | "children">): ReactElement {
  const styles = useStyles();
  return <DockedPanel style={[styles.footer, style]}>{children}</DockedPanel>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: sizes.hairline,
    borderColor: colors.separator,
  },
}));
