import { useRef } from "react";
import { useController, useForm, useWatch } from "react-hook-form";

import { useNowMs } from "@/data/hooks/clock";
import { useCurrentUser, useTable, useTableSelector } from "@/data/hooks/rows";
import { useDevicePreference } from "@/data/hooks/use-device-preference";
import {
  createParsedTasks,
  type DraftError,
  EMPTY_DRAFT,
  findDraftError,
  getBaseFields,
  type QuickAddDraft,
} from "@/domain/quick-add/draft";
import { type ParsedTask, parseQuickAdd } from "@/domain/quick-add/parse";
import type { QuickAddFields } from "@/domain/quick-add/types";
import { useRunAction } from "@/features/actions/use-run-action";

type QuickAdd = {
  draft: QuickAddDraft;
  setDraft: (draft: QuickAddDraft) => void;
  tasks: ParsedTask[];
  baseFields: QuickAddFields;
  error: DraftError | undefined;
  isValid: boolean;
  /** Resolves to whether the tasks were saved. If not, the draft is unchanged. */
  submitDraft: () => Promise<boolean>;
};

type StoredDraft = { draft: QuickAddDraft; serializedDefaults: string };

/** Restores the text on any screen, and `pickedFields` only if `serializedDefaults` is unchanged. */
function restoreDraft(storedDraft: StoredDraft | null, serializedDefaults: string): QuickAddDraft {
  if (!storedDraft || storedDraft.draft.text.trim() === "") {
    return EMPTY_DRAFT;
  }
  const { draft } = storedDraft;
  return storedDraft.serializedDefaults === serializedDefaults
    ? draft
    : { ...draft, pickedFields: {} };
}

/** The quick add form. Its draft is persisted on the device until its tasks are saved. */
export function useQuickAdd(defaults: QuickAddFields): QuickAdd {
  const runAction = useRunAction();
  const { locale, timeZone } = useCurrentUser();
  const nowMs = useNowMs();
  const contexts = useTable("contexts");
  const contacts = useTable("contacts");
  const serializedDefaults = JSON.stringify(defaults);
  const [storedDraft, storeDraft] = useDevicePreference<StoredDraft | null>("quickAddDraft", null);
  // The draft is one form field, because its text, dismissals and picked values change together.
  const { control, handleSubmit } = useForm({
    defaultValues: { draft: restoreDraft(storedDraft, serializedDefaults) },
  });
  const draft = useWatch({ control, name: "draft" });
  const isSubmittingRef = useRef(false);

  const baseFields = useTableSelector((tables) => getBaseFields(tables.tasks, defaults, draft));
  const tasks = parseQuickAdd(draft.text, {
    locale,
    timeZone,
    nowMs,
    contexts,
    contacts,
    defaultDate: baseFields.dueDate,
    dismissedPhrases: draft.dismissedPhrases,
  });
  const error = findDraftError(tasks);
  const isValid = tasks.length > 0 && !error;
  const { field } = useController({ control, name: "draft", rules: { validate: () => isValid } });

  function setDraft(nextDraft: QuickAddDraft): void {
    field.onChange(nextDraft);
    storeDraft({ draft: nextDraft, serializedDefaults });
  }

  async function saveTasks(): Promise<boolean> {
    if (isSubmittingRef.current) {
      return false;
    }
    isSubmittingRef.current = true;
    const changes = await runAction((context) => createParsedTasks(context, tasks, baseFields));
    isSubmittingRef.current = false;
    // `parentId` is preserved, so that consecutive subtasks can be added.
    if (changes) {
      setDraft({ ...EMPTY_DRAFT, pickedFields: { parentId: baseFields.parentId ?? null } });
    }
    return changes !== null;
  }

  async function submitDraft(): Promise<boolean> {
    return (await handleSubmit(saveTasks)()) ?? false;
  }

  return { draft, setDraft, tasks, baseFields, error, isValid, submitDraft };
}
