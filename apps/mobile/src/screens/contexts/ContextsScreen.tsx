import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { EmptyState } from "@/components/feedback/EmptyState";
import { FloatingButton } from "@/components/layout/FloatingButton";
import { ScreenFlatList } from "@/components/layout/ScreenFlatList";
import { StackScreen } from "@/components/layout/StackScreen";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { useTable } from "@/data/hooks/rows";
import { usePullToRefresh } from "@/data/hooks/sync";
import { countOpenTasksByContext, getContextTree } from "@/domain/contexts/context-tree";
import { useTranslate } from "@/i18n";
import { sizes } from "@/theme";

import { ContextFormSheet, type ContextFormTarget } from "./ContextFormSheet";
import { ContextListItem } from "./ContextListItem";
import { ContextMenu } from "./ContextMenu";

export function ContextsScreen(): ReactElement {
  const translate = useTranslate();
  const pullToRefresh = usePullToRefresh();
  const contexts = useTable("contexts");
  const openTaskCounts = countOpenTasksByContext(useTable("tasks"), contexts);
  const [formTarget, setFormTarget] = useState<ContextFormTarget | null>(null);
  const [menuContextId, setMenuContextId] = useState<string | null>(null);

  function addContext(): void {
    setFormTarget({ kind: "create", parent: null });
  }

  return (
    <StackScreen title={translate("contexts.title")}>
      <ScreenFlatList
        {...LONG_LIST_PROPS}
        {...pullToRefresh}
        data={getContextTree(contexts).nodes}
        keyExtractor={({ row }) => row.id}
        renderItem={({ item: { row, depth } }) => (
          <ContextListItem
            context={row}
            depth={depth}
            openTaskCount={openTaskCounts.get(row.id) ?? 0}
            onOpenMenu={setMenuContextId}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="folder-outline"
            title={translate("contexts.emptyTitle")}
            message={translate("contexts.emptyMessage")}
            action={{ label: translate("contexts.add"), onPress: addContext }}
          />
        }
        contentContainerStyle={styles.list}
      />
      <FloatingButton label={translate("contexts.newTitle")} onPress={addContext} />
      <ContextMenu
        contextId={menuContextId}
        onClose={() => setMenuContextId(null)}
        onOpenForm={setFormTarget}
      />
      <ContextFormSheet target={formTarget} onClose={() => setFormTarget(null)} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingBottom: sizes.floatingButtonClearance },
});
