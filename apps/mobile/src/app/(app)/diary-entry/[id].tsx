import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { DiaryEntryScreen } from "@/screens/diary-entry/DiaryEntryScreen";

export default function DiaryEntryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DiaryEntryScreen key={id} entryId={id} />;
}
