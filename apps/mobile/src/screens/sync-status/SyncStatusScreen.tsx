import { partition } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { LabeledAction } from "@/components/buttons/Button";
import { ScreenFlatList } from "@/components/layout/ScreenFlatList";
import { StackScreen } from "@/components/layout/StackScreen";
import { ListRow } from "@/components/lists/ListRow";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { Text } from "@/components/primitives/Text";
import { useMissingItems } from "@/data/hooks/recovery";
import { usePullToRefresh, useRejectedChanges } from "@/data/hooks/sync";
import { usePendingUploads } from "@/data/hooks/uploads";
import { isOffered, type RejectedChange } from "@/data/queue/pending-change";
import type { MissingItem } from "@/domain/recovery/missing-items";
import { useRetryChanges } from "@/features/errors/use-retry-changes";
import { UploadList } from "@/features/files/UploadList";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { NotesConflictList } from "./NotesConflictList";
import { OfferedChangeItem } from "./OfferedChangeItem";
import { RecoveryActions } from "./RecoveryActions";
import { RejectedChangeItem } from "./RejectedChangeItem";
import { SyncHeadline } from "./SyncHeadline";
import { SyncSummary } from "./SyncSummary";
import { TABLE_ICONS } from "./table-icons";

type Item = RejectedChange | MissingItem;
type Section = { key: string; title: string; data: Item[]; action?: LabeledAction; hint?: string };

export function SyncStatusScreen(): ReactElement {
  const translate = useTranslate();
  const sections = useSections();
  const uploads = usePendingUploads();
  const pullToRefresh = usePullToRefresh();
  return (
    <StackScreen title={translate("sync.title")}>
      <ScreenFlatList
        {...LONG_LIST_PROPS}
        {...pullToRefresh}
        data={sections.flatMap((section) => [section, ...section.data])}
        renderItem={({ item }) =>
          "data" in item ? <SectionHeading section={item} /> : <SyncStatusItem item={item} />
        }
        ListHeaderComponent={
          <>
            <SyncHeadline />
            <RecoveryActions />
            <NotesConflictList />
            {uploads.length > 0 && <SectionHeader title={translate("uploads.title")} />}
            <UploadList uploads={uploads} />
          </>
        }
        ListFooterComponent={<SyncSummary />}
      />
    </StackScreen>
  );
}

function useSections(): Section[] {
  const translate = useTranslate();
  const retryChanges = useRetryChanges();
  const [offeredChanges, rejectedChanges] = partition(useRejectedChanges(), isOffered);
  const { items, dismissItems } = useMissingItems();
  const retryAllAction: LabeledAction = {
    label: translate("sync.retryAll"),
    onPress: () => retryChanges(rejectedChanges.map(({ id }) => id)),
  };
  const sections: Section[] = [
    {
      key: "rejected",
      title: translate("sync.rejectedSection"),
      data: rejectedChanges,
      action: rejectedChanges.length > 1 ? retryAllAction : undefined,
    },
    { key: "offered", title: translate("restore.offerSection"), data: offeredChanges },
    {
      key: "missing",
      title: translate("restore.missingSection"),
      hint: translate("restore.missingHint"),
      data: items,
      action: { label: translate("restore.dismiss"), onPress: dismissItems },
    },
  ];
  return sections.filter(({ data }) => data.length > 0);
}

function SectionHeading({ section: { title, action, hint } }: { section: Section }): ReactElement {
  return (
    <>
      <SectionHeader title={title} action={action} />
      {hint !== undefined && (
        <Text variant="label" color="textSecondary" style={styles.hint}>
          {hint}
        </Text>
      )}
    </>
  );
}

function SyncStatusItem({ item }: { item: Item }): ReactElement {
  const translate = useTranslate();
  if ("rejection" in item) {
    return isOffered(item) ? (
      <OfferedChangeItem change={item} />
    ) : (
      <RejectedChangeItem change={item} />
    );
  }
  return (
    <ListRow
      icon={TABLE_ICONS[item.table]}
      title={item.name}
      subtitle={translate(`restore.kinds.${item.table}`, {
        version: item.fileVersion?.version ?? "",
      })}
    />
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
