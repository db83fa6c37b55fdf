import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ConfirmEmailScreen } from "@/screens/auth/ConfirmEmailScreen";

export default function ConfirmEmailRoute(): ReactElement {
  const { token = "" } = useLocalSearchParams<{ token?: string }>();
  return <ConfirmEmailScreen key={token} token={token} />;
}
