import { xor } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/feedback/EmptyState";
import { AnimatedList } from "@/components/lists/AnimatedList";
import { AnimatedRows } from "@/components/lists/AnimatedRows";
import { ListRow } from "@/components/lists/ListRow";
import { Sheet, type SheetVisibilityProps } from "@/components/overlays/Sheet";
import { SheetFlatList } from "@/components/overlays/SheetFlatList";
import { Icon } from "@/components/primitives/Icon";
import { useTable } from "@/data/hooks/rows";
import { getContextTree } from "@/domain/contexts/context-tree";
import type { Context } from "@/domain/tables/rows";
import { listAncestors, type TreeNode } from "@/domain/tree/tree";
import { useTranslate } from "@/i18n";
import { MAX_INDENT_LEVELS, spacing } from "@/theme";

type ContextFilterSheetProps = SheetVisibilityProps & {
  selectedIds: readonly string[];
  onChange: (contextIds: string[]) => void;
};

/** Up to this many contexts, the sheet is as tall as its rows and the filtered list stays in view. */
const MAX_UNVIRTUALIZED_COUNT = 10;

/** Selects any number of contexts. Each tap applies at once, and the sheet stays open. */
export function ContextFilterSheet({
  isOpen,
  onClose,
  selectedIds,
  onChange,
}: ContextFilterSheetProps): ReactElement {
  const translate = useTranslate();
  const tree = getContextTree(useTable("contexts"));

  function openContexts(): void {
    onClose();
    router.navigate("/contexts");
  }

  function renderContext({ row, depth }: TreeNode<Context>): ReactElement {
    const ancestor = listAncestors(tree, row.id).find(({ id }) => selectedIds.includes(id));
    return (
      <ListRow
        title={row.name}
        hasSeparator={row !== tree.nodes.at(-1)?.row}
        leading={<Icon name="folder" color={row.color} />}
        value={ancestor && translate("filters.includedIn", { name: ancestor.name })}
        isSelected={selectedIds.includes(row.id)}
        onPress={() => onChange(xor(selectedIds, [row.id]))}
        style={{ paddingLeft: spacing.screen + Math.min(depth, MAX_INDENT_LEVELS) * spacing.xl }}
      />
    );
  }

  const isVirtualized = tree.nodes.length > MAX_UNVIRTUALIZED_COUNT;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      layout={isVirtualized ? "list" : "content"}
      title={translate("filters.byContext")}
      action={{ label: translate("common.done"), onPress: onClose }}
    >
      {isVirtualized ? (
        <AnimatedList
          ListComponent={SheetFlatList}
          data={tree.nodes}
          keyExtractor={(node) => node.row.id}
          renderItem={({ item }) => renderContext(item)}
        />
      ) : (
        <AnimatedRows rows={tree.nodes} getKey={(node) => node.row.id} renderRow={renderContext} />
      )}
      {tree.nodes.length === 0 && (
        <EmptyState
          icon="folder-outline"
          title={translate("filters.noContexts")}
          message={translate("filters.noContextsMessage")}
          action={{ label: translate("filters.createContexts"), onPress: openContexts }}
        />
      )}
    </Sheet>
  );
}
