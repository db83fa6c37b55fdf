import { useToast } from "@/components/toasts/use-toast";
import { useAccount } from "@/data/account/account-context";
import { StorageWriteError } from "@/data/storage/record-store";
import type { Action, ActionContext, RowChange } from "@/domain/changes/changes";
import { addSavedRows, hasLaterEdit, type SavedChange } from "@/domain/changes/later-edits";
import { invertChanges } from "@/domain/changes/undo";
import {
  checkOpenTaskLimit,
  getLimitCounts,
  isUndoBlocked,
  type LimitCounts,
  OpenTaskLimitError,
} from "@/domain/tasks/open-task-limit";
import { useTranslate } from "@/i18n";

import { countRejectedOpenTasks } from "./open-task-count";
import { showTaskLimitPrompt } from "./task-limit-prompt";
import { addUndoStep, runUndoStep } from "./undo-history";

export type RunActionOptions = {
  /**
   * Adds the action to the undo history and shows a toast with this text. The toast has an Undo
   * button unless the open-task limit would reject it.
   */
  undoMessage?: string | ((changes: RowChange[]) => string);
  /** Replaces the automatic inverse of the changes. */
  undoAction?: Action;
  /** Runs with the changes that an undo reverts, before its result is published. */
  onUndo?: (changes: RowChange[]) => void;
  /** Returns what a press on the toast's text does, if anything. */
  getToastPressHandler?: (changes: RowChange[]) => (() => void) | undefined;
  /** Set if the text that the user typed stays in its field when the action fails. */
  keepsInput?: boolean;
};

type UndoRequest = Pick<RunActionOptions, "onUndo"> & {
  message: string;
  savedChanges: SavedChange[];
  undoAction: Action;
};

/** Resolves to the queued changes; null if nothing was saved, after displaying the error. */
type RunAction = (action: Action, options?: RunActionOptions) => Promise<RowChange[] | null>;

/** Returns the one function through which screens change data. */
export function useRunAction(): RunAction {
  const { commitAction, store, session } = useAccount();
  const { showToast } = useToast();
  const translate = useTranslate();

  function reportFailure(error: unknown, keepsInput = false): null {
    if (error instanceof OpenTaskLimitError) {
      showTaskLimitPrompt(error, { keepsInput });
    } else if (error instanceof StorageWriteError) {
      showToast({ message: translate("errors.storage") });
    } else {
      showToast({ message: translate("errors.unknown") });
      throw error;
    }
    return null;
  }

  function countTasks(context: ActionContext, changes: RowChange[]): LimitCounts | null {
    const rejectedCount = countRejectedOpenTasks(store.state.getState(), session.userId);
    return getLimitCounts(context, changes, rejectedCount);
  }

  async function undoChanges({
    message,
    savedChanges,
    undoAction,
    onUndo,
  }: UndoRequest): Promise<boolean> {
    let isOutdated = false;
    const changes = await commitAction((context) => {
      isOutdated = hasLaterEdit(context.tables, savedChanges);
      if (isOutdated) {
        return [];
      }
      const inverseChanges = undoAction(context);
      checkOpenTaskLimit(countTasks(context, inverseChanges));
      onUndo?.(savedChanges);
      return inverseChanges;
    }).catch(reportFailure);
    if (isOutdated) {
      showToast({ message: translate("shell.undoOutdated", { action: message }) });
    }
    return changes !== null && !isOutdated;
  }

  return async (action, options = {}) => {
    const { undoMessage, undoAction, onUndo, getToastPressHandler, keepsInput } = options;
    let inverseChanges: RowChange[] = [];
    let hasUndoButton = false;
    const changes = await commitAction((context) => {
      const actionChanges = action(context);
      const counts = countTasks(context, actionChanges);
      checkOpenTaskLimit(counts);
      hasUndoButton = !isUndoBlocked(counts);
      inverseChanges = invertChanges(context.tables, actionChanges);
      return actionChanges;
    }).catch((error: unknown) => reportFailure(error, keepsInput));

    if (changes?.length && undoMessage) {
      const message = typeof undoMessage === "string" ? undoMessage : undoMessage(changes);
      const request: UndoRequest = {
        message,
        savedChanges: addSavedRows(store.state.getState().tables, changes),
        undoAction: undoAction ?? (() => inverseChanges),
        onUndo,
      };
      const step = { message, undo: (): Promise<boolean> => undoChanges(request) };
      addUndoStep(step);
      showToast({
        message,
        onPress: getToastPressHandler?.(changes),
        actions: hasUndoButton
          ? [{ label: translate("common.undo"), onPress: () => runUndoStep(step) }]
          : [],
      });
    }
    return changes;
  };
}
