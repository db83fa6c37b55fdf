import { createContext, type ReactNode } from "react";

import { resolveFocusedRow } from "@/platform/browser/row-focus";

import type { TaskMenuRequest } from "./task-menu-request";

/** Renders the buttons of the row under the mouse. Provided by `WebShell`. */
export const HoverActionsContext = createContext<(request: TaskMenuRequest) => ReactNode>(
  () => null,
);

/** What the task shortcuts act on while a row's element has the focus. */
export const requestsByRow = new WeakMap<HTMLElement, TaskMenuRequest | null>();

export function getFocusedRequest(): TaskMenuRequest | null {
  const row = resolveFocusedRow();
  return (row && requestsByRow.get(row)) ?? null;
}
