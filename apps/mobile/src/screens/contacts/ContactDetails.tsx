import type { ReactElement } from "react";

import { LinkRow } from "@/components/lists/LinkRow";
import { ListRow } from "@/components/lists/ListRow";
import type { Contact } from "@/domain/tables/rows";
import { useContactLoggedTime } from "@/features/diary/use-contact-logged-time";
import { NotesConflicts } from "@/features/sync/NotesConflicts";
import { useFormatters, useTranslate } from "@/i18n";

import { DETAIL_ICONS, DETAIL_KINDS } from "./detail-kinds";
import { useOpenContactDetail } from "./use-open-contact-detail";

export function ContactDetails({ contact }: { contact: Contact }): ReactElement {
  const translate = useTranslate();
  const openContactDetail = useOpenContactDetail();
  const { formatLoggedDuration } = useFormatters();
  const logged = useContactLoggedTime(contact.id);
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
      <NotesConflicts table="contacts" row={contact} />
      <LinkRow
        href={{ pathname: "/reports", params: { contactId: contact.id } }}
        icon="time-outline"
        title={
          logged
            ? translate("contacts.loggedThisMonth", {
                duration: formatLoggedDuration(logged.minutes, logged.estimatedMinutes > 0),
              })
            : translate("rates.hours")
        }
      />
    </>
  );
}
