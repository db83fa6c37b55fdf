import { uniqBy } from "es-toolkit";
import type { ReactElement, ReactNode } from "react";

import { Chip, type ChipProps } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { useCurrentUser } from "@/data/hooks/rows";
import { dismissMatches, pickDraftFields, type QuickAddDraft } from "@/domain/quick-add/draft";
import { EMPTY_LINE } from "@/domain/quick-add/parse";
import { NO_DATE, resolveFields } from "@/domain/quick-add/resolve-fields";
import type { ParsedLine, QuickAddFields } from "@/domain/quick-add/types";
import { NO_REMINDER } from "@/domain/reminders/reminder-fields";
import { DEFAULT_PRIORITY } from "@/domain/tables/priority";
import { useTranslate } from "@/i18n";

import type { QuickAddPicker } from "./QuickAddPickers";
import { type ChipKind, useLineChips } from "./use-line-chips";

type QuickAddChipsProps = {
  draft: QuickAddDraft;
  lines: ParsedLine[];
  baseFields: QuickAddFields;
  onChangeDraft: (draft: QuickAddDraft) => void;
  onOpenPicker: (picker: QuickAddPicker) => void;
  /** Shown before the other chips. */
  children?: ReactNode;
};

type Attribute = { kind: ChipKind; picker?: QuickAddPicker; emptyFields: QuickAddFields };

/** In display order. `emptyFields` remove a value that was not typed. */
const ATTRIBUTES: Attribute[] = [
  { kind: "date", picker: "date", emptyFields: NO_DATE },
  { kind: "recurrence", emptyFields: {} },
  { kind: "someday", emptyFields: { isSomeday: false } },
  { kind: "reminder", picker: "reminder", emptyFields: NO_REMINDER },
  { kind: "estimate", picker: "estimate", emptyFields: { estimatedMinutes: null } },
  { kind: "context", picker: "context", emptyFields: { contextId: null } },
  { kind: "contact", picker: "contact", emptyFields: { contactId: null, contactRole: null } },
  { kind: "assignee", emptyFields: { assigneeId: null } },
  { kind: "priority", picker: "priority", emptyFields: { priority: DEFAULT_PRIORITY } },
];

/** Shows everything that will be saved besides the titles. */
export function QuickAddChips({
  draft,
  lines,
  baseFields,
  onChangeDraft,
  onOpenPicker,
  children,
}: QuickAddChipsProps): ReactElement {
  const translate = useTranslate();
  const user = useCurrentUser();
  const getLineChips = useLineChips(draft.itemType);

  // The lines without a match have the same values, so the empty line stands for all of them.
  const matchedLines = lines.filter(({ matches }) => matches.length > 0);
  const hasPlainLine = lines.length === 0 || matchedLines.length < lines.length;
  const describedLines = (hasPlainLine ? [EMPTY_LINE, ...matchedLines] : matchedLines).map(
    (line) => ({
      matches: line.matches,
      chips: getLineChips({ ...line, fields: resolveFields(baseFields, line.fields, user) }),
    }),
  );

  /** Returns a chip for each distinct value that the lines have for `kind`. */
  function listChips({ kind, picker, emptyFields }: Attribute): ChipProps[] {
    const values = describedLines.flatMap(({ chips, matches }) => {
      const chip = chips[kind];
      return chip ? { chip, matches: matches.filter((match) => match.kind === kind) } : [];
    });
    // A repeat or an event has a date even if none was typed or picked.
    const isImplied = kind === "date" && !baseFields.dueDate;

    return uniqBy(values, ({ chip }) => chip.label).map(({ chip }) => {
      const matches = values.flatMap((value) =>
        value.chip.label === chip.label ? value.matches : [],
      );
      const removeValue = (): void =>
        onChangeDraft(
          matches.length > 0 ? dismissMatches(draft, matches) : pickDraftFields(draft, emptyFields),
        );
      return {
        ...chip,
        onPress: picker && ((): void => onOpenPicker(picker)),
        onRemove: isImplied && matches.length === 0 ? undefined : removeValue,
      };
    });
  }

  return (
    <ChipRow isWrapping={lines.length <= 1}>
      {children}
      {ATTRIBUTES.flatMap(listChips).map((chip, index) => (
        <Chip key={index} {...chip} isSelected isMultiline={lines.length <= 1} />
      ))}
      {describedLines.every(({ chips }) => !chips.context) && (
        <Chip
          label={translate("pickers.context.title")}
          icon="add"
          isPlaceholder
          onPress={() => onOpenPicker("context")}
        />
      )}
    </ChipRow>
  );
}
