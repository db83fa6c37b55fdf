import { Stack, useNavigation } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BackButton } from "@/components/buttons/BackButton";
import { typography, useTheme } from "@/theme";

export type StackHeaderProps = { isShown: boolean; title: string; actions: ReactNode };

/** Configures the system's header of the enclosing screen. */
export function StackHeader({ isShown, title, actions }: StackHeaderProps): ReactElement {
  const { colors } = useTheme();
  const hasSystemBackButton = useNavigation().canGoBack();
  const { fontSize, fontWeight } = typography.headline;
  return (
    <Stack.Screen
      options={{
        title,
        headerShown: isShown,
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
  );
}

/** An empty title would still be announced as a heading. */
function renderNoTitle(): null {
  return null;
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", alignItems: "center" },
});
