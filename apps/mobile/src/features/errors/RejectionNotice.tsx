import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useRejection } from "@/data/store/hooks";
import type { TableName } from "@/domain/rows";
import { spacing } from "@/theme";

import { RejectionReason, RetryButton } from "../tasks/TaskRejection";

/** Shows why the server rejected a change to the row, with Retry; nothing if it rejected none. */
export function RejectionNotice({
  table,
  rowId,
}: {
  table: TableName;
  rowId: string;
}): ReactElement | null {
  const rejectedChange = useRejection(table, rowId);
  if (!rejectedChange) return null;
  return (
    <View style={styles.notice}>
      <View style={styles.reason}>
        <RejectionReason change={rejectedChange} />
      </View>
      <RetryButton change={rejectedChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", alignItems: "center", paddingLeft: spacing.screen },
  reason: { flex: 1 },
});
