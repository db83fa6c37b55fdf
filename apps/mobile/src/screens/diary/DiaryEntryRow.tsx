import { compact } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Chip } from "@/components/buttons/Chip";
import { IconButton } from "@/components/buttons/IconButton";
import { ListRow } from "@/components/lists/ListRow";
import { Badge } from "@/components/primitives/Badge";
import { IconCircle } from "@/components/primitives/IconCircle";
import { Text } from "@/components/primitives/Text";
import { useCurrentUser, useRejection, useTableSelector } from "@/data/hooks/rows";
import { getContextPath } from "@/domain/contexts/context-names";
import {
  getEntryMinutes,
  getEntryRange,
  getEntryTaskTitle,
  listNoteDetails,
} from "@/domain/diary/entries";
import { type DiaryEntry, findActiveRow } from "@/domain/tables/rows";
import {
  describeAutomaticEntry,
  findRatingAppearance,
  getEntryTitle,
  SOURCE_ICONS,
} from "@/features/diary/entry-appearance";
import { useTimerActions } from "@/features/diary/use-timer-actions";
import { WarningNote } from "@/features/diary/WarningNote";
import { RejectionReason } from "@/features/errors/RejectionReason";
import { RetryButton } from "@/features/errors/RetryButton";
import { openEstimateSheet } from "@/features/navigation/estimate-sheet";
import { openEntry } from "@/features/navigation/open-entry";
import { TimeColumn } from "@/features/schedule/TimeColumn";
import { useFormatters, useLocaleSettings, useTranslate } from "@/i18n";
import { type CalendarDate, clampRange, getDayRange, getOverlapMinutes } from "@/lib/time";
import { sizes, spacing } from "@/theme";

type DiaryEntryRowProps = { entry: DiaryEntry; date: CalendarDate; isOverlapping: boolean };

const MIN_WIDTH_FOR_SIDE_BADGE = 380;

export const DiaryEntryRow = memo(function DiaryEntryRow({
  entry,
  date,
  isOverlapping,
}: DiaryEntryRowProps): ReactElement {
  const translate = useTranslate();
  const { formatDateTimeRange, formatDuration } = useFormatters();
  const { timeZone } = useLocaleSettings();
  const { width, fontScale } = useWindowDimensions();
  const rejectedChange = useRejection("diaryEntries", entry.id);
  const taskTitle = useTableSelector((tables) => getEntryTaskTitle(entry, tables.tasks));
  const contextPath = useTableSelector(({ contexts }) => {
    const context = findActiveRow(contexts, entry.contextId);
    return context && getContextPath(contexts, context);
  });

  const title = getEntryTitle(entry, taskTitle, translate);
  const range = getEntryRange(entry);
  const day = getDayRange(date, timeZone);
  const minutesOnDay = getOverlapMinutes(range, day);
  const spansDays = minutesOnDay < getEntryMinutes(entry);
  const details = compact([
    describeAutomaticEntry(entry, translate),
    spansDays && translate("diary.minutesOnDay", { duration: formatDuration(minutesOnDay) }),
    entry.note && taskTitle,
    contextPath,
  ]);
  const captions = compact([
    details.join(" · "),
    listNoteDetails(entry.note).join(" · "),
    spansDays && formatDateTimeRange(range),
  ]);
  const rating = findRatingAppearance(entry.rating);
  const ratingBadge = rating && <Badge label={translate(rating.labelKey)} color={rating.color} />;
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_SIDE_BADGE || rejectedChange !== undefined;

  function renderAction(): ReactElement | null {
    if (rejectedChange) {
      return <RetryButton change={rejectedChange} />;
    }
    if (minutesOnDay === 0) {
      return null;
    }
    if (entry.isEstimated) {
      return <EstimateChip entry={entry} title={title} />;
    }
    return <ContinueButton entry={entry} title={title} />;
  }

  return (
    <ListRow
      title={title}
      leading={
        <>
          <TimeColumn range={clampRange(range, day)} />
          <IconCircle icon={SOURCE_ICONS[entry.source]} size={sizes.chip} />
        </>
      }
      subtitle={
        <>
          {captions.map((caption) => (
            <Text key={caption} variant="caption" color="textSecondary" numberOfLines={2}>
              {caption}
            </Text>
          ))}
          {isNarrow && ratingBadge && <View style={styles.badgeBelowTitle}>{ratingBadge}</View>}
          {isOverlapping && <WarningNote message={translate("diary.overlap")} />}
          {rejectedChange && <RejectionReason change={rejectedChange} />}
        </>
      }
      accessory={!isNarrow && ratingBadge}
      trailing={renderAction()}
      onPress={() => openEntry(entry.id)}
    />
  );
});

function EstimateChip({ entry, title }: { entry: DiaryEntry; title: string }): ReactElement {
  const translate = useTranslate();
  const duration = useFormatters().formatLoggedDuration(getEntryMinutes(entry), true);
  return (
    <View style={styles.estimate}>
      <Chip
        label={duration}
        aria-label={translate("estimates.checkEntry", { title, duration })}
        hasMenu
        onPress={() => openEstimateSheet([entry.id])}
      />
    </View>
  );
}

function ContinueButton({ entry, title }: { entry: DiaryEntry; title: string }): ReactElement {
  const translate = useTranslate();
  const { continueEntry } = useTimerActions();
  const { timerSourceEntryId } = useCurrentUser();
  return (
    <IconButton
      icon="play-circle-outline"
      color="primary"
      label={translate("diary.timer.continue", { title })}
      disabled={timerSourceEntryId === entry.id}
      onPress={() => continueEntry(entry)}
    />
  );
}

const styles = StyleSheet.create({
  badgeBelowTitle: { alignSelf: "flex-start" },
  estimate: { paddingRight: spacing.sm },
});
