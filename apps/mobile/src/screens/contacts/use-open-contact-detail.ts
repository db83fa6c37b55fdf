import { useOpenUrl } from "@/components/links/use-open-url";
import { type ContactDetailKind, getContactUrl } from "@/domain/contacts/contact-links";
import { useTranslate } from "@/i18n";

/** Returns a function that dials a phone number or composes an e-mail. */
export function useOpenContactDetail(): (kind: ContactDetailKind, value: string) => Promise<void> {
  const translate = useTranslate();
  const openUrl = useOpenUrl();

  return (kind, value) =>
    openUrl(getContactUrl(kind, value), translate("contacts.cannotOpen", { value }));
}
