import { router } from "expo-router";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { StackScreen } from "@/components/layout/StackScreen";
import { Logo } from "@/components/primitives/Logo";
import { Text } from "@/components/primitives/Text";
import { useTranslate } from "@/i18n";
import { sizes, spacing } from "@/theme";
import { useIsNarrowWindow } from "@/theme/window-size";

import { WelcomeDrawing } from "./WelcomeDrawing";

const MAX_COLUMN_HEIGHT = 880;

export function WelcomeScreen(): ReactElement {
  const translate = useTranslate();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <StackScreen hasHeader={false} documentTitle={translate("onboarding.welcome.name")}>
      <View style={styles.column}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Logo />
          <View style={styles.texts}>
            <Text role="heading" variant={isNarrowWindow ? "largeTitle" : "display"}>
              {translate("onboarding.welcome.title")}
            </Text>
            <Text variant="row" color="textSecondary">
              {translate("onboarding.welcome.message")}
            </Text>
          </View>
          <WelcomeDrawing />
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            label={translate("onboarding.welcome.start")}
            onPress={() => router.navigate("/sign-up")}
          />
          <Button
            variant="tinted"
            label={translate("auth.signIn.submit")}
            onPress={() => router.navigate("/sign-in")}
          />
        </View>
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.maxFormWidth,
    maxHeight: MAX_COLUMN_HEIGHT,
  },
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.xl, padding: spacing.xl },
  texts: { gap: spacing.sm },
  buttons: { gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.sm },
});
