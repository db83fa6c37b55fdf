import type { ReactElement } from "react";

import { NoticeCard } from "@/components/feedback/NoticeCard";
import { useSyncStatus } from "@/data/hooks/sync";
import { useTranslate } from "@/i18n";

/** While the device is offline, displays that the screen requires a connection. */
export function ConnectionNotice({ message }: { message: string }): ReactElement | null {
  const translate = useTranslate();
  const isOnline = useSyncStatus("isOnline");
  if (isOnline) {
    return null;
  }
  return (
    <NoticeCard
      icon="cloud-offline-outline"
      title={translate("transfer.connectionNeeded")}
      message={message}
    />
  );
}
