import { randomUUID } from "node:crypto";

import { chunk } from "es-toolkit";

/** A new user, driven through the HTTP API, for arranging data and checking what was stored. */
export class ApiUser {
  readonly email = `user-${randomUUID()}@example.com`;
  readonly password = randomUUID();
  id = "";
  token = "";

  private constructor(private readonly apiUrl: string) {}

  static async signUp(apiUrl: string, profile: object = {}) {
    const apiUser = new ApiUser(apiUrl);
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
    const response = await fetch(this.apiUrl + path, {
      method,
      headers: { Authorization: `Bearer ${this.token}`, "Content-Type": "application/json" },
      body: JSON.stringify(body),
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

  async pullRows(table: string) {
    let page = await this.sendRequest("GET", "/sync");
    const rows = page.rows[table];
    while (page.hasMore) {
      page = await this.sendRequest("GET", `/sync?since=${encodeURIComponent(page.cursor)}`);
      rows.push(...page.rows[table]);
    }
    return rows;
  }
}
