import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { parseDateParam } from "@/lib/route-params";
import { NewDiaryEntryScreen } from "@/screens/diary-entry/NewDiaryEntryScreen";

export default function NewDiaryEntryRoute(): ReactElement {
  const { date, taskId } = useLocalSearchParams<{ date?: string; taskId?: string }>();
  return <NewDiaryEntryScreen date={parseDateParam(date)} taskId={taskId} />;
}
