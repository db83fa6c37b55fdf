import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { parseDateParam } from "@/lib/route-params";
import { NewDiaryEntryScreen } from "@/screens/diary-entry/NewDiaryEntryScreen";

export default function NewDiaryEntryRoute(): ReactElement {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <NewDiaryEntryScreen date={parseDateParam(date)} />;
}
