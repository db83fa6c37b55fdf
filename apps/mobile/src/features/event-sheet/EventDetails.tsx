import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { useOpenUrl } from "@/components/links/use-open-url";
import { ListRow } from "@/components/lists/ListRow";
import { findMeetingUrl, getPlaceName } from "@/domain/events/meeting";
import type { EventItem } from "@/domain/schedule/items";
import { RejectionNotice } from "@/features/errors/RejectionNotice";
import { useTranslate } from "@/i18n";
import { getMapsUrl } from "@/platform/maps";
import { spacing } from "@/theme";

import { EventContactRow } from "./EventContactRow";
import { EventHeader } from "./EventHeader";
import { EventNotes } from "./EventNotes";
import { LogEventButton } from "./LogEventButton";

type EventDetailsProps = { item: EventItem; onAddTask: () => void };

/** The reading view of one occurrence. */
export function EventDetails({ item, onAddTask }: EventDetailsProps): ReactElement {
  const translate = useTranslate();
  const openUrl = useOpenUrl();
  const { event } = item;
  const placeName = getPlaceName(event);
  const meetingUrl = findMeetingUrl(event);

  return (
    <>
      <RejectionNotice table="events" rowId={event.id} />
      <EventHeader item={item} />
      {placeName !== "" && (
        <ListRow
          hasChevron
          icon="location-outline"
          title={placeName}
          titleLineCount={3}
          aria-label={translate("eventSheet.openInMaps", { place: placeName })}
          onPress={() => openUrl(getMapsUrl(placeName))}
        />
      )}
      <EventContactRow contactId={event.contactId} />
      {event.notes !== "" && <EventNotes notes={event.notes} />}
      <View style={styles.actions}>
        {meetingUrl && (
          <Button
            icon="videocam-outline"
            label={translate("eventSheet.join")}
            onPress={() => openUrl(meetingUrl)}
            style={styles.action}
          />
        )}
        <Button
          variant="tinted"
          label={translate("eventSheet.addTask")}
          onPress={onAddTask}
          style={styles.action}
        />
        <LogEventButton item={item} style={styles.action} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
});
