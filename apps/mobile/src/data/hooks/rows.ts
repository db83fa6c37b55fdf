import { groupBy } from "es-toolkit";
import { weakMapMemoize } from "reselect";
import { useShallow } from "zustand/react/shallow";

import { useAccount } from "@/data/account/account-context";
import {
  getRowKey,
  isRejected,
  type PendingChange,
  type RejectedChange,
} from "@/data/queue/pending-change";
import { getUserRow } from "@/data/store/local-store";
import type { Row, TableName, Tables, User } from "@/domain/tables/rows";
import { usePausableStore } from "@/lib/pausable-store";

/** Re-renders only when the result of `selector` changes. Objects and arrays compare shallowly. */
export function useTableSelector<Value>(selector: (tables: Tables) => Value): Value {
  return usePausableStore(
    useAccount().store.state,
    useShallow((state) => selector(state.tables)),
  );
}

/** Returns every row of `table`, soft-deleted ones included. */
export function useTable<Name extends TableName>(table: Name): Tables[Name] {
  return usePausableStore(useAccount().store.state, (state) => state.tables[table]);
}

/** Returns one row, even if it is soft-deleted. */
export function useRow<Name extends TableName>(
  table: Name,
  rowId: string | null | undefined,
): Row<Name> | undefined {
  return usePausableStore(useAccount().store.state, (state) =>
    rowId ? state.tables[table].get(rowId) : undefined,
  );
}

export function useCurrentUser(): User {
  const { store, session } = useAccount();
  return usePausableStore(store.state, (state) => getUserRow(state.tables, session.userId));
}

const groupChangesByRow = weakMapMemoize((queue: readonly PendingChange[]) =>
  groupBy(queue, getRowKey),
);

/** Returns the rejected change that blocks later changes to this row, if there is one. */
export function useRejection(table: TableName, rowId: string): RejectedChange | undefined {
  return usePausableStore(useAccount().store.state, (state) =>
    groupChangesByRow(state.queue)[getRowKey({ table, rowId })]?.find(isRejected),
  );
}

/** Returns whether this row has a change that the server has not confirmed. */
export function useHasPendingChange(table: TableName, rowId: string): boolean {
  return usePausableStore(
    useAccount().store.state,
    (state) => getRowKey({ table, rowId }) in groupChangesByRow(state.queue),
  );
}

/** Returns a function that reads the current tables in an event handler, without subscribing. */
export function useGetTables(): () => Tables {
  const { store } = useAccount();
  return () => store.state.getState().tables;
}
