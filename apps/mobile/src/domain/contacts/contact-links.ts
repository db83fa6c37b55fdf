export type ContactDetailKind = "phones" | "emails";

/** Returns the URL that dials a phone number or composes an e-mail. */
export function getContactUrl(kind: ContactDetailKind, value: string): string {
  if (kind === "emails") {
    return `mailto:${encodeURIComponent(value).replace("%40", "@")}`;
  }
  // In "+49 (0) 30 …", the bracketed trunk prefix must not be dialled.
  const number = value.startsWith("+") ? value.replace("(0)", "") : value;
  return `tel:${number.replace(/[^\d+*#,;]/g, "").replaceAll("#", "%23")}`;
}
