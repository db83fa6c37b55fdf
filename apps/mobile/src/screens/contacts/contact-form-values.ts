import { uniq } from "es-toolkit";

import type { ContactDraft } from "@/domain/contacts/actions";
import {
  MAX_CONTACT_DETAIL_COUNT,
  MAX_CONTACT_DETAIL_LENGTH,
  MAX_CONTACT_NAME_LENGTH,
} from "@/domain/tables/field-limits";
import type { AddressBookEntry } from "@/platform/address-book/types";

/** The elements of a react-hook-form field array must be objects, not strings. */
type DetailValues = { value: string }[];

export type ContactFormValues = {
  name: string;
  organization: string;
  phones: DetailValues;
  emails: DetailValues;
  notes: string;
};

export function getFormValues(contact?: ContactDraft): ContactFormValues {
  return {
    name: contact?.name ?? "",
    organization: contact?.organization ?? "",
    phones: getDetailValues(contact?.phones),
    emails: getDetailValues(contact?.emails),
    notes: contact?.notes ?? "",
  };
}

/** Shortens `entry` to the limits that the form's fields enforce only on typed text. */
export function getEntryValues(entry: AddressBookEntry, notes: string): ContactFormValues {
  const limitDetail = (value: string): string => value.slice(0, MAX_CONTACT_DETAIL_LENGTH);
  return getFormValues({
    name: entry.name.slice(0, MAX_CONTACT_NAME_LENGTH),
    organization: limitDetail(entry.organization),
    phones: uniq(entry.phones).slice(0, MAX_CONTACT_DETAIL_COUNT).map(limitDetail),
    emails: uniq(entry.emails).slice(0, MAX_CONTACT_DETAIL_COUNT).map(limitDetail),
    notes,
  });
}

export function getContactDraft(values: ContactFormValues): ContactDraft {
  return {
    ...values,
    phones: values.phones.map(({ value }) => value),
    emails: values.emails.map(({ value }) => value),
  };
}

/** An empty list gets one blank field to type into. */
function getDetailValues(details: string[] = []): DetailValues {
  return (details.length > 0 ? details : [""]).map((value) => ({ value }));
}
