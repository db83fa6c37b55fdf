import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { EmptyState } from "@/components/feedback/EmptyState";
import { ScreenFlatList } from "@/components/layout/ScreenFlatList";
import { StackScreen } from "@/components/layout/StackScreen";
import { useFrozenValue } from "@/components/lists/list-freeze";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { RemovableRow } from "@/components/lists/RemovableRow";
import { Text } from "@/components/primitives/Text";
import { useNowMs } from "@/data/hooks/clock";
import { useCurrentUser, useTable } from "@/data/hooks/rows";
import { usePullToRefresh } from "@/data/hooks/sync";
import { listTrashEntries, TRASH_RETENTION_DAYS } from "@/domain/tasks/trash";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { TrashListItem } from "./TrashListItem";
import { useRestoreTask } from "./use-restore-task";

export function TrashScreen(): ReactElement {
  const translate = useTranslate();
  const nowMs = useNowMs();
  const pullToRefresh = usePullToRefresh();
  const entries = useFrozenValue(
    listTrashEntries(useTable("tasks"), useCurrentUser().id),
    Object.is,
  );
  const restoreTask = useRestoreTask();
  const retentionText = translate("trash.retention", { days: TRASH_RETENTION_DAYS });

  return (
    <StackScreen title={translate("trash.title")}>
      <ScreenFlatList
        {...LONG_LIST_PROPS}
        data={entries}
        keyExtractor={(entry) => entry.task.id}
        renderItem={({ item }) => (
          <RemovableRow rowId={item.task.id}>
            <TrashListItem {...item} nowMs={nowMs} onRestore={restoreTask} />
          </RemovableRow>
        )}
        ListHeaderComponent={
          entries.length > 0 ? (
            <Text variant="label" color="textSecondary" style={styles.note}>
              {retentionText}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="trash-outline"
            title={translate("trash.empty")}
            message={retentionText}
            action={{
              label: translate("trash.openTasks"),
              onPress: () => router.dismissTo("/tasks"),
            }}
          />
        }
        contentContainerStyle={styles.content}
        {...pullToRefresh}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  note: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
