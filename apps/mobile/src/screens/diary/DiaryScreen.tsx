import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/buttons/IconButton";
import { DatePickerSheet } from "@/components/dates/DatePickerSheet";
import { DaySelector } from "@/components/dates/DaySelector";
import { PeriodSwipe } from "@/components/drag/PeriodSwipe";
import { TabScreen } from "@/components/layout/TabScreen";
import { useSheetGroup } from "@/components/overlays/use-sheet-group";
import { useToday } from "@/data/hooks/clock";
import { useCurrentUser, useTable } from "@/data/hooks/rows";
import { getDatesWithEntries } from "@/domain/diary/day";
import { useTimerActions } from "@/features/diary/use-timer-actions";
import { openNewEntry } from "@/features/navigation/open-entry";
import { TaskPickerSheet } from "@/features/pickers/TaskPickerSheet";
import { useSelectedDate } from "@/features/schedule/use-selected-date";
import { useFormatters, useLocaleSettings, useTranslate } from "@/i18n";
import { addDays, getWeekStart } from "@/lib/time";
import { useStableValue } from "@/lib/use-stable-value";
import { useShortcut } from "@/platform/browser/use-shortcut";
import { createThemedStyles, sizes } from "@/theme";

import { DiaryDayList } from "./DiaryDayList";

export function DiaryScreen(): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  const { formatLongDate } = useFormatters();
  const { timeZone, firstDayOfWeek } = useLocaleSettings();
  const { timerTaskId } = useCurrentUser();
  const { startTimer } = useTimerActions();
  const entries = useTable("diaryEntries");
  const today = useToday();
  const [date, selectDate] = useSelectedDate(today);
  const markedDates = useStableValue(
    getDatesWithEntries(entries, getWeekStart(date, firstDayOfWeek), timeZone),
  );
  const { openSheet, getSheetProps } = useSheetGroup<"date" | "timer">();
  useShortcut("newItem", () => openNewEntry(date));

  return (
    <TabScreen
      title={translate("diary.title")}
      subtitle={formatLongDate(date, today)}
      onSubtitlePress={() => openSheet("date")}
      actions={
        <>
          <IconButton
            icon="stopwatch-outline"
            label={translate("diary.timer.start")}
            onPress={() => openSheet("timer")}
          />
          <IconButton
            icon="stats-chart-outline"
            label={translate("reports.title")}
            onPress={() => router.navigate({ pathname: "/reports", params: { date } })}
          />
          <IconButton
            icon="add"
            label={translate("diary.addEntry")}
            onPress={() => openNewEntry(date)}
          />
        </>
      }
    >
      <View style={styles.week}>
        <DaySelector
          selectedDate={date}
          today={today}
          markedDates={markedDates}
          onSelect={selectDate}
        />
      </View>
      <PeriodSwipe startDate={date} onSwipe={(dayCount) => selectDate(addDays(date, dayCount))}>
        <DiaryDayList key={date} date={date} />
      </PeriodSwipe>
      <DatePickerSheet
        {...getSheetProps("date")}
        title={translate("common.chooseDate")}
        selectedDate={date}
        today={today}
        onSelect={selectDate}
      />
      <TaskPickerSheet
        {...getSheetProps("timer")}
        title={translate("diary.timer.chooseTask")}
        noneLabel={translate("diary.noTask")}
        selectedId={timerTaskId ?? undefined}
        onSelect={startTimer}
      />
    </TabScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  week: { borderBottomWidth: sizes.hairline, borderBottomColor: colors.separator },
}));
