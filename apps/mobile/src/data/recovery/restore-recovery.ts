import { chunk, differenceBy, sortBy } from "es-toolkit";

import { type ApiClient, unwrapResponse } from "@/api/client";
import { FIELD_LIMITS } from "@/api/field-limits.generated";
import type { DownloadStore } from "@/data/downloads/download-store";
import { isOffered } from "@/data/queue/pending-change";
import type { PreferenceStore } from "@/data/storage/preference-store";
import type { LocalStore } from "@/data/store/local-store";
import type { UploadQueue } from "@/data/uploads/upload-queue";
import { findNotesHash } from "@/domain/changes/notes";
import { getVersionName } from "@/domain/files/names";
import {
  type Comparison,
  listRecoveryChanges,
  omitStoredFields,
  type RecoveryChange,
} from "@/domain/recovery/lost-rows";
import { listLostRows, listMissingItems } from "@/domain/recovery/missing-items";
import type { FileVersion } from "@/domain/tables/rows";

export const MISSING_ITEMS_KEY = "restore.missingItems";
/** Keeps the stored list far below the 2 MB that Android can read from one key. */
const MAX_MISSING_ITEM_COUNT = 1000;
const MAX_NAME_LENGTH = 200;

type RecoveryOptions = {
  userId: string;
  store: LocalStore;
  api: ApiClient;
  preferences: PreferenceStore;
  downloads: DownloadStore;
  uploadQueue: UploadQueue;
  createId: () => string;
};

/**
 * Finds what a restored server has lost. Rows and files are queued as rejected with the reason
 * `database_restored`, so they stay on screen until the user sends them back or discards them.
 */
export class RestoreRecovery {
  constructor(private readonly options: RecoveryOptions) {}

  /** Must run after the last page of each pull, before its rows are published. */
  async reviewPull(): Promise<void> {
    const { store, userId } = this.options;
    const { formerTables, pulledTables: serverTables } = store.cache;
    if (formerTables) {
      const comparison = { formerTables, serverTables, userId };
      await this.offerRows(comparison);
      await this.storeMissingItems(comparison, await this.offerFiles(comparison));
    } else {
      await this.confirmStoredOffers();
    }
  }

  private async offerRows(comparison: Comparison): Promise<void> {
    const { store, createId } = this.options;
    const changes = await this.selectUnstoredFields(listRecoveryChanges(comparison));
    await store.changeQueue.setRecoveryChanges(
      changes.map((change, sequence) => ({
        ...change,
        id: createId(),
        sequence,
        attempts: 0,
        rejection: { reason: "database_restored" },
      })),
    );
  }

  /** Ends the offers of the rows that another device has sent back since the previous pull. */
  private async confirmStoredOffers(): Promise<void> {
    const { cache, changeQueue, queue } = this.options.store;
    const changes = queue
      .filter(isOffered)
      .filter(
        ({ table, rowId }) =>
          cache.pulledTables[table].get(rowId) !== cache.tables[table].get(rowId),
      );
    const storedChanges = differenceBy(
      changes,
      await this.selectUnstoredFields(changes),
      ({ id }) => id,
    );
    changeQueue.confirmChanges(new Set(storedChanges.map(({ id }) => id)));
  }

  /** Reduces `changes` to the fields that would change the server's rows. */
  private async selectUnstoredFields<Change extends RecoveryChange>(
    changes: Change[],
  ): Promise<Change[]> {
    const { store, api } = this.options;
    const getServerRow = ({ table, rowId }: Change): { updatedAt: string } | undefined =>
      store.cache.pulledTables[table].get(rowId);

    // A later edit of one field does not show whether the server has the device's other fields.
    const editedRows = changes
      .filter((change) => (getServerRow(change)?.updatedAt ?? "") > change.updatedAt)
      .map(({ table, rowId, updatedAt, fields }) => ({
        table,
        rowId,
        updatedAt,
        notesHash: findNotesHash(fields),
      }));
    const newerFieldsByRowId: Record<string, string[]> = {};
    for (const rows of chunk(editedRows, FIELD_LIMITS.NewerFieldsRequest.rows.maxItems)) {
      const response = await unwrapResponse(api.POST("/sync/newer-fields", { body: { rows } }));
      Object.assign(newerFieldsByRowId, response.fieldsByRowId);
    }

    return changes
      .map((change) =>
        omitStoredFields(change, getServerRow(change), newerFieldsByRowId[change.rowId]),
      )
      .filter(({ fields }) => Object.keys(fields).length > 0);
  }

  /** Returns the lost versions that it could not offer. */
  private async offerFiles(comparison: Comparison): Promise<FileVersion[]> {
    const missingVersions: FileVersion[] = [];
    for (const version of sortBy(listLostRows(comparison, "fileVersions"), ["version"])) {
      const isQueued = this.options.uploadQueue.uploads.some(({ id }) => id === version.id);
      if (!isQueued && !(await this.offerVersion(comparison, version))) {
        missingVersions.push(version);
      }
    }
    return missingVersions;
  }

  /** Returns false if the file is another user's or the content is not on this device. */
  private async offerVersion(
    { formerTables, userId }: Comparison,
    version: FileVersion,
  ): Promise<boolean> {
    const { downloads, uploadQueue } = this.options;
    const { id, fileId, mimeType, sizeBytes } = version;
    const file = formerTables.files.get(fileId);
    const uri = await downloads.findStoredUri(id);
    if (file?.ownerId !== userId || uri === null) {
      return false;
    }
    const link = formerTables.fileLinks
      .values()
      .find((row) => row.fileId === fileId && !row.deletedAt);
    // With the version's id as the upload's, two devices that send it back add one version.
    await uploadQueue.addUpload(
      { uri, name: getVersionName(file, version), mimeType, sizeBytes },
      { fileId, taskId: link?.taskId ?? null },
      { id, failure: "database_restored" },
    );
    return true;
  }

  private storeMissingItems(comparison: Comparison, missingVersions: FileVersion[]): Promise<void> {
    const items = listMissingItems(comparison, missingVersions)
      .slice(0, MAX_MISSING_ITEM_COUNT)
      .map((item) => ({ ...item, name: item.name.slice(0, MAX_NAME_LENGTH) }));
    return this.options.preferences.setValue(MISSING_ITEMS_KEY, items);
  }
}
