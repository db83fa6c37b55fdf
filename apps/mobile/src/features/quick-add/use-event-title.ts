import { isEqual, pick } from "es-toolkit";
import { useRef, useState } from "react";
import type { UseFormReturn } from "react-hook-form";

import { useCurrentUser } from "@/data/hooks/rows";
import type { EventDraft } from "@/domain/events/draft";
import { applyLineToEventDraft } from "@/domain/quick-add/event-draft";
import { parseTitle } from "@/domain/quick-add/parse";
import type { ParsedLine } from "@/domain/quick-add/types";
import { type CalendarDate, getDateInZone } from "@/lib/time";

import { useParseOptions } from "./use-parse-options";

export type EventTitle = {
  parseEventTitle: (title: string) => ParsedLine;
  /** Sets the form's fields from the phrases of its title. */
  applyPhrases: () => void;
  /** Makes `phrase` an ordinary part of the title. */
  dismissPhrase: (phrase: string) => void;
  /** Returns `draft` without the phrases in its title, unless they are all of it. */
  removePhrases: (draft: EventDraft) => EventDraft;
};

const TYPED_FIELD_NAMES = ["range", "allDay", "repeat", "contextId", "contactId"] as const;

/** Reads quick add's phrases from the title of a new event. */
export function useEventTitle(
  form: UseFormReturn<EventDraft>,
  initialDraft: EventDraft,
): EventTitle {
  const user = useCurrentUser();
  const options = useParseOptions();
  const [dismissedPhrases, setDismissedPhrases] = useState<string[]>([]);
  /** The form's values before the first phrase was typed, and with the current phrases. */
  const draftsRef = useRef<{ untyped: EventDraft; typed: EventDraft }>(undefined);

  function parseEventTitle(title: string, defaultDate?: CalendarDate): ParsedLine {
    return parseTitle(title, { ...options, itemType: "event", dismissedPhrases, defaultDate });
  }

  function applyTitle(draft: EventDraft, title: string): EventDraft {
    const line = parseEventTitle(title, getDateInZone(draft.range.startMs, user.timeZone));
    return applyLineToEventDraft(draft, line, user);
  }

  /** Resets the fields of `values` that their title has already set, as in a restored form. */
  function resetTypedFields(values: EventDraft): EventDraft {
    const typed = applyTitle(initialDraft, values.title);
    const typedNames = TYPED_FIELD_NAMES.filter((name) => isEqual(typed[name], values[name]));
    return { ...values, ...pick(initialDraft, typedNames) };
  }

  function applyPhrases(): void {
    const values = form.getValues();
    const untyped = draftsRef.current?.untyped ?? resetTypedFields(values);
    const previous = draftsRef.current?.typed ?? values;
    const typed = applyTitle(untyped, values.title);
    // A field whose phrase is unchanged keeps what the user has picked since.
    for (const name of TYPED_FIELD_NAMES.filter((key) => !isEqual(typed[key], previous[key]))) {
      form.setValue(name, typed[name], { shouldDirty: true, shouldValidate: true });
    }
    draftsRef.current = typed.title !== values.title ? { untyped, typed } : undefined;
  }

  return {
    parseEventTitle,
    applyPhrases,
    dismissPhrase: (phrase) => setDismissedPhrases([...dismissedPhrases, phrase]),
    removePhrases: (draft) => ({
      ...draft,
      title: parseEventTitle(draft.title).title || draft.title,
    }),
  };
}
