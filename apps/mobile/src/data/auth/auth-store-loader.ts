import { noop } from "es-toolkit";

import type { ServerConnection } from "@/api/client";
import type { Device } from "@/data/account/account";

import { AuthStore } from "./auth-store";

/** Opens one `AuthStore` on demand, and keeps it open until `closeStore`. */
export class AuthStoreLoader {
  private pendingStore: Promise<AuthStore> | null = null;

  constructor(
    private readonly server: ServerConnection,
    private readonly device: Device,
  ) {}

  loadStore(): Promise<AuthStore> {
    this.pendingStore ??= AuthStore.open(this.server, this.device);
    return this.pendingStore;
  }

  closeStore(): void {
    void this.pendingStore?.then((store) => store.close(), noop);
    this.pendingStore = null;
  }
}
