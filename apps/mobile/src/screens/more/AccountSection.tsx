import type { ReactElement } from "react";

import { LinkRow } from "@/components/lists/LinkRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { CountBadge } from "@/components/primitives/CountBadge";
import { useRejectedChanges } from "@/data/hooks/sync";
import { useUploadCounts } from "@/data/hooks/uploads";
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
      <LinkRow href="/tips" icon="bulb-outline" title={translate("tips.title")} />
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
