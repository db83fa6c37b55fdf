import { HeaderHeightContext } from "expo-router/react-navigation";
import { type ReactElement, type ReactNode, use } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BackButton } from "@/components/buttons/BackButton";
import { KeyboardAvoidingView } from "@/components/keyboard/keyboard-layout";
import { Text } from "@/components/primitives/Text";
import { createThemedStyles, sizes, spacing } from "@/theme";
import { useIsWideWindow } from "@/theme/window-size";

import { DocumentTitle } from "./DocumentTitle";
import { ScreenBanner } from "./ScreenBanner";
import { StackHeader } from "./StackHeader";

export type StackScreenProps = {
  title?: string;
  /** The browser tab's title, for a screen without a `title`. */
  documentTitle?: string;
  /** The controls at the end of the header. */
  actions?: ReactNode;
  hasHeader?: boolean;
  /** A screen that the sidebar lists needs no back button beside the sidebar. */
  isInSidebar?: boolean;
  children: ReactNode;
};

/**
 * A screen under the stack's header. Its content is inset by the keyboard and the safe area.
 * In a wide window the header is part of the content's column instead, as on a tab screen.
 */
export function StackScreen({
  title = "",
  documentTitle = title,
  actions,
  hasHeader = true,
  isInSidebar = false,
  children,
}: StackScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext);
  const isWide = useIsWideWindow();
  const hasStackHeader = hasHeader && !isWide;

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: hasStackHeader ? 0 : insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <StackHeader isShown={hasStackHeader} title={title} actions={actions} />
      <DocumentTitle title={documentTitle} />
      <ScreenBanner />
      {/* Android needs the padding too: an edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={hasStackHeader ? headerHeight : 0}
        style={styles.column}
      >
        {hasHeader && isWide && (
          <View style={[styles.wideHeader, isInSidebar && styles.withoutBackButton]}>
            {!isInSidebar && <BackButton />}
            <View style={styles.content}>
              {title !== "" && (
                <Text role="heading" variant="largeTitle" numberOfLines={1}>
                  {title}
                </Text>
              )}
            </View>
            {actions}
          </View>
        )}
        <View style={styles.content}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, alignSelf: "center", width: "100%", maxWidth: sizes.maxContentWidth },
  content: { flex: 1 },
  wideHeader: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.touchTarget,
    marginTop: spacing.lg,
    marginBottom: spacing.xs,
    paddingRight: spacing.xs + spacing.xxs,
  },
  withoutBackButton: { paddingLeft: spacing.screen },
}));
