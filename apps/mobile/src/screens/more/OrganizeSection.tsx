import type { ReactElement } from "react";

import { SectionHeader } from "@/components/ui/SectionHeader";
import { useTable } from "@/data/store/hooks";
import { listActiveRows } from "@/domain/rows";
import { useTranslate } from "@/i18n";

import { LinkRow } from "./LinkRow";

export function OrganizeSection(): ReactElement {
  const translate = useTranslate();
  const contexts = useTable("contexts");
  const contacts = useTable("contacts");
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
    </>
  );
}
