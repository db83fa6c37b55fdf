import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useDialog } from "@/components/ui/use-dialog";
import { useRow } from "@/data/store/hooks";
import type { RejectedChange } from "@/data/store/pending-change";
import { useSyncControls } from "@/data/sync/hooks";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { listChangeTexts } from "./change-text";

export const RejectedChangeItem = memo(function RejectedChangeItem({
  change,
}: {
  change: RejectedChange;
}): ReactElement {
  const translate = useTranslate();
  const dialog = useDialog();
  const { retryChange, discardChange } = useSyncControls();
  const [name, ...details] = listChangeTexts(change, useRow(change.table, change.rowId));
  const reason = translate(`sync.reasons.${change.rejection.reason}`);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: translate("sync.discardTitle"),
      message: translate("sync.discardMessage"),
      confirmLabel: translate("common.discard"),
      isDestructive: true,
    });
    if (isConfirmed) await discardChange(change.id);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {translate(`sync.tables.${change.table}`)} · {translate(`sync.kinds.${change.kind}`)}
        </Text>
        {name !== undefined && (
          <Text selectable variant="row" weight="semibold">
            {name}
          </Text>
        )}
        {details.length > 0 && <Text selectable>{details.join("\n")}</Text>}
        <Text variant="label" color="error">
          {translate("sync.notSaved", { reason })}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          variant="tinted"
          size="small"
          label={translate("common.retry")}
          onPress={() => retryChange(change.id)}
          style={styles.button}
        />
        <Button
          variant="destructive"
          size="small"
          label={translate("common.discard")}
          onPress={confirmDiscard}
          style={styles.button}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
  texts: { gap: spacing.xxs },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
});
