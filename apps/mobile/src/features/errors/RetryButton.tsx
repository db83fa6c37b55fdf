import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import type { RejectedChange } from "@/data/store/pending-change";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { useRetryChanges } from "./use-retry-changes";

export function RetryButton({ change }: { change: RejectedChange }): ReactElement {
  const translate = useTranslate();
  const retryChanges = useRetryChanges();
  return (
    <Button
      variant="plain"
      size="small"
      label={translate("common.retry")}
      onPress={() => retryChanges([change.id])}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { paddingRight: spacing.screen },
});
