import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { FormTextField } from "@/components/inputs/FormTextField";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { useTableSelector } from "@/data/hooks/rows";
import type { EventDraft } from "@/domain/events/draft";
import {
  MAX_EVENT_TITLE_LENGTH,
  MAX_LOCATION_LENGTH,
  MAX_NOTES_LENGTH,
} from "@/domain/tables/field-limits";
import { type CalendarEvent, findActiveRow } from "@/domain/tables/rows";
import { findActiveTask } from "@/domain/tasks/task-tree";
import { RejectionNotice } from "@/features/errors/RejectionNotice";
import { FormNotesConflicts } from "@/features/forms/FormNotesConflicts";
import { type RowFormHandlers, RowFormScreen } from "@/features/forms/RowFormScreen";
import { EventTitleChips } from "@/features/quick-add/EventTitleChips";
import { useEventTitle } from "@/features/quick-add/use-event-title";
import { TaskListItem } from "@/features/tasks/TaskListItem";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { EventAttributeChips } from "./EventAttributeChips";
import { EventLinks } from "./EventLinks";
import { EventTimeFields } from "./EventTimeFields";
import { MeetingBrief } from "./MeetingBrief";

type EventFormProps = RowFormHandlers<EventDraft> & {
  event?: CalendarEvent;
  initialDraft: EventDraft;
};

export function EventForm({ event, initialDraft, ...handlers }: EventFormProps): ReactElement {
  const translate = useTranslate();
  const form = useForm({ defaultValues: initialDraft, mode: "onChange" });
  const { control } = form;
  const eventTitle = useEventTitle(form, initialDraft);
  const contactId = useWatch({ control, name: "contactId" });
  const contact = useTableSelector((tables) => findActiveRow(tables.contacts, contactId));
  const task = useTableSelector((tables) => findActiveTask(tables.tasks, event?.taskId));

  return (
    <RowFormScreen
      {...handlers}
      onSave={(draft) => handlers.onSave(event ? draft : eventTitle.removePhrases(draft))}
      form={form}
      title={translate(event ? "events.editTitle" : "events.newTitle")}
      deleteLabel={translate("events.delete")}
      isRowDeleted={Boolean(event?.deletedAt)}
    >
      {event && <RejectionNotice table="events" rowId={event.id} />}
      {/* A block has the title of its task. */}
      {task ? (
        <>
          <SectionHeader title={translate("events.timeBlockFor")} />
          <TaskListItem taskId={task.id} showParent />
        </>
      ) : (
        <View style={styles.textFields}>
          <FormTextField
            control={control}
            name="title"
            rules={{
              validate: (title) => title.trim() !== "" || translate("events.titleRequired"),
            }}
            label={translate("events.title")}
            placeholder={translate("events.titlePlaceholder")}
            maxLength={MAX_EVENT_TITLE_LENGTH}
            autoFocus={!event}
            enterKeyHint="done"
          />
        </View>
      )}
      {!event && <EventTitleChips control={control} eventTitle={eventTitle} />}
      <EventTimeFields form={form} isNew={!event} />
      <EventAttributeChips form={form} />
      <View style={styles.textFields}>
        <FormTextField
          control={control}
          name="location"
          label={translate("events.location")}
          placeholder={translate("events.locationPlaceholder")}
          maxLength={MAX_LOCATION_LENGTH}
          textContentType="location"
          enterKeyHint="done"
        />
        <FormTextField
          control={control}
          name="notes"
          label={translate("events.notes")}
          placeholder={translate("events.notesPlaceholder")}
          maxLength={MAX_NOTES_LENGTH}
          multiline
        />
      </View>
      {event && <FormNotesConflicts form={form} name="notes" table="events" row={event} />}
      <EventLinks control={control} />
      {contact && <MeetingBrief contact={contact} />}
    </RowFormScreen>
  );
}

const styles = StyleSheet.create({
  textFields: { gap: spacing.md, paddingVertical: spacing.sm, paddingHorizontal: spacing.screen },
});
