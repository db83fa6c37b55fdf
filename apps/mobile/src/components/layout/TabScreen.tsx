import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, sizes, spacing, typography } from "@/theme";
import { useIsWideWindow } from "@/theme/window-size";

import { DocumentTitle } from "./DocumentTitle";
import { ScreenBanner } from "./ScreenBanner";

type TabScreenProps = {
  title: string;
  /** The browser tab's title, for a screen whose `title` is a date. */
  documentTitle?: string;
  subtitle?: string;
  onSubtitlePress?: () => void;
  actions?: ReactNode;
  /** Removes the `sizes.maxContentWidth` limit, for a grid. */
  isFullWidth?: boolean;
  children: ReactNode;
};

export function TabScreen({
  title,
  documentTitle = title,
  subtitle,
  onSubtitlePress,
  actions,
  isFullWidth = false,
  children,
}: TabScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const isWide = useIsWideWindow();

  const subtitleText = subtitle !== undefined && (
    <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.subtitle}>
      {subtitle}
    </Text>
  );

  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <DocumentTitle title={documentTitle} />
      <ScreenBanner />
      <View style={[styles.column, !isFullWidth && styles.readable]}>
        <View style={[styles.header, isWide && styles.wideHeader]}>
          <View style={styles.titles}>
            <Text
              role="heading"
              variant="largeTitle"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {title}
            </Text>
            {onSubtitlePress ? (
              <Touchable onPress={onSubtitlePress} style={styles.subtitleButton}>
                {subtitleText}
                <Icon name="chevron-down" size={sizes.iconTiny} />
              </Touchable>
            ) : (
              subtitleText
            )}
          </View>
          {actions}
        </View>
        {children}
      </View>
    </View>
  );
}

// The subtitle's touch target extends upward over the title.
const SUBTITLE_OVERLAP = sizes.touchTarget - typography.label.lineHeight;

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, alignSelf: "center", width: "100%" },
  readable: { maxWidth: sizes.maxContentWidth },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.screen,
    paddingRight: spacing.xs + spacing.xxs,
  },
  wideHeader: { paddingTop: spacing.lg + spacing.xs },
  titles: { flex: 1 },
  subtitle: { flexShrink: 1 },
  subtitleButton: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: spacing.xs,
    maxWidth: "100%",
    marginTop: -SUBTITLE_OVERLAP,
    paddingTop: SUBTITLE_OVERLAP,
  },
}));
