import type { ReactElement } from "react";
import { FlatList } from "react-native";

import { SectionHeader } from "@/components/ui/SectionHeader";
import { StackScreen } from "@/components/ui/StackScreen";
import { usePullToRefresh, useRejectedChanges } from "@/data/sync/hooks";
import { useTranslate } from "@/i18n";

import { RejectedChangeItem } from "./RejectedChangeItem";
import { SyncSummary } from "./SyncSummary";

export function SyncStatusScreen(): ReactElement {
  const translate = useTranslate();
  const rejectedChanges = useRejectedChanges();
  const refreshProps = usePullToRefresh();
  return (
    <StackScreen title={translate("sync.title")}>
      <FlatList
        {...refreshProps}
        data={rejectedChanges}
        renderItem={({ item }) => <RejectedChangeItem change={item} />}
        ListHeaderComponent={
          <>
            <SyncSummary />
            {rejectedChanges.length > 0 && (
              <SectionHeader title={translate("sync.rejectedSection")} />
            )}
          </>
        }
      />
    </StackScreen>
  );
}
