import type { ReactElement } from "react";

import { IconCircle } from "@/components/ui/IconCircle";
import { useDialog } from "@/components/ui/use-dialog";
import { useRejection } from "@/data/store/hooks";
import { useSyncControls } from "@/data/sync/hooks";
import { useDescribeRejection } from "@/features/errors/use-describe-rejection";
import { useTranslate } from "@/i18n";
import { sizes } from "@/theme";

import { NoticeCard } from "./NoticeCard";

type RejectionNoticeProps = { table: "tasks" | "comments"; rowId: string };

/** Shows why the server refused a change to a row, if it did. */
export function RejectionNotice({ table, rowId }: RejectionNoticeProps): ReactElement | null {
  const translate = useTranslate();
  const dialog = useDialog();
  const describeRejection = useDescribeRejection();
  const { retryChange, discardChange } = useSyncControls();
  const change = useRejection(table, rowId);
  if (!change) return null;

  async function confirmDiscard(changeId: string): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: translate("common.discardTitle"),
      message: translate("common.discardMessage"),
      confirmLabel: translate("common.discard"),
      isDestructive: true,
    });
    if (isConfirmed) await discardChange(changeId);
  }

  return (
    <NoticeCard
      leading={<IconCircle icon="alert" color="error" size={sizes.chip} />}
      title={describeRejection(change.rejection)}
      message={translate("taskDetail.onlyOnDevice")}
      actions={{
        primary: { label: translate("common.retry"), onPress: () => retryChange(change.id) },
        secondary: { label: translate("common.discard"), onPress: () => confirmDiscard(change.id) },
      }}
    />
  );
}
