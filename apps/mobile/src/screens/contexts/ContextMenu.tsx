import { compact } from "es-toolkit";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { useDialog } from "@/components/dialogs/use-dialog";
import { type MenuItem, MenuSheet } from "@/components/overlays/MenuSheet";
import { useSheetValue } from "@/components/overlays/use-sheet-value";
import { useTable } from "@/data/hooks/rows";
import { deleteContext, moveContext } from "@/domain/contexts/actions";
import { getContextTree } from "@/domain/contexts/context-tree";
import type { ReportFilter } from "@/domain/reports/report-filter";
import type { Context } from "@/domain/tables/rows";
import type { TreePosition } from "@/domain/tree/sort-order";
import { findNode, findParent, listChildren, type TreeNode } from "@/domain/tree/tree";
import { useRunAction } from "@/features/actions/use-run-action";
import { ContextPickerSheet } from "@/features/pickers/ContextPickerSheet";
import { RateSheet } from "@/features/reports/RateSheet";
import { useTranslate } from "@/i18n";

import type { ContextFormTarget } from "./ContextFormSheet";

type ContextMenuProps = {
  /** Null while the menu is closed. */
  contextId: string | null;
  onClose: () => void;
  onOpenForm: (target: ContextFormTarget) => void;
  onDeleted?: () => void;
};

export function ContextMenu({
  contextId,
  onClose,
  onOpenForm,
  onDeleted,
}: ContextMenuProps): ReactElement {
  const translate = useTranslate();
  const dialog = useDialog();
  const runAction = useRunAction();
  const tree = getContextTree(useTable("contexts"));
  const [movingNode, setMovingNode] = useState<TreeNode<Context> | null>(null);
  const rateSheet = useSheetValue<ReportFilter>();
  const menuNode = findNode(tree, contextId);

  function moveNode({ row }: TreeNode<Context>, position: TreePosition): void {
    void runAction((context) => moveContext(context, row.id, position), {
      undoMessage: translate("contexts.moved"),
    });
  }

  async function confirmDelete({ row, descendantCount }: TreeNode<Context>): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: translate("contexts.deleteTitle", { name: row.name }),
      message: translate(
        descendantCount > 0 ? "contexts.deleteParentMessage" : "contexts.deleteMessage",
      ),
      confirmLabel: translate("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(() => deleteContext(row.id)))) {
      onDeleted?.();
    }
  }

  function listMenuItems(node: TreeNode<Context>): MenuItem[] {
    const parentId = findParent(tree, node.row.id)?.id ?? null;
    const siblings = listChildren(tree, parentId);
    const index = siblings.indexOf(node.row);
    return compact<MenuItem | false>([
      {
        icon: "create-outline",
        label: translate("contexts.edit"),
        onPress: () => onOpenForm({ kind: "edit", context: node.row }),
      },
      {
        icon: "add",
        label: translate("contexts.addChild"),
        onPress: () => onOpenForm({ kind: "create", parent: node.row }),
      },
      {
        icon: "time-outline",
        label: translate("rates.hours"),
        onPress: () =>
          router.navigate({ pathname: "/reports", params: { contextId: node.row.id } }),
      },
      {
        icon: "options-outline",
        label: translate("rates.title"),
        onPress: () => rateSheet.openSheet({ field: "contextId", rowId: node.row.id }),
      },
      {
        icon: "folder-open-outline",
        label: translate("contexts.moveTo"),
        onPress: () => setMovingNode(node),
      },
      index > 0 && {
        icon: "arrow-up",
        label: translate("contexts.moveUp"),
        onPress: () => moveNode(node, { parentId, beforeId: siblings[index - 1]?.id }),
      },
      index < siblings.length - 1 && {
        icon: "arrow-down",
        label: translate("contexts.moveDown"),
        onPress: () => moveNode(node, { parentId, beforeId: siblings[index + 2]?.id }),
      },
      {
        icon: "trash-outline",
        label: translate("common.delete"),
        isDestructive: true,
        onPress: () => confirmDelete(node),
      },
    ]);
  }

  return (
    <>
      <MenuSheet
        isOpen={menuNode !== undefined}
        onClose={onClose}
        title={menuNode?.row.name ?? ""}
        items={menuNode ? listMenuItems(menuNode) : []}
      />
      <RateSheet {...rateSheet.sheetProps} filter={rateSheet.value} />
      <ContextPickerSheet
        isOpen={movingNode !== null}
        onClose={() => setMovingNode(null)}
        title={translate("contexts.moveTitle", { name: movingNode?.row.name ?? "" })}
        noneLabel={translate("contexts.topLevel")}
        selectedId={movingNode && (findParent(tree, movingNode.row.id)?.id ?? null)}
        excludedRootIds={movingNode ? [movingNode.row.id] : []}
        onSelect={(parentId) => movingNode && moveNode(movingNode, { parentId })}
      />
    </>
  );
}
