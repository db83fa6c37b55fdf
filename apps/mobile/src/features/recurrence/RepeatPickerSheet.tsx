import { type ReactElement, useState } from "react";

import { ListRow } from "@/components/lists/ListRow";
import { createSelectHandler } from "@/components/overlays/picker-sheet";
import { Sheet, type SheetVisibilityProps } from "@/components/overlays/Sheet";
import { listPresetRules } from "@/domain/recurrence/repeat-choices";
import { buildRule, getDefaultRepeatOptions } from "@/domain/recurrence/repeat-options";
import type { Task } from "@/domain/tables/rows";
import { useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";

import { CustomRepeatEditor, type RepeatSelection } from "./CustomRepeatEditor";
import { useDescribeRecurrence } from "./use-describe-recurrence";

type RepeatPickerProps = {
  rule: string | null;
  /** The date of the first occurrence. */
  startDate: CalendarDate;
  /** Given for a task, which can also repeat from its completion. */
  repeatFrom?: Task["repeatFrom"];
  onSelect: (selection: RepeatSelection) => void;
};

export function RepeatPickerSheet({
  isOpen,
  onClose,
  onSelect,
  ...pickerProps
}: SheetVisibilityProps & RepeatPickerProps): ReactElement {
  const translate = useTranslate();

  const selectAndClose = createSelectHandler({ isOpen, onClose, onSelect });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={translate("recurrence.title")}>
      <RepeatPicker {...pickerProps} onSelect={selectAndClose} />
    </Sheet>
  );
}

function RepeatPicker({ rule, startDate, repeatFrom, onSelect }: RepeatPickerProps): ReactElement {
  const translate = useTranslate();
  const describeRecurrence = useDescribeRecurrence();
  const [isCustomizing, setIsCustomizing] = useState(false);

  if (isCustomizing) {
    return (
      <CustomRepeatEditor
        initialRule={rule ?? buildRule(getDefaultRepeatOptions("weekly", startDate))}
        initialRepeatFrom={repeatFrom}
        startDate={startDate}
        onDone={onSelect}
      />
    );
  }

  const presetRules = [null, ...listPresetRules(startDate)];
  const isCustom = rule !== null && (repeatFrom === "completion" || !presetRules.includes(rule));
  return (
    <>
      {presetRules.map((presetRule) => (
        <ListRow
          key={presetRule}
          title={presetRule ? describeRecurrence(presetRule) : translate("recurrence.never")}
          isSelected={!isCustom && presetRule === rule}
          onPress={() => onSelect({ recurrenceRule: presetRule, repeatFrom: "date" })}
        />
      ))}
      <ListRow
        title={translate("recurrence.custom")}
        subtitle={isCustom ? describeRecurrence(rule, { repeatFrom }) : undefined}
        isSelected={isCustom}
        hasChevron
        hasSeparator={false}
        onPress={() => setIsCustomizing(true)}
      />
    </>
  );
}
