import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import type { RejectedChange } from "@/data/store/pending-change";
import { useSyncControls } from "@/data/sync/hooks";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

export function RetryButton({ change }: { change: RejectedChange }): ReactElement {
  const translate = useTranslate();
  const { retryChange } = useSyncControls();
  return (
    <Button
      variant="plain"
      size="small"
      label={translate("common.retry")}
      onPress={() => retryChange(change.id)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { paddingRight: spacing.screen },
});
