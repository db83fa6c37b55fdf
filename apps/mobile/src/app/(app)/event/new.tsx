import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { parseInstantParam } from "@/lib/route-params";
import { NewEventScreen } from "@/screens/event/NewEventScreen";

type NewEventParams = {
  start?: string;
  end?: string;
  allDay?: string;
  contextId?: string;
  contactId?: string;
};

export default function NewEventRoute(): ReactElement {
  const { start, end, allDay, contextId, contactId } = useLocalSearchParams<NewEventParams>();
  return (
    <NewEventScreen
      startMs={parseInstantParam(start)}
      endMs={parseInstantParam(end)}
      isAllDay={allDay === "true"}
      contextId={contextId}
      contactId={contactId}
    />
  );
}
