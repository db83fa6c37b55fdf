import { uniq } from "es-toolkit";

import type { RowChange } from "@/domain/changes";
import type { Row } from "@/domain/rows";

const NAME_FIELDS = ["title", "name", "body", "note", "subject"];
const DETAIL_FIELDS = ["displayName", "organization", "phones", "emails", "location", "notes"];

/** Returns the name of the changed row, followed by the other text that `change` holds. */
export function listChangeTexts(change: RowChange, row: Row | undefined): string[] {
  const fields: Record<string, unknown> = { ...row, ...change.fields };
  const values = [
    ...NAME_FIELDS.map((name) => fields[name]),
    ...DETAIL_FIELDS.flatMap((name) => change.fields[name]),
  ];
  return uniq(values.filter((value) => typeof value === "string")).filter(Boolean);
}
