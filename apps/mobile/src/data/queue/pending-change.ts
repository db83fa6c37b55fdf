import type { RowChange } from "@/domain/changes/changes";
import type { Schemas, TableName } from "@/domain/tables/rows";

export type Rejection = {
  /** The device itself sets `database_restored`, on a change that awaits the user's consent. */
  reason: Schemas["RejectionReason"] | "database_restored";
  field?: string | null;
};

/** A change that the cached server rows do not include yet. */
export type PendingChange = RowChange & {
  id: string;
  /** Orders the queue, also between browser tabs. */
  sequence: number;
  updatedAt: string;
  /** The number of times that the server has rejected this change. */
  attempts: number;
  rejection: Rejection | null;
  /** Set on a change that sends a row back to a restored server. */
  recovery?: Schemas["Recovery"];
};

export type RejectedChange = PendingChange & { rejection: Rejection };

export type OfferedChange = RejectedChange & { recovery: Schemas["Recovery"] };

export type RowReference = { table: TableName; rowId: string };

export function getRowKey({ table, rowId }: RowReference): string {
  return `${table}/${rowId}`;
}

export const STORAGE_LIMIT_REASONS: Rejection["reason"][] = ["row_limit", "text_limit"];

export function isRejected(change: PendingChange): change is RejectedChange {
  return change.rejection !== null;
}

/** Returns whether `change` is part of the offer to send rows back to a restored server. */
export function isOffered(change: PendingChange): change is OfferedChange {
  return change.rejection?.reason === "database_restored";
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

/** Returns the changes with `ids`, and those that were rejected for a reference to their rows. */
export function selectChangesToRetry(
  queue: readonly PendingChange[],
  ids: ReadonlySet<string>,
): PendingChange[] {
  const selectedChanges: PendingChange[] = [];
  const rowIds = new Set<unknown>(queue.filter(({ id }) => ids.has(id)).map(({ rowId }) => rowId));
  for (const change of queue) {
    const isDependent =
      change.rejection?.reason === "not_found" &&
      Object.values(change.fields).some((value) => rowIds.has(value));
    if (isDependent || ids.has(change.id)) {
      selectedChanges.push(change);
      rowIds.add(change.rowId);
    }
  }
  return selectedChanges;
}

/** Returns the changes with `ids`, and every other change to a row that one of them creates. */
export function selectChangesToDiscard(
  queue: readonly PendingChange[],
  ids: ReadonlySet<string>,
): PendingChange[] {
  const creates = queue.filter(({ id, kind }) => kind === "create" && ids.has(id));
  const rowKeys = new Set(creates.map(getRowKey));
  return queue.filter((change) => ids.has(change.id) || rowKeys.has(getRowKey(change)));
}
