import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ResetPasswordScreen } from "@/screens/auth/ResetPasswordScreen";

export default function ResetPasswordRoute(): ReactElement {
  const { token = "" } = useLocalSearchParams<{ token?: string }>();
  return <ResetPasswordScreen key={token} token={token} />;
}
