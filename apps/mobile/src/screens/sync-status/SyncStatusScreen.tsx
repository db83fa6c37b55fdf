import type { ReactElement } from "react";
import { FlatList } from "react-native";

import { StackScreen } from "@/components/layout/StackScreen";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { usePullToRefresh, useRejectedChanges } from "@/data/hooks/sync";
import { usePendingUploads } from "@/data/hooks/uploads";
import { useRetryChanges } from "@/features/errors/use-retry-changes";
import { UploadList } from "@/features/files/UploadList";
import { useTranslate } from "@/i18n";

import { NotesConflictList } from "./NotesConflictList";
import { RejectedChangeItem } from "./RejectedChangeItem";
import { SyncHeadline } from "./SyncHeadline";
import { SyncSummary } from "./SyncSummary";

export function SyncStatusScreen(): ReactElement {
  const translate = useTranslate();
  const rejectedChanges = useRejectedChanges();
  const uploads = usePendingUploads();
  const pullToRefresh = usePullToRefresh();
  const retryChanges = useRetryChanges();
  const retryAllAction = {
    label: translate("sync.retryAll"),
    onPress: (): Promise<void> => retryChanges(rejectedChanges.map((change) => change.id)),
  };
  return (
    <StackScreen title={translate("sync.title")}>
      <FlatList
        {...LONG_LIST_PROPS}
        {...pullToRefresh}
        data={rejectedChanges}
        renderItem={({ item }) => <RejectedChangeItem change={item} />}
        ListHeaderComponent={
          <>
            <SyncHeadline />
            <NotesConflictList />
            {uploads.length > 0 && <SectionHeader title={translate("uploads.title")} />}
            <UploadList uploads={uploads} />
            {rejectedChanges.length > 0 && (
              <SectionHeader
                title={translate("sync.rejectedSection")}
                action={rejectedChanges.length > 1 ? retryAllAction : undefined}
              />
            )}
          </>
        }
        ListFooterComponent={SyncSummary}
      />
    </StackScreen>
  );
}
