import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { Card } from "@/components/primitives/Card";
import { Text } from "@/components/primitives/Text";
import { useTableSelector } from "@/data/hooks/rows";
import type { RejectedChange } from "@/data/queue/pending-change";
import { useDescribeRejection } from "@/features/errors/use-describe-rejection";
import { useRejectionActions } from "@/features/errors/use-rejection-actions";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { listChangeTexts } from "./change-text";

export const RejectedChangeItem = memo(function RejectedChangeItem({
  change,
}: {
  change: RejectedChange;
}): ReactElement {
  const translate = useTranslate();
  const describeRejection = useDescribeRejection();
  const getRejectionActions = useRejectionActions();
  const { retry, discard } = getRejectionActions(change);
  const [name, ...details] = useTableSelector((tables) => listChangeTexts(change, tables));
  const kind = change.fields.status === "done" ? "complete" : change.kind;

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {translate(`sync.tables.${change.table}`)} · {translate(`sync.kinds.${kind}`)}
        </Text>
        {name !== undefined && (
          <Text selectable variant="row" weight="semibold">
            {name}
          </Text>
        )}
        {details.length > 0 && <Text selectable>{details.join("\n")}</Text>}
        <Text variant="label" color="error">
          {describeRejection(change)}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button variant="tinted" size="small" {...retry} style={styles.button} />
        <Button variant="destructive" size="small" {...discard} style={styles.button} />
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
