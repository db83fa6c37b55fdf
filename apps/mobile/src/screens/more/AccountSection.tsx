import type { ReactElement } from "react";

import { CountBadge } from "@/components/ui/CountBadge";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useRejectedChanges } from "@/data/sync/hooks";
import { useSignOut } from "@/features/account/use-sign-out";
import { useTranslate } from "@/i18n";

import { LinkRow } from "./LinkRow";

export function AccountSection(): ReactElement {
  const translate = useTranslate();
  const signOut = useSignOut();
  const rejectedCount = useRejectedChanges().length;
  return (
    <>
      <SectionHeader title={translate("more.sections.account")} />
      <LinkRow href="/plan" icon="sparkles-outline" title={translate("more.rows.plan")} />
      <LinkRow href="/trash" icon="trash-outline" title={translate("more.rows.trash")} />
      <LinkRow
        href="/sync-status"
        icon="sync-outline"
        title={translate("sync.title")}
        accessory={<CountBadge count={rejectedCount} />}
      />
      <ListRow
        isDestructive
        hasSeparator={false}
        icon="log-out-outline"
        title={translate("auth.signOut.action")}
        onPress={signOut}
      />
    </>
  );
}
