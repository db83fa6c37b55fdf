import { isEqual, pickBy, uniq } from "es-toolkit";

import {
  type ActionContext,
  createRow,
  deleteRow,
  type RowChange,
  updateRow,
} from "@/domain/changes/changes";
import { setNotesBase } from "@/domain/changes/notes";
import type { Contact } from "@/domain/tables/rows";

export type ContactDraft = Pick<Contact, "name" | "organization" | "phones" | "emails" | "notes">;

export function createContact(context: ActionContext, draft: ContactDraft): RowChange[] {
  return [createRow("contacts", context.createId(), normalizeDraft(draft))];
}

/** Writes only the fields that differ from `original`, which preserves concurrent edits. */
export function editContact(original: Contact, draft: ContactDraft): RowChange[] {
  const fields = pickBy(normalizeDraft(draft), (value, name) => !isEqual(value, original[name]));
  const changes =
    Object.keys(fields).length === 0 ? [] : [updateRow("contacts", original.id, fields)];
  return setNotesBase(changes, original.notes);
}

/** The server clears the contact on tasks and events. */
export function deleteContact(contactId: string): RowChange[] {
  return [deleteRow("contacts", contactId)];
}

function normalizeDraft(draft: ContactDraft): ContactDraft {
  return {
    name: draft.name.trim(),
    organization: draft.organization?.trim() || null,
    phones: normalizeDetails(draft.phones),
    emails: normalizeDetails(draft.emails),
    notes: draft.notes,
  };
}

function normalizeDetails(values: string[]): string[] {
  return uniq(values.map((value) => value.trim()).filter(Boolean));
}
