import type { ReactElement } from "react";
import { useController, type UseFormReturn, useWatch } from "react-hook-form";

import { Chip } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { useSheetGroup } from "@/components/overlays/use-sheet-group";
import { useCurrentUser } from "@/data/hooks/rows";
import { type EventDraft, getDraftReminder, getDraftRule } from "@/domain/events/draft";
import { getFirstMatchingDate } from "@/domain/recurrence/repeat-choices";
import { ContactPickerSheet } from "@/features/pickers/ContactPickerSheet";
import { ContextPickerSheet } from "@/features/pickers/ContextPickerSheet";
import { ReminderPickerSheet } from "@/features/pickers/ReminderPickerSheet";
import { type ChipAppearance, useAttributeChips } from "@/features/pickers/use-attribute-chips";
import { useDescribeReminder } from "@/features/pickers/use-describe-reminder";
import { RepeatPickerSheet } from "@/features/recurrence/RepeatPickerSheet";
import { useTranslate } from "@/i18n";
import { moveRange, getDateInZone, moveInstantToDate } from "@/lib/time";

const ATTRIBUTES = ["context", "contact", "recurrence", "reminder"] as const;
type Attribute = (typeof ATTRIBUTES)[number];

export function EventAttributeChips({ form }: { form: UseFormReturn<EventDraft> }): ReactElement {
  const { control, getValues, setValue } = form;
  const translate = useTranslate();
  const getAttributeChips = useAttributeChips();
  const describeReminder = useDescribeReminder();
  const user = useCurrentUser();
  const { timeZone } = user;
  const { openSheet, getSheetProps } = useSheetGroup<Attribute>();
  const { value: contextId, onChange: setContextId } = useController({
    control,
    name: "contextId",
  }).field;
  const { value: contactId, onChange: setContactId } = useController({
    control,
    name: "contactId",
  }).field;
  const { value: repeat, onChange: setRepeat } = useController({
    control,
    name: "repeat",
    rules: { deps: "range" },
  }).field;
  const { value: reminder, onChange: setReminder } = useController({
    control,
    name: "reminder",
  }).field;
  const range = useWatch({ control, name: "range" });

  const date = getDateInZone(range.startMs, timeZone);
  const recurrenceRule = getDraftRule(repeat, date, timeZone);
  const reminderLabel = describeReminder(reminder);
  const chips: Record<Attribute, ChipAppearance | undefined> = {
    ...getAttributeChips({ contextId, contactId, recurrenceRule }),
    reminder: reminderLabel ? { label: reminderLabel, icon: "notifications-outline" } : undefined,
  };

  function selectReminder(selection: EventDraft["reminder"]): void {
    setReminder(getDraftReminder({ ...getValues(), reminder: selection }, user));
  }

  /** The start is always an occurrence, so it moves to the first day that `rule` selects. */
  function selectRule(rule: string | null): void {
    if (rule === recurrenceRule) {
      return;
    }
    const firstDate = rule ? getFirstMatchingDate(rule, date, timeZone) : date;
    setRepeat(rule ? { rule, date: firstDate } : null);
    setReminder(getDraftReminder(getValues(), user));
    if (firstDate === date) {
      return;
    }
    const startMs = moveInstantToDate(range.startMs, firstDate, timeZone);
    setValue("range", moveRange(range, startMs, timeZone), { shouldDirty: true });
  }

  return (
    <>
      <ChipRow isWrapping>
        {ATTRIBUTES.map((attribute) => {
          const chip = chips[attribute];
          const name = translate(`events.${attribute}`);
          const onPress = (): void => openSheet(attribute);
          return chip ? (
            <Chip
              key={attribute}
              {...chip}
              isMultiline
              aria-label={`${name}: ${chip.label}`}
              onPress={onPress}
            />
          ) : (
            <Chip key={attribute} label={name} icon="add" isPlaceholder onPress={onPress} />
          );
        })}
      </ChipRow>
      <RepeatPickerSheet
        {...getSheetProps("recurrence")}
        rule={recurrenceRule}
        startDate={date}
        onSelect={(selection) => selectRule(selection.recurrenceRule)}
      />
      <ReminderPickerSheet
        {...getSheetProps("reminder")}
        reminder={reminder}
        hasStart
        defaultDate={date}
        onSelect={selectReminder}
      />
      <ContextPickerSheet
        {...getSheetProps("context")}
        selectedId={contextId}
        onSelect={setContextId}
      />
      <ContactPickerSheet
        {...getSheetProps("contact")}
        selectedId={contactId}
        onSelect={(selection) => setContactId(selection.contactId)}
      />
    </>
  );
}
