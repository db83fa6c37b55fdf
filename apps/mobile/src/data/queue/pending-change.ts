import type { RowChange } from "@/domain/changes/changes";
import type { Schemas, TableName } from "@/domain/tables/rows";

export type Rejection = Pick<Schemas["RejectedChange"], "reason" | "field">;

/** A change that the cached server rows do not include yet. */
export type PendingChange = RowChange & {
  id: string;
  /** Orders the queue, also between browser tabs. */
  sequence: number;
  updatedAt: string;
  /** The number of times that the server has rejected this change. */
  attempts: number;
  rejection: Rejection | null;
};

export type RejectedChange = PendingChange & { rejection: Rejection };

export type RowReference = { table: TableName; rowId: string };

export function getRowKey({ table, rowId }: RowReference): string {
  return `${table}/${rowId}`;
}

export function isRejected(change: PendingChange): change is RejectedChange {
  return change.rejection !== null;
}

/** The server reports a reference to a row whose create it rejected as `not_found`. */
export function getRejectionReason(
  queue: readonly PendingChange[],
  { fields, rejection }: RejectedChange,
): Rejection["reason"] {
  const values = Object.values(fields);
  const isBlocked =
    rejection.reason === "not_found" &&
    queue.some(({ kind, rowId }) => kind === "create" && values.includes(rowId));
  return isBlocked ? "blocked" : rejection.reason;
}

/** Returns `target` and the changes that were rejected because they refer to a row it creates. */
export function selectChangesToRetry(
  queue: readonly PendingChange[],
  target: PendingChange,
): PendingChange[] {
  const selectedChanges = [target];
  const rowIds = new Set<unknown>([target.rowId]);
  for (const change of queue) {
    const isDependent =
      change.rejection?.reason === "not_found" &&
      Object.values(change.fields).some((value) => rowIds.has(value));
    if (isDependent) {
      selectedChanges.push(change);
      rowIds.add(change.rowId);
    }
  }
  return selectedChanges;
}

/** Returns `target` and, if it is a create, every other change to its row. */
export function selectChangesToDiscard(
  queue: readonly PendingChange[],
  target: PendingChange,
): PendingChange[] {
  return target.kind === "create"
    ? queue.filter((change) => getRowKey(change) === getRowKey(target))
    : [target];
}
