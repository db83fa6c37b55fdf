export const NAME_FIELDS = ["title", "name", "body", "note", "subject"];

/** Returns the text by which a user knows `row`, whatever its table. */
export function getRowName(row: Record<string, unknown>): string | undefined {
  return NAME_FIELDS.map((name) => row[name]).find(
    (value): value is string => typeof value === "string" && value !== "",
  );
}
