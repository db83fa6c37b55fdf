export type ContactDetailKind = "phones" | "emails";

/** The label of an extension, in English, German or Spanish, or as a vCard's `;ext=`. */
const EXTENSION_LABEL =
  /[\s,;]*(?<!\p{L})(?:x|ext|extension|extensión|dw|durchwahl|app|anexo)[\s.:=]*(?=\d)/iu;

/** Returns the URL that dials a phone number or composes an e-mail. */
export function getContactUrl(kind: ContactDetailKind, value: string): string {
  if (kind === "emails") {
    return `mailto:${encodeURIComponent(value).replace("%40", "@")}`;
  }
  // In "+49 (0) 30 …", the bracketed trunk prefix must not be dialled.
  const number = value.startsWith("+") ? value.replace("(0)", "") : value;
  // A comma makes the dialler send the rest once the call is connected.
  const sequence = number.replace(EXTENSION_LABEL, ",");
  return `tel:${sequence.replace(/[^\d+*#,;]/g, "").replaceAll("#", "%23")}`;
}
