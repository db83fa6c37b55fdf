import { uniqBy } from "es-toolkit";
import type { ReactElement } from "react";

import { Chip } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { useNowMs } from "@/data/hooks/clock";
import { useCurrentUser, useTable } from "@/data/hooks/rows";
import { findSingleMatch, NO_DATE } from "@/domain/quick-add/draft";
import { listNameSuggestions } from "@/domain/quick-add/name-matches";
import type { ParsedTask } from "@/domain/quick-add/parse";
import { resolveFields } from "@/domain/quick-add/resolve-fields";
import type { MatchKind, QuickAddFields, QuickAddMatch } from "@/domain/quick-add/types";
import { DEFAULT_PRIORITY } from "@/domain/tables/priority";
import { useAttributeChips } from "@/features/pickers/use-attribute-chips";
import { useFormatters, useTranslate } from "@/i18n";
import { getSpanText } from "@/lib/text-span";
import { getDateInZone } from "@/lib/time";

import type { QuickAddPicker } from "./QuickAddPickers";

type QuickAddChipsProps = {
  text: string;
  tasks: ParsedTask[];
  baseFields: QuickAddFields;
  onDismissMatch: (match: QuickAddMatch) => void;
  onClearFields: (fields: QuickAddFields) => void;
  onOpenPicker: (picker: QuickAddPicker) => void;
  onCompleteText: (text: string) => void;
};

/** The attributes that a default or a picker can set, each with the values that remove it. */
const PICKED_ATTRIBUTES = [
  { kind: "date", emptyFields: NO_DATE },
  { kind: "context", emptyFields: { contextId: null } },
  { kind: "contact", emptyFields: { contactId: null, contactRole: null } },
  { kind: "priority", emptyFields: { priority: DEFAULT_PRIORITY } },
] as const;

/** Renders the draft's attributes, or the completions of a `#context` or `@contact` prefix. */
export function QuickAddChips({
  text,
  tasks,
  baseFields,
  onDismissMatch,
  onClearFields,
  onOpenPicker,
  onCompleteText,
}: QuickAddChipsProps): ReactElement {
  const translate = useTranslate();
  const { formatRelativeDate, formatRelativeDateTime } = useFormatters();
  const getAttributeChips = useAttributeChips();
  const { timeZone } = useCurrentUser();
  const nowMs = useNowMs();
  const contexts = useTable("contexts");
  const contacts = useTable("contacts");

  function getLabel(kind: MatchKind, fields: QuickAddFields): string | undefined {
    if (kind !== "date") {
      return getAttributeChips(fields)[kind]?.label;
    }
    const today = getDateInZone(nowMs, timeZone);
    if (fields.scheduledStart) {
      return formatRelativeDateTime(Date.parse(fields.scheduledStart), today);
    }
    return fields.dueDate ? formatRelativeDate(fields.dueDate, today) : undefined;
  }

  const suggestions = listNameSuggestions(text, { contexts, contacts });
  if (suggestions.length > 0) {
    return (
      <ChipRow>
        {suggestions.map(({ kind, rowId, name, completedText }) => (
          <Chip
            key={rowId}
            label={name}
            icon={kind === "context" ? "folder-outline" : "person-outline"}
            onPress={() => onCompleteText(completedText)}
          />
        ))}
      </ChipRow>
    );
  }

  const typedChips = uniqBy(
    tasks.flatMap((task) => task.matches.map((match) => ({ task, match }))),
    ({ match }) => getSpanText(text, match),
  ).map(({ task, match }) => ({
    kind: match.kind,
    label: getLabel(match.kind, resolveFields(baseFields, task.fields, { nowMs, timeZone })),
    onRemove: (): void => onDismissMatch(match),
  }));
  const pickedChips = PICKED_ATTRIBUTES.filter(({ kind }) => !findSingleMatch(tasks, kind)).map(
    ({ kind, emptyFields }) => ({
      kind,
      label: getLabel(kind, baseFields),
      onRemove: (): void => onClearFields(emptyFields),
    }),
  );
  const chips = [...typedChips, ...pickedChips];
  const hasContext = chips.some(({ kind, label }) => kind === "context" && label);

  return (
    <ChipRow isWrapping={tasks.length <= 1}>
      {chips.map(
        ({ kind, label, onRemove }, index) =>
          label && (
            <Chip
              key={index}
              label={label}
              isSelected
              onPress={kind === "recurrence" ? undefined : () => onOpenPicker(kind)}
              onRemove={onRemove}
            />
          ),
      )}
      {baseFields.isSomeday && (
        <Chip
          label={translate("tasks.metadata.someday")}
          isSelected
          onRemove={() => onClearFields({ isSomeday: false })}
        />
      )}
      {!hasContext && (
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
