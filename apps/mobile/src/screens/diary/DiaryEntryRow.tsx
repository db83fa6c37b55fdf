import { compact } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ListRow } from "@/components/lists/ListRow";
import { Badge } from "@/components/primitives/Badge";
import { IconCircle } from "@/components/primitives/IconCircle";
import { Text } from "@/components/primitives/Text";
import { useRejection, useTableSelector } from "@/data/hooks/rows";
import { getEntryMinutes, getEntryTaskTitle } from "@/domain/diary/entries";
import type { DiaryEntry } from "@/domain/tables/rows";
import {
  describeAutomaticEntry,
  findRatingAppearance,
  getEntryTitle,
  SOURCE_ICONS,
} from "@/features/diary/entry-appearance";
import { WarningNote } from "@/features/diary/WarningNote";
import { RejectionReason } from "@/features/errors/RejectionReason";
import { RetryButton } from "@/features/errors/RetryButton";
import { openEntry } from "@/features/navigation/open-entry";
import { TimeColumn } from "@/features/schedule/TimeColumn";
import { useFormatters, useLocaleSettings, useTranslate } from "@/i18n";
import { type CalendarDate, getDayRange, getOverlapMinutes, parseTimeRange } from "@/lib/time";
import { sizes } from "@/theme";

type DiaryEntryRowProps = { entry: DiaryEntry; date: CalendarDate; isOverlapping: boolean };

const MIN_WIDTH_FOR_SIDE_BADGE = 360;

export const DiaryEntryRow = memo(function DiaryEntryRow({
  entry,
  date,
  isOverlapping,
}: DiaryEntryRowProps): ReactElement {
  const translate = useTranslate();
  const { formatDuration } = useFormatters();
  const { timeZone } = useLocaleSettings();
  const { width, fontScale } = useWindowDimensions();
  const rejectedChange = useRejection("diaryEntries", entry.id);
  const taskTitle = useTableSelector((tables) => getEntryTaskTitle(entry, tables.tasks));

  const range = parseTimeRange(entry.start, entry.end);
  const rating = findRatingAppearance(entry.rating);
  const minutesOnDay = getOverlapMinutes(range, getDayRange(date, timeZone));
  const details = compact([
    describeAutomaticEntry(entry, translate),
    minutesOnDay < getEntryMinutes(entry) &&
      translate("diary.minutesOnDay", { duration: formatDuration(minutesOnDay) }),
    entry.note && taskTitle,
  ]);
  const ratingBadge = rating && <Badge label={translate(rating.labelKey)} color={rating.color} />;
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_SIDE_BADGE || rejectedChange !== undefined;

  return (
    <ListRow
      title={getEntryTitle(entry, taskTitle, translate)}
      leading={
        <>
          <TimeColumn range={range} />
          <IconCircle icon={SOURCE_ICONS[entry.source]} size={sizes.chip} />
        </>
      }
      subtitle={
        <>
          {details.length > 0 && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {details.join(" · ")}
            </Text>
          )}
          {isNarrow && ratingBadge && <View style={styles.badgeBelowTitle}>{ratingBadge}</View>}
          {isOverlapping && <WarningNote message={translate("diary.overlap")} />}
          {rejectedChange && <RejectionReason change={rejectedChange} />}
        </>
      }
      accessory={!isNarrow && ratingBadge}
      trailing={rejectedChange && <RetryButton change={rejectedChange} />}
      onPress={() => openEntry(entry.id)}
    />
  );
});

const styles = StyleSheet.create({ badgeBelowTitle: { alignSelf: "flex-start" } });
