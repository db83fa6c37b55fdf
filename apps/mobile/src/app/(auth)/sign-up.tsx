import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SignUpScreen } from "@/screens/auth/SignUpScreen";

export default function SignUpRoute(): ReactElement {
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  return <SignUpScreen initialEmail={email} />;
}
