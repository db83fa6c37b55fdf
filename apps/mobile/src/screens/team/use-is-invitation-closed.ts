import { useEffect, useState } from "react";

import { useAccount } from "@/data/account/account-context";
import { listTeams } from "@/domain/team/teams";

/**
 * Returns whether an invitation link for `invitedEmail` leads to no open invitation. It checks once,
 * after a sync, because the cache can lack a new invitation and an answer removes it.
 */
export function useIsInvitationClosed(invitedEmail: string | undefined): boolean {
  const { engine, store, session } = useAccount();
  const [isClosed, setIsClosed] = useState(false);

  useEffect(() => {
    async function checkInvitation(): Promise<void> {
      await engine.requestSync();
      const { users, teams, teamMembers } = store.state.getState().tables;
      const user = users.get(session.userId);
      // The server sends invitations only to a confirmed address.
      const isRecipient = user !== undefined && user.emailConfirmed && user.email === invitedEmail;
      const hasInvitation = listTeams(teams, teamMembers, session.userId, "invited").length > 0;
      setIsClosed(engine.state.getState().failure === null && isRecipient && !hasInvitation);
    }
    if (invitedEmail) {
      void checkInvitation();
    }
  }, [engine, store, session, invitedEmail]);

  return isClosed && invitedEmail !== undefined;
}
