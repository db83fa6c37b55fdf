// Moves the DOM focus between task rows. It is not React state, so a key press renders nothing.

const ROW_SELECTOR = "[data-task-id]";
const ROW_BUTTON_SELECTOR = "[data-row-button]";
/** The screen, the task pane and each sheet have separate rows. */
const REGION_SELECTOR = '[role="complementary"], [role="dialog"]';

/** Where the focus resumes: the last focused task, then the tasks below it, then those above it. */
let lastPosition = { pathname: "", taskIds: [] as (string | undefined)[] };

/** Returns the row that contains the focus, after moving the focus out of a row that is leaving. */
export function resolveFocusedRow(): HTMLElement | null {
  const row = findRow(document.activeElement);
  if (row && !isDisplayed(row)) {
    return resumeRowFocus();
  }
  if (row) {
    savePosition(row);
  }
  return row;
}

export function getFocusedTaskId(): string | undefined {
  return resolveFocusedRow()?.dataset.taskId;
}

/** Returns the row that got the focus; null if none is mounted within a window's height. */
export function focusAdjacentRow(offset: 1 | -1): HTMLElement | null {
  const row = resolveFocusedRow();
  if (!row) {
    return resumeRowFocus();
  }
  const rows = listRows(row);
  const adjacentRow = rows[rows.indexOf(row) + offset];
  // A virtualized list keeps its first rows mounted, however far it has scrolled.
  const isNear = adjacentRow && Math.abs(getTop(adjacentRow) - getTop(row)) < window.innerHeight;
  return isNear ? focusRow(adjacentRow) : null;
}

/** Call it before `row` unmounts, so that the keyboard focus moves to an adjacent row. */
export function preserveRowFocus(row: HTMLElement): void {
  if (!row.contains(document.activeElement) || !row.querySelector(":focus-visible")) {
    return;
  }
  if (isDisplayed(row)) {
    savePosition(row);
  }
  queueMicrotask(() => {
    if (document.activeElement === document.body && lastPosition.pathname === location.pathname) {
      resumeRowFocus();
    }
  });
}

/** `rangeStartId` is set for a Shift-click while another row has the focus. */
type SelectionClickListener = (taskId: string, rangeStartId: string | undefined) => void;

/** Calls `listener` instead of the row's own handler for a click with Shift, Ctrl or Cmd. */
export function subscribeToSelectionClick(listener: SelectionClickListener): () => void {
  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };

  function handleMouseEvent(event: MouseEvent): void {
    const row = findRow(event.target);
    const hasModifier = event.shiftKey || event.ctrlKey || event.metaKey;
    if (!hasModifier || !row?.dataset.taskId || row.closest(REGION_SELECTOR)) {
      return;
    }
    // On `mousedown`, this keeps the focus on the start of the range and selects no text.
    event.preventDefault();
    event.stopPropagation();
    if (event.type === "click") {
      listener(row.dataset.taskId, event.shiftKey ? getFocusedTaskId() : undefined);
      focusRow(row);
    }
  }

  window.addEventListener("mousedown", handleMouseEvent, options);
  window.addEventListener("click", handleMouseEvent, options);
  return () => controller.abort();
}

/** Focuses the row at `lastPosition`, or else the first row that is not scrolled out of view. */
function resumeRowFocus(): HTMLElement | null {
  const rows = listRows(document.activeElement ?? document.body);
  const taskIds = lastPosition.pathname === location.pathname ? lastPosition.taskIds : [];
  const row =
    taskIds.map((taskId) => rows.find(({ dataset }) => dataset.taskId === taskId)).find(Boolean) ??
    rows.find((candidate) => getTop(candidate) >= 0);
  return row ? focusRow(row) : null;
}

function focusRow(row: HTMLElement): HTMLElement {
  row.querySelector<HTMLElement>(ROW_BUTTON_SELECTOR)?.focus({ preventScroll: true });
  row.scrollIntoView({ block: "nearest" });
  savePosition(row);
  return row;
}

function savePosition(row: HTMLElement): void {
  const rows = listRows(row);
  const index = rows.indexOf(row);
  const orderedRows = [...rows.slice(index), ...rows.slice(0, index).reverse()];
  lastPosition = {
    pathname: location.pathname,
    taskIds: orderedRows.map(({ dataset }) => dataset.taskId),
  };
}

/** Lists the displayed rows in the region of `element`. */
function listRows(element: Element): HTMLElement[] {
  const region = element.closest(REGION_SELECTOR);
  return Array.from(document.querySelectorAll<HTMLElement>(ROW_SELECTOR)).filter(
    (row) => row.closest(REGION_SELECTOR) === region && isDisplayed(row),
  );
}

function findRow(target: EventTarget | null): HTMLElement | null {
  return target instanceof Element ? target.closest<HTMLElement>(ROW_SELECTOR) : null;
}

function isDisplayed(row: HTMLElement): boolean {
  return row.closest('[aria-hidden="true"]') === null && row.checkVisibility();
}

function getTop(row: HTMLElement): number {
  return row.getBoundingClientRect().top;
}
