import { uniq } from "es-toolkit";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/buttons/Button";
import { DateTimeField } from "@/components/dates/DateTimeField";
import { ListRow } from "@/components/lists/ListRow";
import { createSelectHandler, type PickerSheetProps } from "@/components/overlays/picker-sheet";
import { Sheet } from "@/components/overlays/Sheet";
import { SheetForm } from "@/components/overlays/SheetForm";
import { useNowMs } from "@/data/hooks/clock";
import { useCurrentUser } from "@/data/hooks/rows";
import { NO_REMINDER, type ReminderFields } from "@/domain/reminders/reminder-fields";
import { getSuggestedTimeMs } from "@/domain/schedule/suggested-time";
import { useTranslate } from "@/i18n";
import {
  addDays,
  type CalendarDate,
  formatInstant,
  getDateInZone,
  MINUTES_PER_DAY,
} from "@/lib/time";

import { useDescribeReminder } from "./use-describe-reminder";

type ReminderPickerSheetProps = PickerSheetProps<ReminderFields> & {
  reminder: ReminderFields;
  /** Whether the item has a start time for a reminder to precede. */
  hasStart: boolean;
  /** The day that is proposed for a reminder at a set time. */
  defaultDate?: CalendarDate | null;
};

export const REMINDER_OFFSETS_MINUTES = [0, 10, 30, 60, MINUTES_PER_DAY];

export function ReminderPickerSheet(props: ReminderPickerSheetProps): ReactElement {
  const translate = useTranslate();
  return (
    <Sheet
      isOpen={props.isOpen}
      onClose={props.onClose}
      title={translate("pickers.reminder.title")}
    >
      <ReminderOptions {...props} />
    </Sheet>
  );
}

function ReminderOptions(props: ReminderPickerSheetProps): ReactElement {
  const { reminder, hasStart, defaultDate } = props;
  const translate = useTranslate();
  const describeReminder = useDescribeReminder();
  const user = useCurrentUser();
  const nowMs = useNowMs();
  const selectAndClose = createSelectHandler(props);
  const [customTimeMs, setCustomTimeMs] = useState<number | null>(null);

  if (customTimeMs !== null) {
    const isPast = customTimeMs <= nowMs;
    return (
      <SheetForm>
        <DateTimeField
          label={translate("pickers.reminder.time")}
          valueMs={customTimeMs}
          onChange={setCustomTimeMs}
          error={isPast ? translate("pickers.reminder.inPast") : undefined}
        />
        <Button
          label={translate("pickers.reminder.save")}
          disabled={isPast}
          onPress={() => selectAndClose(createTimedReminder(customTimeMs))}
        />
      </SheetForm>
    );
  }

  const tomorrow = addDays(getDateInZone(nowMs, user.timeZone), 1);
  const suggestedTimesMs = [null, tomorrow, defaultDate].map((date) =>
    getSuggestedTimeMs(user, nowMs, date),
  );
  const presets = hasStart
    ? REMINDER_OFFSETS_MINUTES.map((minutes) => ({
        ...NO_REMINDER,
        reminderMinutesBefore: minutes,
      }))
    : uniq(suggestedTimesMs).map(createTimedReminder);
  const initialTimeMs = reminder.reminderAt
    ? Date.parse(reminder.reminderAt)
    : getSuggestedTimeMs(user, nowMs, defaultDate);

  return (
    <>
      {[NO_REMINDER, ...presets].map((preset) => {
        const description = describeReminder(preset);
        return (
          <ListRow
            key={description}
            title={description ?? translate("pickers.reminder.none")}
            isSelected={description === describeReminder(reminder)}
            onPress={() => selectAndClose(preset)}
          />
        );
      })}
      <ListRow
        title={translate("pickers.reminder.atTime")}
        value={describeReminder({ ...reminder, reminderMinutesBefore: null }) ?? undefined}
        hasChevron
        hasSeparator={false}
        onPress={() => setCustomTimeMs(initialTimeMs)}
      />
    </>
  );
}

function createTimedReminder(timeMs: number): ReminderFields {
  return { ...NO_REMINDER, reminderAt: formatInstant(timeMs) };
}
