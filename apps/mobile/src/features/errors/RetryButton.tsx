import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, type LabeledAction } from "@/components/buttons/Button";
import { IconButton } from "@/components/buttons/IconButton";
import type { RejectedChange } from "@/data/queue/pending-change";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";
import { useIsNarrowWindow } from "@/theme/window-size";

import { useRetryChanges } from "./use-retry-changes";

export function RetryButton({ change }: { change: RejectedChange }): ReactElement {
  const translate = useTranslate();
  const retryChanges = useRetryChanges();
  const isNarrowWindow = useIsNarrowWindow();
  const action: LabeledAction = {
    label: translate("common.retry"),
    onPress: () => retryChanges([change.id]),
  };
  return isNarrowWindow ? (
    <View style={styles.icon}>
      <IconButton icon="refresh-outline" color="primary" {...action} />
    </View>
  ) : (
    <Button variant="plain" size="small" style={styles.button} {...action} />
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: "center" },
  button: { paddingRight: spacing.screen },
});
