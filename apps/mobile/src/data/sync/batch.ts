import { FIELD_LIMITS } from "@/api/field-limits.generated";
import { getRowKey, isRejected, type PendingChange } from "@/data/queue/pending-change";
import type { Schemas } from "@/domain/tables/rows";

const MAX_BATCH_CHANGES = FIELD_LIMITS.PushRequest.changes.maxItems;
/** Far below the server's 10 MB, so that a batch fits the request timeout on a slow connection. */
const MAX_BATCH_CHARACTERS = 250_000;

/** Returns the next changes to push, in order. It skips those after a rejection of the same row. */
export function selectBatch(
  queue: readonly PendingChange[],
  acceptedIds: ReadonlySet<string>,
): PendingChange[] {
  const batch: PendingChange[] = [];
  const blockedRowKeys = new Set<string>();
  let characterCount = 0;
  for (const change of queue) {
    if (batch.length === MAX_BATCH_CHANGES || characterCount >= MAX_BATCH_CHARACTERS) {
      break;
    }
    if (isRejected(change)) {
      blockedRowKeys.add(getRowKey(change));
    } else if (!acceptedIds.has(change.id) && !blockedRowKeys.has(getRowKey(change))) {
      batch.push(change);
      characterCount += JSON.stringify(change.fields).length;
    }
  }
  return batch;
}

export function buildPushRequest(
  batch: PendingChange[],
  databaseEpoch: string | null,
): Schemas["PushRequest"] {
  return {
    databaseEpoch,
    changes: batch.map(({ id, table, rowId, kind, fields, updatedAt, recovery }) => ({
      id,
      table,
      rowId,
      op: kind === "delete" ? "delete" : "upsert",
      isUpdate: kind === "update",
      recovery,
      payload: { ...fields, updatedAt },
    })),
  };
}
