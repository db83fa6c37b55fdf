import type { ReactElement } from "react";

import { SectionHeader } from "@/components/lists/SectionHeader";
import type { UnloggedItems } from "@/domain/planning/unlogged-items";
import { MAX_UNLOGGED_ROW_COUNT, UnloggedItemRows } from "@/features/schedule/UnloggedItemRows";
import { useLogItems } from "@/features/schedule/use-log-items";
import { useTranslate } from "@/i18n";

/** Offers past blocks and events as entries. "Log all" covers only `spentItems`. */
export function UnloggedItemList({ spentItems, uncertainItems }: UnloggedItems): ReactElement {
  const translate = useTranslate();
  const logItems = useLogItems();
  const logAllAction = {
    label: translate("diary.fill.logAll"),
    onPress: (): void => logItems(spentItems.slice(0, MAX_UNLOGGED_ROW_COUNT)),
  };
  return (
    <>
      {spentItems.length > 0 && (
        <SectionHeader
          title={translate("diary.fill.title")}
          action={spentItems.length > 1 ? logAllAction : undefined}
        />
      )}
      <UnloggedItemRows items={spentItems} />
      {uncertainItems.length > 0 && (
        <SectionHeader title={translate("diary.fill.uncertainTitle")} />
      )}
      <UnloggedItemRows items={uncertainItems} />
    </>
  );
}
