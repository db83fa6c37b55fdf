import { pick } from "es-toolkit";
import { useEffect, useRef, useState } from "react";

import { useToast } from "@/components/toasts/use-toast";
import { useToday } from "@/data/hooks/clock";
import { useCurrentUser, useTableSelector } from "@/data/hooks/rows";
import type { RowChange } from "@/domain/changes/changes";
import {
  applyDecision,
  listReviewTasks,
  type ReviewDecision,
  type ReviewList,
} from "@/domain/review/weekly-review";
import type { Task } from "@/domain/tables/rows";
import {
  addUndoStep,
  removeUndoSteps,
  runUndoStep,
  type UndoStep,
} from "@/features/actions/undo-history";
import { useRunAction } from "@/features/actions/use-run-action";
import { useTranslate } from "@/i18n";
import { playHaptic } from "@/platform/haptics";

type WeeklyReview = {
  /** The tasks that still need a decision. */
  tasksByList: Record<ReviewList, readonly Task[]>;
  decideTasks: (list: ReviewList, taskIds: string[], decision: ReviewDecision) => void;
};

/** Tasks that stay in `list` but need no further decision during this review. */
type KeptGroup = { list: ReviewList; taskIds: string[] };

function countChangedRows(changes: RowChange[]): number {
  return new Set(changes.map((change) => change.rowId)).size;
}

export function useWeeklyReview(): WeeklyReview {
  const translate = useTranslate();
  const runAction = useRunAction();
  const { showToast } = useToast();
  const user = useCurrentUser();
  const today = useToday();
  const tables = useTableSelector((allTables) =>
    pick(allTables, ["tasks", "events", "contexts", "contacts"]),
  );
  const [keptGroups, setKeptGroups] = useState<KeptGroup[]>([]);
  // Keep changes only `keptGroups`, so it cannot be undone after the review has closed.
  const keepStepsRef = useRef<UndoStep[]>([]);
  useEffect(() => () => removeUndoSteps(keepStepsRef.current), []);

  function listUndecidedTasks(list: ReviewList): Task[] {
    const keptIds = new Set(
      keptGroups.flatMap((group) => (group.list === list ? group.taskIds : [])),
    );
    return listReviewTasks(tables, user, today, list).filter((task) => !keptIds.has(task.id));
  }

  function addKeptGroup(group: KeptGroup): void {
    setKeptGroups((groups) => [...groups, group]);
  }

  function keepTasks(group: KeptGroup): void {
    const step: UndoStep = {
      message: translate("review.results.keep", { count: group.taskIds.length }),
      undo: async () => {
        setKeptGroups((groups) => groups.filter((other) => other !== group));
        return true;
      },
    };
    addKeptGroup(group);
    addUndoStep(step);
    keepStepsRef.current = [...keepStepsRef.current, step];
    showToast({
      message: step.message,
      actions: [{ label: translate("common.undo"), onPress: () => runUndoStep(step) }],
    });
  }

  function decideTasks(list: ReviewList, taskIds: string[], decision: ReviewDecision): void {
    playHaptic("selection");
    if (decision === "keep") {
      keepTasks({ list, taskIds });
      return;
    }
    // The Someday step would otherwise list the tasks that were just moved there.
    if (decision === "someday") {
      addKeptGroup({ list: "someday", taskIds });
    }
    void runAction((context) => applyDecision(context, list, taskIds, decision), {
      undoMessage: (changes) =>
        translate(`review.results.${decision}`, { count: countChangedRows(changes) }),
    });
  }

  return {
    tasksByList: {
      inbox: listUndecidedTasks("inbox"),
      overdue: listUndecidedTasks("overdue"),
      projects: listUndecidedTasks("projects"),
      waiting: listUndecidedTasks("waiting"),
      someday: listUndecidedTasks("someday"),
    },
    decideTasks,
  };
}
