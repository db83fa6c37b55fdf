import type { ReactElement } from "react";

import { createSelectHandler, type PickerSheetProps } from "@/components/overlays/picker-sheet";
import { Sheet } from "@/components/overlays/Sheet";
import { Icon } from "@/components/primitives/Icon";
import { useTable } from "@/data/hooks/rows";
import { createContext } from "@/domain/contexts/actions";
import { getContextTree } from "@/domain/contexts/context-tree";
import { MAX_CONTEXT_NAME_LENGTH } from "@/domain/tables/field-limits";
import { findParent } from "@/domain/tree/tree";
import { searchTree } from "@/domain/tree/tree-search";
import { useTranslate } from "@/i18n";

import { PickerList } from "./PickerList";

type ContextPickerSheetProps = PickerSheetProps<string | null> & {
  title?: string;
  /** null marks the "none" row; undefined marks nothing. */
  selectedId?: string | null;
  noneLabel?: string;
  /** These contexts and their descendants are not offered. */
  excludedRootIds?: readonly string[];
};

export function ContextPickerSheet(props: ContextPickerSheetProps): ReactElement {
  const translate = useTranslate();
  return (
    <Sheet
      isOpen={props.isOpen}
      onClose={props.onClose}
      title={props.title ?? translate("pickers.context.title")}
      layout="list"
    >
      <ContextOptions {...props} />
    </Sheet>
  );
}

function ContextOptions(props: ContextPickerSheetProps): ReactElement {
  const { selectedId, noneLabel, excludedRootIds } = props;
  const translate = useTranslate();
  const tree = getContextTree(useTable("contexts"));

  return (
    <PickerList
      listItems={(query) =>
        searchTree(tree, { query, excludedRootIds, getName: ({ name }) => name })
      }
      getName={({ row }) => row.name}
      getOption={({ row, depth }) => ({
        id: row.id,
        depth,
        parentName: findParent(tree, row.id)?.name,
        leading: <Icon name="folder" color={row.color} />,
      })}
      selectedId={selectedId}
      noneLabel={noneLabel ?? translate("pickers.context.none")}
      emptyMessage={translate("pickers.context.empty")}
      maxNameLength={MAX_CONTEXT_NAME_LENGTH}
      createItem={(context, name) => createContext(context, { name })}
      onSelect={createSelectHandler(props)}
    />
  );
}
