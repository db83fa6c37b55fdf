import type { ReactElement } from "react";

import { Chip, type ChipProps } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { createNamedRow } from "@/domain/quick-add/create-items";
import { acceptSuggestion, type QuickAddDraft } from "@/domain/quick-add/draft";
import { listNameSuggestions, type NameSuggestion } from "@/domain/quick-add/name-suggestions";
import type { ParsedLine } from "@/domain/quick-add/types";
import { useRunAction } from "@/features/actions/use-run-action";
import { useTeammates } from "@/features/team/use-teammates";
import { type Translate, useFormatters, useTranslate } from "@/i18n";

import { useParseOptions } from "./use-parse-options";

type QuickAddSuggestionsProps = {
  draft: QuickAddDraft;
  /** The line that can become an event. */
  line?: ParsedLine;
  onChangeDraft: (draft: QuickAddDraft) => void;
};

function getSuggestionChip(suggestion: NameSuggestion, translate: Translate): ChipProps {
  const { name } = suggestion;
  switch (suggestion.action) {
    case "assign":
      return { label: translate("quickAdd.assignTo", { name }), icon: "people-outline" };
    case "create":
      return { label: translate(`quickAdd.create.${suggestion.kind}`, { name }), icon: "add" };
    case "complete":
      return {
        label: suggestion.parentName ? `${suggestion.parentName} › ${name}` : name,
        icon: suggestion.kind === "context" ? "folder-outline" : "person-outline",
      };
  }
}

/** Offers names for a typed `#` or `@`, and an event for a range of days. */
export function QuickAddSuggestions({
  draft,
  line,
  onChangeDraft,
}: QuickAddSuggestionsProps): ReactElement | null {
  const translate = useTranslate();
  const { formatDateRange } = useFormatters();
  const runAction = useRunAction();
  const parseOptions = useParseOptions();
  const teammates = useTeammates();
  const isTask = draft.itemType === "task";

  const suggestions = listNameSuggestions(draft.text, {
    ...parseOptions,
    teammates: isTask ? teammates : [],
  });
  const firstDate = line?.fields.dueDate;
  const lastDate = line?.eventFields.lastDate;
  const days = isTask && firstDate && lastDate ? formatDateRange(firstDate, lastDate) : undefined;
  if (suggestions.length === 0 && !days) {
    return null;
  }

  function selectSuggestion(suggestion: NameSuggestion): void {
    onChangeDraft(acceptSuggestion(draft, suggestion, parseOptions.locale));
    if (suggestion.action === "create") {
      void runAction((context) => createNamedRow(context, suggestion));
    }
  }

  return (
    <ChipRow>
      {days && (
        <Chip
          label={translate("quickAdd.offerEvent", { days })}
          icon="calendar-outline"
          isMultiline
          onPress={() => onChangeDraft({ ...draft, itemType: "event" })}
        />
      )}
      {suggestions.map((suggestion, index) => (
        <Chip
          key={index}
          {...getSuggestionChip(suggestion, translate)}
          onPress={() => selectSuggestion(suggestion)}
        />
      ))}
    </ChipRow>
  );
}
