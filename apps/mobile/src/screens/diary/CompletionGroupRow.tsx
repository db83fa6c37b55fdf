import { sumBy } from "es-toolkit";
import type { ReactElement } from "react";

import { ListRow } from "@/components/lists/ListRow";
import { Icon } from "@/components/primitives/Icon";
import { IconCircle } from "@/components/primitives/IconCircle";
import type { CompletionGroup } from "@/domain/diary/day-lines";
import { getEntryRange } from "@/domain/diary/entries";
import { SOURCE_ICONS } from "@/features/diary/entry-appearance";
import { TimeColumn } from "@/features/schedule/TimeColumn";
import { useFormatters, useLocaleSettings, useTranslate } from "@/i18n";
import { type CalendarDate, clampRange, getDayRange, getOverlapMinutes } from "@/lib/time";
import { sizes } from "@/theme";

type CompletionGroupRowProps = {
  group: CompletionGroup;
  date: CalendarDate;
  isExpanded: boolean;
  onPress: () => void;
};

/** One line for subtasks that were completed together. A press shows or hides their entries. */
export function CompletionGroupRow({
  group: { parent, subtaskCount, entries },
  date,
  isExpanded,
  onPress,
}: CompletionGroupRowProps): ReactElement {
  const translate = useTranslate();
  const { formatLoggedDuration } = useFormatters();
  const day = getDayRange(date, useLocaleSettings().timeZone);
  const ranges = entries.map(getEntryRange);
  const minutes = sumBy(ranges, (range) => getOverlapMinutes(range, day));
  const isEstimated = entries.some((entry) => entry.isEstimated);
  const range = {
    startMs: ranges[0]?.startMs ?? day.startMs,
    endMs: ranges.at(-1)?.endMs ?? day.startMs,
  };

  return (
    <ListRow
      title={translate("diary.completedTogether", { title: parent.title, count: subtaskCount })}
      subtitle={minutes > 0 ? formatLoggedDuration(minutes, isEstimated) : undefined}
      leading={
        <>
          <TimeColumn range={clampRange(range, day)} />
          <IconCircle icon={SOURCE_ICONS.auto_complete} size={sizes.chip} />
        </>
      }
      accessory={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={sizes.iconSmall} />}
      onPress={onPress}
    />
  );
}
