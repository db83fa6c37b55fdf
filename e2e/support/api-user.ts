import { randomUUID } from "node:crypto";

import { chunk, mapValues } from "es-toolkit";

import { waitForLink } from "./mail-server";

type ServerAddress = { apiUrl: string; mailboxPath: string };

/** A new user, driven through the HTTP API, for arranging data and checking what was stored. */
export class ApiUser {
  readonly email = `user-${randomUUID()}@example.com`;
  readonly password = randomUUID();
  id = "";
  token = "";

  private constructor(private readonly address: ServerAddress) {}

  static async signUp(address: ServerAddress, profile: object = {}) {
    const apiUser = new ApiUser(address);
    const { token, user } = await apiUser.sendRequest("POST", "/auth/signup", {
      email: apiUser.email,
      password: apiUser.password,
      displayName: "Ana Novak",
      timeZone: "UTC",
      locale: "en-GB",
      ...profile,
    });
    return Object.assign(apiUser, { id: user.id, token });
  }

  async sendRequest(method: string, path: string, body?: object) {
    const isForm = body instanceof FormData;
    const response = await fetch(this.address.apiUrl + path, {
      method,
      headers: {
        Authorization: `Bearer ${this.token}`,
        ...(!isForm && { "Content-Type": "application/json" }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned HTTP ${response.status}: ${text}`);
    }
    return text && JSON.parse(text);
  }

  /** Upserts `rows`, giving an id to each one that has none. Returns their ids. */
  async pushRows(table: string, rows: { id?: string; [field: string]: unknown }[]) {
    const changes = rows.map(({ id: rowId = randomUUID(), ...fields }) => ({
      id: randomUUID(),
      table,
      rowId,
      op: "upsert",
      payload: { ...fields, updatedAt: new Date().toISOString() },
    }));
    for (const batch of chunk(changes, 500)) {
      const { rejectedChanges } = await this.sendRequest("POST", "/sync", { changes: batch });
      if (rejectedChanges.length > 0) {
        throw new Error(`The server rejected ${JSON.stringify(rejectedChanges[0])}`);
      }
    }
    return changes.map((change) => change.rowId);
  }

  /** Returns every row that the user can see, by table. */
  async pullTables() {
    const pages = [await this.sendRequest("GET", "/sync")];
    while (pages.at(-1).hasMore) {
      const query = new URLSearchParams({ since: pages.at(-1).cursor });
      pages.push(await this.sendRequest("GET", `/sync?${query}`));
    }
    return mapValues(pages[0].rows, (_, table) => pages.flatMap((page) => page.rows[table]));
  }

  async pullRows(table: string) {
    return (await this.pullTables())[table];
  }

  /** Confirms the address with the token from the mail that sign-up sent. */
  async confirmEmail() {
    const link = await waitForLink(this.address.mailboxPath, this.email, "/confirm");
    const token = new URL(link).searchParams.get("token");
    await this.sendRequest("POST", "/auth/confirm", { token });
  }

  async purchasePremium() {
    await this.confirmEmail();
    await this.sendRequest("POST", "/billing/purchase", { tier: "premium" });
  }
}
