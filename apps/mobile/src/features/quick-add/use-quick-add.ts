import { useRef } from "react";
import { useController, useForm, useWatch } from "react-hook-form";

import { useTableSelector } from "@/data/hooks/rows";
import { useDevicePreference } from "@/data/hooks/use-device-preference";
import { createParsedEvents, createParsedTasks } from "@/domain/quick-add/create-items";
import {
  type DraftError,
  EMPTY_DRAFT,
  findDraftError,
  getBaseFields,
  getNextDraft,
  type QuickAddDraft,
} from "@/domain/quick-add/draft";
import { parseQuickAdd } from "@/domain/quick-add/parse";
import type { ParsedLine, QuickAddFields } from "@/domain/quick-add/types";
import { useRunAction } from "@/features/actions/use-run-action";

import type { QuickAddPrefill } from "./prefill";
import { useParseOptions } from "./use-parse-options";

type QuickAdd = {
  draft: QuickAddDraft;
  setDraft: (draft: QuickAddDraft) => void;
  lines: ParsedLine[];
  baseFields: QuickAddFields;
  error: DraftError | undefined;
  isValid: boolean;
  /** Resolves to whether the lines were saved. If not, the draft is unchanged. */
  submitDraft: () => Promise<boolean>;
};

/** A draft that release 1.0.0 stored lacks `itemType` and `preferredRowIds`. */
type StoredDraft = { draft: Partial<QuickAddDraft>; serializedDefaults: string };

/** Restores the text on any screen, and `pickedFields` only if `serializedDefaults` is unchanged. */
function restoreDraft(storedDraft: StoredDraft | null, serializedDefaults: string): QuickAddDraft {
  const draft = { ...EMPTY_DRAFT, ...storedDraft?.draft };
  if (draft.text.trim() === "") {
    return EMPTY_DRAFT;
  }
  return storedDraft?.serializedDefaults === serializedDefaults
    ? draft
    : { ...draft, pickedFields: {} };
}

/** The quick add form. Its draft is persisted on the device until its lines are saved. */
export function useQuickAdd(defaults: QuickAddFields, prefill?: QuickAddPrefill): QuickAdd {
  const runAction = useRunAction();
  const parseOptions = useParseOptions();
  const serializedDefaults = JSON.stringify(defaults);
  const [storedDraft, storeDraft] = useDevicePreference<StoredDraft | null>("quickAddDraft", null);
  const initialDraft = prefill
    ? { ...EMPTY_DRAFT, text: prefill.text }
    : restoreDraft(storedDraft, serializedDefaults);
  // The draft is one form field, because its text, dismissals and picked values change together.
  const { control, handleSubmit, getValues } = useForm({ defaultValues: { draft: initialDraft } });
  const draft = useWatch({ control, name: "draft" });
  const isSubmittingRef = useRef(false);

  const baseFields = useTableSelector((tables) => getBaseFields(tables.tasks, defaults, draft));
  const { text, itemType, dismissedPhrases, preferredRowIds } = draft;
  const lines = parseQuickAdd(text, {
    ...parseOptions,
    itemType,
    dismissedPhrases,
    preferredRowIds,
    defaultDate: baseFields.dueDate,
  });
  const error = findDraftError(lines, baseFields);
  const isValid = lines.length > 0 && !error;
  const { field } = useController({ control, name: "draft", rules: { validate: () => isValid } });

  function setDraft(nextDraft: QuickAddDraft): void {
    field.onChange(nextDraft);
    if (!prefill) {
      storeDraft({ draft: nextDraft, serializedDefaults });
    }
  }

  async function saveLines(): Promise<boolean> {
    if (isSubmittingRef.current) {
      return false;
    }
    isSubmittingRef.current = true;
    const changes = await runAction(
      (context) =>
        itemType === "event"
          ? createParsedEvents(context, lines, baseFields)
          : createParsedTasks(context, lines, baseFields, prefill?.notes),
      { keepsInput: true },
    );
    isSubmittingRef.current = false;
    if (!changes) {
      return false;
    }
    // Text that was appended during the save starts the next draft.
    const currentText = getValues("draft").text;
    const appendedText = currentText.startsWith(text) ? currentText.slice(text.length) : "";
    setDraft({ ...getNextDraft(draft), text: appendedText.trimStart() });
    prefill?.onAdded(changes.filter(({ kind }) => kind === "create").map(({ rowId }) => rowId));
    return true;
  }

  async function submitDraft(): Promise<boolean> {
    return (await handleSubmit(saveLines)()) ?? false;
  }

  return { draft, setDraft, lines, baseFields, error, isValid, submitDraft };
}
