import type { ReactElement } from "react";

import { DatePickerSheet } from "@/components/dates/DatePickerSheet";
import { useToday } from "@/data/hooks/clock";
import { useCurrentUser } from "@/data/hooks/rows";
import { NO_DATE } from "@/domain/quick-add/draft";
import { moveBlockToDate } from "@/domain/quick-add/resolve-fields";
import type { MatchKind, QuickAddFields } from "@/domain/quick-add/types";
import { DEFAULT_PRIORITY } from "@/domain/tables/priority";
import { ContactPickerSheet } from "@/features/pickers/ContactPickerSheet";
import { ContextPickerSheet } from "@/features/pickers/ContextPickerSheet";
import { PriorityPickerSheet } from "@/features/pickers/PriorityPickerSheet";
import { TaskPickerSheet } from "@/features/pickers/TaskPickerSheet";
import { useTranslate } from "@/i18n";

export type QuickAddPicker = "parent" | Exclude<MatchKind, "recurrence">;

type QuickAddPickersProps = {
  activePicker: QuickAddPicker | null;
  fields: QuickAddFields;
  onClose: () => void;
  /** `replacedKind` is the kind of typed match that sets the same fields. */
  onPick: (fields: QuickAddFields, replacedKind?: MatchKind) => void;
};

export function QuickAddPickers({
  activePicker,
  fields,
  onClose,
  onPick,
}: QuickAddPickersProps): ReactElement {
  const translate = useTranslate();
  const today = useToday();
  const { timeZone } = useCurrentUser();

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
        title={translate("pickers.dueDate.title")}
        selectedDate={fields.dueDate ?? null}
        today={today}
        onSelect={(dueDate) =>
          onPick({ dueDate, ...moveBlockToDate(fields, dueDate, timeZone) }, "date")
        }
        onClear={() => onPick(NO_DATE, "date")}
      />
      <PriorityPickerSheet
        isOpen={activePicker === "priority"}
        onClose={onClose}
        priority={fields.priority ?? DEFAULT_PRIORITY}
        onSelect={(priority) => onPick({ priority }, "priority")}
      />
      <ContextPickerSheet
        isOpen={activePicker === "context"}
        onClose={onClose}
        selectedId={fields.contextId ?? null}
        onSelect={(contextId) => onPick({ contextId }, "context")}
      />
      <ContactPickerSheet
        isOpen={activePicker === "contact"}
        onClose={onClose}
        selectedId={fields.contactId ?? null}
        role={fields.contactRole ?? null}
        onSelect={(contact) => onPick(contact, "contact")}
      />
    </>
  );
}
