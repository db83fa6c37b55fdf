import type { ReactElement } from "react";

import { CountBadge } from "@/components/ui/CountBadge";
import { LinkRow } from "@/components/ui/LinkRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useRejectedChanges } from "@/data/sync/hooks";
import { useUploadCounts } from "@/data/uploads/hooks";
import { SignOutRow } from "@/features/account/SignOutRow";
import { useTranslate } from "@/i18n";

export function AccountSection(): ReactElement {
  const translate = useTranslate();
  const rejectedCount = useRejectedChanges().length;
  const { failedUploadCount } = useUploadCounts();
  return (
    <>
      <SectionHeader title={translate("more.sections.account")} />
      <LinkRow href="/plan" icon="sparkles-outline" title={translate("more.rows.plan")} />
      <LinkRow href="/settings" icon="settings-outline" title={translate("more.rows.settings")} />
      <LinkRow href="/trash" icon="trash-outline" title={translate("more.rows.trash")} />
      <LinkRow
        href="/sync-status"
        icon="sync-outline"
        title={translate("sync.title")}
        accessory={<CountBadge count={rejectedCount + failedUploadCount} />}
      />
      <SignOutRow />
    </>
  );
}
