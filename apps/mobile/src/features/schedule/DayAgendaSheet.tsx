import type { ReactElement } from "react";

import { EmptyState } from "@/components/feedback/EmptyState";
import { AnimatedList } from "@/components/lists/AnimatedList";
import { Sheet, type SheetVisibilityProps } from "@/components/overlays/Sheet";
import { SheetFlatList } from "@/components/overlays/SheetFlatList";
import type { ItemFilter } from "@/domain/filters/filters";
import type { ScheduleItem } from "@/domain/schedule/items";
import { type DaySchedule, listDayItems } from "@/domain/schedule/schedule";
import { useFormatters, useTranslate } from "@/i18n";

import { AgendaItem } from "./AgendaItem";
import { useOpenItem, useOpenNewEventOnDate } from "./navigation";

type DayAgendaSheetProps = SheetVisibilityProps & { day: DaySchedule; filter?: ItemFilter };

/** Lists every item of a day in full-size rows, including those that overflow the grid. */
export function DayAgendaSheet({
  day,
  filter,
  isOpen,
  onClose,
}: DayAgendaSheetProps): ReactElement {
  const translate = useTranslate();
  const { formatLongDate } = useFormatters();
  const openItem = useOpenItem();
  const openNewEventOnDate = useOpenNewEventOnDate(filter);

  function handleOpen(item: ScheduleItem): void {
    onClose();
    openItem(item);
  }

  function handleNewEvent(): void {
    onClose();
    openNewEventOnDate(day.date);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      layout="list"
      title={formatLongDate(day.date)}
      action={{ label: translate("schedule.newEvent"), onPress: handleNewEvent }}
    >
      <AnimatedList
        ListComponent={SheetFlatList}
        data={listDayItems(day)}
        renderItem={({ item }) => <AgendaItem item={item} date={day.date} onOpen={handleOpen} />}
        ListEmptyComponent={
          <EmptyState icon="calendar-clear-outline" title={translate("calendar.emptyDay")} />
        }
      />
    </Sheet>
  );
}
