import { useDialog } from "@/components/dialogs/use-dialog";
import { useAccount } from "@/data/account/account-context";
import { deleteEvent, editEvent, listEventScopes } from "@/domain/events/actions";
import type { EventEdit } from "@/domain/events/series-edits";
import type { EventScope } from "@/domain/events/series-scope";
import type { CalendarEvent } from "@/domain/tables/rows";
import { useRunAction } from "@/features/actions/use-run-action";
import { useTranslate } from "@/i18n";
import { serializeTimeRange, type TimeRange } from "@/lib/time";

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

/** Returns actions on one occurrence, which prompt for their scope if it belongs to a series. */
export function useEventActions(): EventActions {
  const translate = useTranslate();
  const dialog = useDialog();
  const runAction = useRunAction();
  const { store } = useAccount();

  function promptForScope(
    scopes: EventScope[],
    edit: EventEdit | null,
  ): Promise<EventScope | null> {
    if (edit?.recurrenceRule === null) {
      return dialog.choose({
        title: translate("events.stop.title"),
        message: translate("events.stop.message"),
        options: [
          { value: "following", label: translate("events.stop.following") },
          { value: "all", label: translate("events.stop.all"), isDestructive: true },
        ],
      });
    }
    return dialog.choose({
      title: translate(edit ? "events.scope.editTitle" : "events.scope.deleteTitle"),
      options: scopes.map((value) => ({
        value,
        label: translate(`events.scope.${value}`),
        isDestructive: edit === null,
      })),
    });
  }

  /** An `edit` of null deletes the occurrences. */
  async function changeOccurrences(
    event: CalendarEvent,
    occurrenceStartMs: number,
    edit: EventEdit | null,
    undoMessage: string,
  ): Promise<boolean> {
    const scopes = listEventScopes(store.getActionContext(), { event, occurrenceStartMs }, edit);
    const scope = scopes.length > 1 ? await promptForScope(scopes, edit) : scopes[0];
    if (!scope) {
      return false;
    }
    const target = { event, occurrenceStartMs, scope };
    const changes = await runAction(
      (context) => (edit ? editEvent(context, target, edit) : deleteEvent(context, target)),
      { undoMessage },
    );
    return changes !== null;
  }

  return {
    editEvent: (event, startMs, edit) =>
      changeOccurrences(event, startMs, edit, translate("events.saved")),
    moveEvent: (event, startMs, range) =>
      changeOccurrences(event, startMs, serializeTimeRange(range), translate("events.moved")),
    deleteEvent: (event, startMs) =>
      changeOccurrences(event, startMs, null, translate("events.deleted")),
  };
}
