import type { ReactElement } from "react";

import { LinkRow } from "@/components/lists/LinkRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { useTable } from "@/data/hooks/rows";
import { listActiveRows } from "@/domain/tables/rows";
import { useTranslate } from "@/i18n";

export function OrganizeSection(): ReactElement {
  const translate = useTranslate();
  const contexts = useTable("contexts");
  const contacts = useTable("contacts");
  const files = useTable("files");
  return (
    <>
      <SectionHeader title={translate("more.sections.organize")} />
      <LinkRow
        href="/contexts"
        icon="folder-outline"
        title={translate("more.rows.contexts")}
        count={listActiveRows(contexts).length}
      />
      <LinkRow
        href="/contacts"
        icon="person-outline"
        title={translate("more.rows.contacts")}
        count={listActiveRows(contacts).length}
      />
      <LinkRow
        href="/files"
        icon="document-outline"
        title={translate("more.rows.files")}
        count={listActiveRows(files).length}
      />
      <LinkRow href="/close-day" icon="moon-outline" title={translate("closeDay.title")} />
      <LinkRow href="/review" icon="checkmark-done-outline" title={translate("more.rows.review")} />
    </>
  );
}
