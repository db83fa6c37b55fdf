import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ContextScreen } from "@/screens/contexts/ContextScreen";

export default function ContextRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ContextScreen contextId={id} />;
}
