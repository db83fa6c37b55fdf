import { useRef, useState } from "react";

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
  /** Resolves to whether the tasks were saved. If they were not, the draft stays. */
  submitDraft: () => Promise<boolean>;
};

type StoredDraft = { draft: QuickAddDraft; serializedDefaults: string };

/** Unsent text follows the user to any screen. Picked values apply only where they were picked. */
function restoreDraft(storedDraft: StoredDraft | null, serializedDefaults: string): QuickAddDraft {
  if (!storedDraft || storedDraft.draft.text.trim() === "") {
    return EMPTY_DRAFT;
  }
  const { draft } = storedDraft;
  return storedDraft.serializedDefaults === serializedDefaults
    ? draft
    : { ...draft, pickedFields: {} };
}

/** Holds the quick add draft, which is stored on the device until its tasks are saved. */
export function useQuickAdd(defaults: QuickAddFields): QuickAdd {
  const runAction = useRunAction();
  const { locale, timeZone } = useCurrentUser();
  const nowMs = useNowMs();
  const contexts = useTable("contexts");
  const contacts = useTable("contacts");
  const serializedDefaults = JSON.stringify(defaults);
  const [storedDraft, storeDraft] = useDevicePreference<StoredDraft | null>("quickAddDraft", null);
  const [draft, setDraftState] = useState(() => restoreDraft(storedDraft, serializedDefaults));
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

  function setDraft(nextDraft: QuickAddDraft): void {
    setDraftState(nextDraft);
    storeDraft({ draft: nextDraft, serializedDefaults });
  }

  async function submitDraft(): Promise<boolean> {
    if (tasks.length === 0 || error || isSubmittingRef.current) {
      return false;
    }
    isSubmittingRef.current = true;
    const changes = await runAction((context) => createParsedTasks(context, tasks, baseFields));
    isSubmittingRef.current = false;
    // The parent stays, so that several subtasks can be added in a row.
    if (changes) {
      setDraft({ ...EMPTY_DRAFT, pickedFields: { parentId: baseFields.parentId ?? null } });
    }
    return changes !== null;
  }

  return { draft, setDraft, tasks, baseFields, error, submitDraft };
}
