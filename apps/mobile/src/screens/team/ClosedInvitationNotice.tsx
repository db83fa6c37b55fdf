import type { ReactElement } from "react";

import { NoticeCard } from "@/components/feedback/NoticeCard";
import { useCurrentUser } from "@/data/hooks/rows";
import { useTeams } from "@/features/team/use-teams";
import { useTranslate } from "@/i18n";

/** An invitation link does not name its team, so it may be for any team that the user has joined. */
export function ClosedInvitationNotice(): ReactElement {
  const translate = useTranslate();
  const { id: userId } = useCurrentUser();
  const joinedTeams = useTeams("active").filter(({ ownerId }) => ownerId !== userId);

  if (joinedTeams.length === 0) {
    return (
      <NoticeCard
        icon="mail-open-outline"
        title={translate("team.closedInvitationTitle")}
        message={translate("team.closedInvitationMessage")}
      />
    );
  }
  const names = joinedTeams.map(({ name }) => name).join(", ");
  return (
    <NoticeCard
      icon="checkmark-circle-outline"
      iconColor="primary"
      title={translate("team.alreadyJoinedTitle", { names })}
      message={translate("team.alreadyJoinedMessage")}
    />
  );
}
