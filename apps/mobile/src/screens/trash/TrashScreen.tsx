import { router } from "expo-router";
import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { LONG_LIST_PROPS } from "@/components/ui/long-list";
import { StackScreen } from "@/components/ui/StackScreen";
import { Text } from "@/components/ui/Text";
import { useNowMs } from "@/data/clock";
import { useCurrentUser, useTable } from "@/data/store/hooks";
import { usePullToRefresh } from "@/data/sync/hooks";
import { countDaysUntilPurge, listTrashEntries, TRASH_RETENTION_DAYS } from "@/domain/tasks/trash";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { TrashListItem } from "./TrashListItem";

export function TrashScreen(): ReactElement {
  const translate = useTranslate();
  const nowMs = useNowMs();
  const pullToRefresh = usePullToRefresh();
  const entries = listTrashEntries(useTable("tasks"), useCurrentUser().id);
  const retentionText = translate("trash.retention", { days: TRASH_RETENTION_DAYS });

  return (
    <StackScreen title={translate("trash.title")}>
      <FlatList
        {...LONG_LIST_PROPS}
        data={entries}
        keyExtractor={(entry) => entry.task.id}
        renderItem={({ item }) => (
          <TrashListItem
            task={item.task}
            subtaskCount={item.subtaskCount}
            remainingDayCount={countDaysUntilPurge(item.deletedAt, nowMs)}
          />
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
