import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { parseDateParam, parseInstantParam } from "@/lib/route-params";
import { NewDiaryEntryScreen } from "@/screens/diary-entry/NewDiaryEntryScreen";

type Params = { date?: string; taskId?: string; eventId?: string; occurrenceStart?: string };

export default function NewDiaryEntryRoute(): ReactElement {
  const { date, taskId, eventId, occurrenceStart } = useLocalSearchParams<Params>();
  return (
    <NewDiaryEntryScreen
      date={parseDateParam(date)}
      taskId={taskId}
      eventId={eventId}
      occurrenceStartMs={parseInstantParam(occurrenceStart)}
    />
  );
}
