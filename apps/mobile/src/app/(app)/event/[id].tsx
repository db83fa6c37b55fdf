import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { parseInstantParam } from "@/lib/route-params";
import { EventScreen } from "@/screens/event/EventScreen";

export default function EventRoute(): ReactElement {
  const { id, occurrenceStart } = useLocalSearchParams<{ id: string; occurrenceStart?: string }>();
  return (
    <EventScreen
      key={`${id}@${occurrenceStart}`}
      eventId={id}
      requestedStartMs={parseInstantParam(occurrenceStart)}
    />
  );
}
