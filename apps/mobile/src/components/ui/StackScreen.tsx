import { Stack, useNavigation } from "expo-router";
import { HeaderHeightContext } from "expo-router/react-navigation";
import { type ReactElement, type ReactNode, use } from "react";
import { KeyboardAvoidingView, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTranslate } from "@/i18n";
import { navigateBack } from "@/lib/navigation";
import { createThemedStyles, sizes, spacing, typography, useTheme } from "@/theme";

import { IconButton } from "./IconButton";
import { ScreenBanner } from "./ScreenBanner";

export type StackScreenProps = {
  title?: string;
  /** The controls at the end of the header. */
  actions?: ReactNode;
  hasHeader?: boolean;
  children: ReactNode;
};

const HAS_SYSTEM_HEADER = Platform.OS !== "web";

/** A screen under the stack's header. Its content stays clear of the keyboard and the home bar. */
export function StackScreen({
  title = "",
  actions,
  hasHeader = true,
  children,
}: StackScreenProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext);
  const navigation = useNavigation();
  const hasSystemBackButton = HAS_SYSTEM_HEADER && navigation.canGoBack();
  const { fontSize, fontWeight } = typography.headline;

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: hasHeader ? 0 : insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <Stack.Screen
        options={{
          title,
          headerShown: hasHeader,
          headerTitle: title === "" ? renderNoTitle : title,
          headerShadowVisible: false,
          headerBackButtonDisplayMode: "minimal",
          headerTintColor: colors.primary,
          headerStyle: { backgroundColor: colors.background },
          headerTitleStyle: { fontSize, fontWeight, color: colors.textPrimary },
          headerLeft: hasSystemBackButton ? undefined : () => <BackButton />,
          headerRight: actions ? () => <View style={styles.actions}>{actions}</View> : undefined,
        }}
      />
      <ScreenBanner />
      {/* Android needs the padding too: an edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={hasHeader ? headerHeight : 0}
        style={styles.column}
      >
        <View style={styles.content}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** An empty title would still be announced as a heading. */
function renderNoTitle(): null {
  return null;
}

function BackButton(): ReactElement {
  const translate = useTranslate();
  return (
    <IconButton
      icon="chevron-back"
      label={translate("common.back")}
      color="primary"
      onPress={navigateBack}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, alignSelf: "center", width: "100%", maxWidth: sizes.maxContentWidth },
  content: { flex: 1 },
  actions: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: HAS_SYSTEM_HEADER ? 0 : spacing.sm,
  },
}));
