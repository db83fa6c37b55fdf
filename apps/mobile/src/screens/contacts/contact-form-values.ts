import type { ContactDraft } from "@/domain/contacts/actions";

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
