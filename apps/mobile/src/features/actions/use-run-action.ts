import { unfreezeRows } from "@/components/lists/list-freeze";
import { useToast } from "@/components/toasts/use-toast";
import { useAccount } from "@/data/account/account-context";
import { StorageWriteError } from "@/data/storage/record-store";
import type { Action, RowChange } from "@/domain/changes/changes";
import { invertChanges } from "@/domain/changes/undo";
import {
  checkOpenTaskLimit,
  isUndoBlocked,
  OpenTaskLimitError,
} from "@/domain/tasks/open-task-limit";
import { useTranslate } from "@/i18n";

import { countRejectedOpenTasks } from "./open-task-count";
import { showTaskLimitPrompt } from "./task-limit-prompt";

export type RunActionOptions = {
  /** Shows a toast with this text, and Undo unless the open-task limit would reject it. */
  undoMessage?: string | ((changes: RowChange[]) => string);
  /** Replaces the automatic inverse of the changes. */
  undoAction?: Action;
  /** Runs when Undo is pressed, with the changes that it reverts. */
  onUndo?: (changes: RowChange[]) => void;
  /** Returns what a press on the toast's text does, if anything. */
  getToastPressHandler?: (changes: RowChange[]) => (() => void) | undefined;
};

/** Resolves to the queued changes; null if nothing was saved, after displaying the error. */
type RunAction = (action: Action, options?: RunActionOptions) => Promise<RowChange[] | null>;

/** Returns the one function through which screens change data. */
export function useRunAction(): RunAction {
  const { commitAction, store, session } = useAccount();
  const { showToast } = useToast();
  const translate = useTranslate();

  function reportFailure(error: unknown): null {
    if (error instanceof OpenTaskLimitError) {
      showTaskLimitPrompt(error);
    } else if (error instanceof StorageWriteError) {
      showToast({ message: translate("errors.storage") });
    } else {
      showToast({ message: translate("errors.unknown") });
      throw error;
    }
    return null;
  }

  function countRejectedTasks(): number {
    return countRejectedOpenTasks(store.state.getState(), session.userId);
  }

  function commitWithinLimit(action: Action): Promise<RowChange[] | null> {
    return commitAction((context) => {
      const changes = action(context);
      checkOpenTaskLimit(context, changes, countRejectedTasks());
      return changes;
    }).catch(reportFailure);
  }

  return async (action, { undoMessage, undoAction, onUndo, getToastPressHandler } = {}) => {
    let inverseChanges: RowChange[] = [];
    let canUndo = false;
    const changes = await commitWithinLimit((context) => {
      const actionChanges = action(context);
      inverseChanges = invertChanges(context.tables, actionChanges);
      canUndo = !!undoMessage && !isUndoBlocked(context, actionChanges, countRejectedTasks());
      return actionChanges;
    });

    if (changes?.length && undoMessage) {
      const undoChanges = (): void => {
        unfreezeRows();
        onUndo?.(changes);
        void commitWithinLimit(undoAction ?? (() => inverseChanges));
      };
      showToast({
        message: typeof undoMessage === "string" ? undoMessage : undoMessage(changes),
        onPress: getToastPressHandler?.(changes),
        actions: canUndo
          ? [{ label: translate("common.undo"), onPress: undoChanges, isUndo: true }]
          : [],
      });
    }
    return changes;
  };
}
