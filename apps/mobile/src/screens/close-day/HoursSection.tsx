import { isEqual } from "es-toolkit";
import type { ReactElement } from "react";

import { AnimatedRows } from "@/components/lists/AnimatedRows";
import { useHeldValue } from "@/components/lists/row-hold";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { getDiaryDay } from "@/domain/diary/day";
import { isTimeToConfirm } from "@/domain/planning/close-day";
import { listUnloggedItems } from "@/domain/schedule/planned-time";
import { EstimateList } from "@/features/diary/EstimateList";
import { useConfirmAllAction } from "@/features/diary/use-confirm-all-action";
import { usePeriodTime } from "@/features/diary/use-period-time";
import { usePlanningInput } from "@/features/planning/use-planning-input";
import { UnloggedItemRow } from "@/features/schedule/UnloggedItemRow";
import { useLocaleSettings, useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";

/** These rows are not virtualized, so their number is limited. Logging one reveals the next. */
const MAX_VISIBLE_ITEMS = 20;

/** The day's estimated entries, and its events and completed blocks without an entry. */
export function HoursSection({ date }: { date: CalendarDate }): ReactElement | null {
  const translate = useTranslate();
  const { timeZone } = useLocaleSettings();
  const input = usePlanningInput();
  const { entries } = getDiaryDay(input.tables.diaryEntries, date, timeZone);
  const { planned } = usePeriodTime(date, 1);
  const estimates = useHeldValue(
    entries.filter((entry) => entry.isEstimated && entry.end > entry.start),
  );
  const unloggedItems = useHeldValue(
    listUnloggedItems(planned.items, entries, input.nowMs).filter((item) =>
      isTimeToConfirm(input, item),
    ),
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
      <AnimatedRows
        rows={unloggedItems.slice(0, MAX_VISIBLE_ITEMS)}
        getKey={(item) => item.key}
        renderRow={(item) => <UnloggedItemRow item={item} />}
      />
    </>
  );
}
