import { router } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { Sheet } from "@/components/overlays/Sheet";
import { IconCircle } from "@/components/primitives/IconCircle";
import { Text } from "@/components/primitives/Text";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { closeTaskLimitPrompt, useTaskLimitPrompt } from "./task-limit-prompt";

const ICON_CIRCLE_SIZE = 60;

export function TaskLimitSheet(): ReactElement | null {
  const translate = useTranslate();
  const { isOpen, error, keepsInput } = useTaskLimitPrompt();
  useEffect(() => closeTaskLimitPrompt, []);

  if (!error) {
    return null;
  }

  function openPlan(): void {
    closeTaskLimitPrompt();
    router.navigate("/plan");
  }

  const title = translate("shell.limitTitle", { count: error.openTaskCount });
  return (
    <Sheet isOpen={isOpen} onClose={closeTaskLimitPrompt} label={title}>
      <View style={styles.summary}>
        <IconCircle icon="sparkles" size={ICON_CIRCLE_SIZE} />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {translate("shell.limitMessage", { limit: error.limit })}
          {keepsInput && ` ${translate("shell.limitInputKept")}`}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button label={translate("shell.seePlans")} onPress={openPlan} />
        <Button variant="plain" label={translate("common.notNow")} onPress={closeTaskLimitPrompt} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xxl,
  },
  buttons: { gap: spacing.sm, padding: spacing.screen },
});
