import type { ReactElement } from "react";

import { DatePickerSheet } from "@/components/dates/DatePickerSheet";
import { useToday } from "@/data/hooks/clock";
import { useCurrentUser } from "@/data/hooks/rows";
import { moveBlockToDate, NO_DATE } from "@/domain/quick-add/resolve-fields";
import type { ItemType, MatchKind, QuickAddFields } from "@/domain/quick-add/types";
import { DEFAULT_PRIORITY } from "@/domain/tables/priority";
import { ContactPickerSheet } from "@/features/pickers/ContactPickerSheet";
import { ContextPickerSheet } from "@/features/pickers/ContextPickerSheet";
import { EstimatePickerSheet } from "@/features/pickers/EstimatePickerSheet";
import { PriorityPickerSheet } from "@/features/pickers/PriorityPickerSheet";
import { ReminderPickerSheet } from "@/features/pickers/ReminderPickerSheet";
import { TaskPickerSheet } from "@/features/pickers/TaskPickerSheet";
import { useTranslate } from "@/i18n";

export type QuickAddPicker = "parent" | "reminder" | Exclude<MatchKind, "recurrence" | "someday">;

type QuickAddPickersProps = {
  activePicker: QuickAddPicker | null;
  itemType: ItemType;
  fields: QuickAddFields;
  onClose: () => void;
  /** `replacedKinds` are the kinds of typed match that `fields` replace. */
  onPick: (fields: QuickAddFields, replacedKinds?: MatchKind[]) => void;
};

export function QuickAddPickers({
  activePicker,
  itemType,
  fields,
  onClose,
  onPick,
}: QuickAddPickersProps): ReactElement {
  const translate = useTranslate();
  const today = useToday();
  const { timeZone } = useCurrentUser();
  const isTask = itemType === "task";
  const { reminderAt = null, reminderMinutesBefore = null } = fields;

  return (
    <>
      <TaskPickerSheet
        isOpen={activePicker === "parent"}
        onClose={onClose}
        isParentPicker
        title={translate("pickers.parent.title")}
        selectedId={fields.parentId ?? null}
        onSelect={(parentId) => onPick({ parentId })}
      />
      <DatePickerSheet
        isOpen={activePicker === "date"}
        onClose={onClose}
        title={translate(isTask ? "pickers.dueDate.title" : "quickAdd.event.date")}
        selectedDate={fields.dueDate ?? null}
        today={today}
        onSelect={(dueDate) =>
          onPick({ dueDate, ...moveBlockToDate(fields, dueDate, timeZone) }, ["date", "someday"])
        }
        onClear={() => onPick(NO_DATE, ["date"])}
      />
      <ReminderPickerSheet
        isOpen={activePicker === "reminder"}
        onClose={onClose}
        reminder={{ reminderAt, reminderMinutesBefore }}
        hasStart
        defaultDate={fields.dueDate}
        onSelect={(reminder) => onPick(reminder)}
      />
      <EstimatePickerSheet
        isOpen={activePicker === "estimate"}
        onClose={onClose}
        estimatedMinutes={fields.estimatedMinutes ?? null}
        onSelect={(estimatedMinutes) => onPick({ estimatedMinutes }, ["estimate"])}
      />
      <PriorityPickerSheet
        isOpen={activePicker === "priority"}
        onClose={onClose}
        priority={fields.priority ?? DEFAULT_PRIORITY}
        onSelect={(priority) => onPick({ priority }, ["priority"])}
      />
      <ContextPickerSheet
        isOpen={activePicker === "context"}
        onClose={onClose}
        selectedId={fields.contextId ?? null}
        onSelect={(contextId) => onPick({ contextId }, ["context"])}
      />
      <ContactPickerSheet
        isOpen={activePicker === "contact"}
        onClose={onClose}
        selectedId={fields.contactId ?? null}
        role={isTask ? (fields.contactRole ?? null) : undefined}
        onSelect={(contact) => onPick(contact, ["contact"])}
      />
    </>
  );
}
