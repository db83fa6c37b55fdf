import { isEqual } from "es-toolkit";
import type { ReactElement } from "react";

import { useFrozenValue } from "@/components/lists/list-freeze";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { getDiaryDay } from "@/domain/diary/day";
import { partitionUnloggedItems } from "@/domain/planning/unlogged-items";
import { EstimateList } from "@/features/diary/EstimateList";
import { useConfirmAllAction } from "@/features/diary/use-confirm-all-action";
import { usePeriodTime } from "@/features/diary/use-period-time";
import { usePlanningInput } from "@/features/planning/use-planning-input";
import { UnloggedItemRows } from "@/features/schedule/UnloggedItemRows";
import { useLocaleSettings, useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";

/** The day's estimated entries, and its events and completed blocks without an entry. */
export function HoursSection({ date }: { date: CalendarDate }): ReactElement | null {
  const translate = useTranslate();
  const { timeZone } = useLocaleSettings();
  const input = usePlanningInput();
  const { entries } = getDiaryDay(input.tables.diaryEntries, date, timeZone);
  const { planned } = usePeriodTime(date, 1);
  const estimates = useFrozenValue(
    entries.filter((entry) => entry.isEstimated && entry.end > entry.start),
  );
  const unloggedItems = useFrozenValue(
    partitionUnloggedItems(input, planned.items, entries).spentItems,
    isEqual,
  );
  const confirmAllAction = useConfirmAllAction(estimates);
  if (estimates.length + unloggedItems.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader
        title={translate("estimates.title")}
        action={estimates.length > 0 ? confirmAllAction : undefined}
      />
      {estimates.length > 0 && <EstimateList entries={estimates} />}
      <UnloggedItemRows items={unloggedItems} />
    </>
  );
}
