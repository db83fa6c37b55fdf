import type { CalendarEvent, Contact, DiaryEntry, StoredFile, Task } from "@/domain/rows";
import { foldText, includesEveryWord, splitQuery } from "@/lib/text";

type RowFilter<Value> = (rows: readonly Value[], query: string) => Value[];

/** Returns a filter for the active rows whose text holds every word of a query. */
function createRowFilter<Value extends { deletedAt: string | null }>(
  getText: (row: Value) => string,
): RowFilter<Value> {
  // A row keeps its identity until it changes, so its text is folded once and not per keystroke.
  const foldedTexts = new WeakMap<Value, string>();

  function foldRow(row: Value): string {
    const text = row.deletedAt === null ? foldText(getText(row)) : "";
    foldedTexts.set(row, text);
    return text;
  }

  return (rows, query) => {
    const words = splitQuery(query);
    if (words.length === 0) {
      return rows.slice();
    }
    return rows.filter((row) => includesEveryWord(foldedTexts.get(row) ?? foldRow(row), words));
  };
}

export const filterTasks = createRowFilter<Task>((task) => `${task.title}\n${task.notes}`);

export const filterEvents = createRowFilter<CalendarEvent>(
  (event) => `${event.title}\n${event.location}\n${event.notes}`,
);

export const filterDiaryEntries = createRowFilter<DiaryEntry>((entry) =>
  entry.taskTitle === null ? entry.note : `${entry.note}\n${entry.taskTitle}`,
);

export const filterFiles = createRowFilter<StoredFile>((file) => file.name);

/** A phone number also matches without its spaces and punctuation. */
export const filterContacts = createRowFilter<Contact>(
  ({ name, organization, emails, phones, notes }) => {
    const phoneDigits = phones.map((phone) => phone.replace(/[^\d+]/g, ""));
    return [name, organization, ...emails, ...phones, ...phoneDigits, notes].join("\n");
  },
);
