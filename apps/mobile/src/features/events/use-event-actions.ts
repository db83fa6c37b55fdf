import { useDialog } from "@/components/dialogs/use-dialog";
import type { ActionContext, RowChange } from "@/domain/changes/changes";
import {
  deleteEvent,
  editEvent,
  type EventScope,
  type EventTarget,
  moveEvent,
} from "@/domain/events/actions";
import type { EventEdit } from "@/domain/events/series-edits";
import type { CalendarEvent } from "@/domain/tables/rows";
import { useRunAction } from "@/features/actions/use-run-action";
import { useTranslate } from "@/i18n";
import type { TimeRange } from "@/lib/time";

/** Each action resolves to false if the user cancelled or nothing could be saved. */
type EventActions = {
  editEvent: (event: CalendarEvent, occurrenceStartMs: number, edit: EventEdit) => Promise<boolean>;
  moveEvent: (
    event: CalendarEvent,
    occurrenceStartMs: number,
    range: TimeRange,
  ) => Promise<boolean>;
  deleteEvent: (event: CalendarEvent, occurrenceStartMs: number) => Promise<boolean>;
};

type ScopedAction = {
  action: (context: ActionContext, target: EventTarget) => RowChange[];
  undoMessage: string;
  scopes?: EventScope[];
  isDestructive?: boolean;
};

const ALL_SCOPES: EventScope[] = ["this", "following", "all"];
const SERIES_SCOPES: EventScope[] = ["following", "all"];

/** Returns actions on one occurrence. They prompt for a scope if the event repeats. */
export function useEventActions(): EventActions {
  const translate = useTranslate();
  const dialog = useDialog();
  const runAction = useRunAction();

  function chooseScope({
    scopes = ALL_SCOPES,
    isDestructive,
  }: ScopedAction): Promise<EventScope | null> {
    return dialog.choose({
      title: translate(isDestructive ? "events.scope.deleteTitle" : "events.scope.editTitle"),
      options: scopes.map((value) => ({
        value,
        label: translate(`events.scope.${value}`),
        isDestructive,
      })),
    });
  }

  async function runScopedAction(
    event: CalendarEvent,
    occurrenceStartMs: number,
    scopedAction: ScopedAction,
  ): Promise<boolean> {
    const scope = event.recurrenceRule ? await chooseScope(scopedAction) : "all";
    if (!scope) {
      return false;
    }
    const { action, undoMessage } = scopedAction;
    const target = { event, occurrenceStartMs, scope };
    return (await runAction((context) => action(context, target), { undoMessage })) !== null;
  }

  return {
    editEvent: (event, occurrenceStartMs, edit) =>
      runScopedAction(event, occurrenceStartMs, {
        action: (context, target) => editEvent(context, target, edit),
        undoMessage: translate("events.saved"),
        scopes: edit.recurrenceRule === undefined ? ALL_SCOPES : SERIES_SCOPES,
      }),
    moveEvent: (event, occurrenceStartMs, range) =>
      runScopedAction(event, occurrenceStartMs, {
        action: (context, target) => moveEvent(context, target, range),
        undoMessage: translate("events.moved"),
      }),
    deleteEvent: (event, occurrenceStartMs) =>
      runScopedAction(event, occurrenceStartMs, {
        action: deleteEvent,
        undoMessage: translate("events.deleted"),
        isDestructive: true,
      }),
  };
}
