import { Mutex } from "async-mutex";
import { noop } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import type { LocalStore } from "@/data/store/local-store";
import type { FileClient } from "@/data/transfers/file-client";
import type { FileVersion } from "@/domain/tables/rows";
import type { TransferControls } from "@/platform/files/types";
import type { FileStorage } from "@/platform/storage/types";

type DownloadStoreOptions = {
  userId: string;
  fileStorage: FileStorage;
  fileClient: FileClient;
  store: LocalStore;
};

/** Stores the content of each opened or uploaded version until its row leaves `fileVersions`. */
export class DownloadStore {
  readonly state = createStore<{ versionIds: string[] }>(() => ({ versionIds: [] }));
  private readonly mutex = new Mutex();
  private readonly directoryPath: string;
  private isRemoved = false;

  constructor(private readonly options: DownloadStoreOptions) {
    this.directoryPath = `downloads/${options.userId}`;
    options.store.state.subscribe(({ tables }, previousState) => {
      if (tables.fileVersions !== previousState.tables.fileVersions) {
        this.removeInvisibleVersions().catch(noop);
      }
    });
  }

  findStoredUri(versionId: string): Promise<string | null> {
    return this.options.fileStorage.getFileUri(this.getPath(versionId));
  }

  /** Returns a local URI. Throws as `FileClient` does if the version has to be downloaded. */
  async getVersionUri(version: FileVersion, controls?: TransferControls): Promise<string> {
    const { fileClient } = this.options;
    const storedUri = await this.findStoredUri(version.id);
    if (storedUri) {
      return storedUri;
    }
    const route = `/files/${version.fileId}/versions/${version.version}`;
    const temporaryUri = await fileClient.download(route, version.id, controls);
    await this.storeVersion(version.id, temporaryUri);
    return (await this.findStoredUri(version.id)) ?? temporaryUri;
  }

  /** Moves the file at `sourceUri` into the store. A failure is ignored: the server has a copy. */
  storeVersion(versionId: string, sourceUri: string): Promise<void> {
    return this.writeStorage(async () => {
      if (!this.isRemoved) {
        await this.options.fileStorage.storeFile(this.getPath(versionId), sourceUri);
      }
    }).catch(noop);
  }

  removeVersion(versionId: string): Promise<void> {
    return this.writeStorage(() => this.options.fileStorage.removeFile(this.getPath(versionId)));
  }

  /** Also disables `storeVersion`, since a download can end after sign-out. */
  removeAllVersions(): Promise<void> {
    this.isRemoved = true;
    return this.writeStorage(() => this.options.fileStorage.removeDirectory(this.directoryPath));
  }

  async reloadVersionIds(): Promise<void> {
    const versionIds = await this.options.fileStorage.listFileNames(this.directoryPath);
    this.state.setState({ versionIds });
  }

  private async removeInvisibleVersions(): Promise<void> {
    await this.reloadVersionIds();
    for (const versionId of this.state.getState().versionIds) {
      if (!this.options.store.state.getState().tables.fileVersions.has(versionId)) {
        await this.removeVersion(versionId);
      }
    }
  }

  private writeStorage(write: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() => write().then(() => this.reloadVersionIds()));
  }

  private getPath(versionId: string): string {
    return `${this.directoryPath}/${versionId}`;
  }
}
