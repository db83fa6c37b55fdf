import { Linking } from "react-native";

import { useToast } from "@/components/ui/use-toast";
import { type ContactDetailKind, getContactUrl } from "@/domain/contacts/contact-links";
import { useTranslate } from "@/i18n";

/** Returns a function that dials a phone number or composes an e-mail. */
export function useOpenContactDetail(): (kind: ContactDetailKind, value: string) => Promise<void> {
  const translate = useTranslate();
  const { showToast } = useToast();

  return async function openContactDetail(kind, value) {
    try {
      await Linking.openURL(getContactUrl(kind, value));
    } catch {
      showToast({ message: translate("contacts.cannotOpen", { value }) });
    }
  };
}
