import type { ReactElement } from "react";

import { LinkRow } from "@/components/lists/LinkRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { CountBadge } from "@/components/primitives/CountBadge";
import { useUnreadCount } from "@/features/messages/use-unread-count";
import { useTeams } from "@/features/team/use-teams";
import { useTranslate } from "@/i18n";

export function CollaborationSection(): ReactElement {
  const translate = useTranslate();
  const teamSummary = useTeamSummary();
  const unreadCount = useUnreadCount();
  const messagesTitle = translate("more.rows.messages");

  return (
    <>
      <SectionHeader title={translate("more.sections.together")} />
      <LinkRow
        href="/team"
        icon="people-outline"
        title={translate("more.rows.team")}
        value={teamSummary}
      />
      <LinkRow
        href="/messages"
        icon="chatbubbles-outline"
        title={messagesTitle}
        aria-label={translate("messages.labelWithUnread", {
          label: messagesTitle,
          count: unreadCount,
        })}
        accessory={<CountBadge count={unreadCount} />}
      />
    </>
  );
}

function useTeamSummary(): string | undefined {
  const translate = useTranslate();
  const teams = useTeams("active");
  const invitationCount = useTeams("invited").length;
  if (invitationCount > 0) {
    return translate("team.invitationCount", { count: invitationCount });
  }
  return teams.length > 1
    ? translate("team.teamCount", { teamCount: teams.length })
    : teams[0]?.name;
}
