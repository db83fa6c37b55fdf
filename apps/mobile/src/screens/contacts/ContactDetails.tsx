import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/ListRow";
import type { Contact } from "@/domain/rows";
import { useTranslate } from "@/i18n";

import { DETAIL_ICONS, DETAIL_KINDS } from "./detail-kinds";
import { useOpenContactDetail } from "./use-open-contact-detail";

export function ContactDetails({ contact }: { contact: Contact }): ReactElement {
  const translate = useTranslate();
  const openContactDetail = useOpenContactDetail();
  const notes = contact.notes.trim();
  return (
    <>
      {DETAIL_KINDS.flatMap((kind) =>
        contact[kind].map((value, index) => (
          <ListRow
            key={`${kind}-${index}`}
            icon={DETAIL_ICONS[kind]}
            title={value}
            aria-label={`${translate(`contacts.${kind}.action`)} ${value}`}
            onPress={() => openContactDetail(kind, value)}
          />
        )),
      )}
      {notes !== "" && <ListRow icon="reader-outline" title={notes} titleLineCount={0} />}
    </>
  );
}
