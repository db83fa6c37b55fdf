import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ForgotPasswordScreen } from "@/screens/auth/ForgotPasswordScreen";

export default function ForgotPasswordRoute(): ReactElement {
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  return <ForgotPasswordScreen initialEmail={email} />;
}
