import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { FileDetailScreen } from "@/screens/files/FileDetailScreen";

export default function FileDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FileDetailScreen fileId={id} />;
}
