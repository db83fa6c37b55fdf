import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { TeamScreen } from "@/screens/team/TeamScreen";

export default function TeamRoute(): ReactElement {
  const { teamId, email } = useLocalSearchParams<{ teamId?: string; email?: string }>();
  return <TeamScreen teamId={teamId} invitedEmail={email} />;
}
