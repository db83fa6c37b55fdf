import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, MAX_COMPACT_FONT_SCALE, sizes, spacing, typography } from "@/theme";

import { Icon } from "./Icon";
import { ScreenBanner } from "./ScreenBanner";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type TabScreenProps = {
  title: string;
  subtitle?: string;
  onSubtitlePress?: () => void;
  actions?: ReactNode;
  children: ReactNode;
};

export function TabScreen({
  title,
  subtitle,
  onSubtitlePress,
  actions,
  children,
}: TabScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();

  const subtitleText = subtitle !== undefined && (
    <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.subtitle}>
      {subtitle}
    </Text>
  );

  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <ScreenBanner />
      <View style={styles.header}>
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
  );
}

// The subtitle's touch target extends upward over the title.
const SUBTITLE_OVERLAP = sizes.touchTarget - typography.label.lineHeight;

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.screen,
    paddingRight: spacing.xs + spacing.xxs,
  },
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
