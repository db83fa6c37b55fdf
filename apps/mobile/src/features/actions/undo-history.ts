// The actions that can still be undone, oldest first. A toast's Undo runs its own step, and Ctrl+Z
// the last one.
import { without } from "es-toolkit";

import { unfreezeRows } from "@/components/lists/list-freeze";

export type UndoStep = {
  /** The text of the action's toast. */
  message: string;
  /** Resolves to false if nothing was undone, after displaying the reason. */
  undo: () => Promise<boolean>;
};

const MAX_STEP_COUNT = 50;

let steps: UndoStep[] = [];

export function addUndoStep(step: UndoStep): void {
  steps = [...steps, step].slice(-MAX_STEP_COUNT);
}

export function getLastUndoStep(): UndoStep | undefined {
  return steps.at(-1);
}

/** Removes `step` from the history and resolves to whether it was undone. A step runs only once. */
export async function runUndoStep(step: UndoStep): Promise<boolean> {
  if (!steps.includes(step)) {
    return false;
  }
  removeUndoSteps([step]);
  unfreezeRows();
  return step.undo();
}

export function removeUndoSteps(removedSteps: readonly UndoStep[]): void {
  steps = without(steps, ...removedSteps);
}

export function clearUndoHistory(): void {
  steps = [];
}
