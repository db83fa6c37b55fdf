import type { ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import { ListRow } from "@/components/lists/ListRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { useSheetValue } from "@/components/overlays/use-sheet-value";
import { Avatar } from "@/components/primitives/Avatar";
import { IconCircle } from "@/components/primitives/IconCircle";
import { useToday } from "@/data/hooks/clock";
import { useCurrentUser } from "@/data/hooks/rows";
import type { Team, TeamMember } from "@/domain/tables/rows";
import { getMemberName } from "@/domain/team/teams";
import { useDescribeWorkload } from "@/features/team/use-describe-workload";
import { useTeamActions } from "@/features/team/use-team-actions";
import { useTranslate } from "@/i18n";
import { countDaysBetween, getDateInZone } from "@/lib/time";

import { MemberMenu } from "./MemberMenu";

type MemberListProps = {
  team: Team;
  members: TeamMember[];
  onShowTasks: (member: TeamMember) => void;
};

export function MemberList({ team, members, onShowTasks }: MemberListProps): ReactElement {
  const translate = useTranslate();
  const describeWorkload = useDescribeWorkload();
  const menu = useSheetValue<TeamMember>();

  return (
    <>
      <SectionHeader title={translate("team.members")} />
      {members.map((member) =>
        member.status === "invited" ? (
          <InvitationRow key={member.id} member={member} onPress={() => menu.openSheet(member)} />
        ) : (
          <MemberRow
            key={member.id}
            member={member}
            workload={describeWorkload(member.userId)}
            onPress={() => menu.openSheet(member)}
          />
        ),
      )}
      {menu.value && (
        <MemberMenu
          {...menu.sheetProps}
          team={team}
          member={menu.value}
          onShowTasks={onShowTasks}
        />
      )}
    </>
  );
}

type RowProps = { member: TeamMember; onPress: () => void };

function MemberRow({ member, workload, onPress }: RowProps & { workload: string }): ReactElement {
  const translate = useTranslate();
  const isCurrentUser = useCurrentUser().id === member.userId;
  const name = getMemberName(member);
  const role = translate(`team.roles.${member.role}`);

  if (isCurrentUser) {
    return (
      <ListRow
        title={translate("team.you", { name })}
        subtitle={role}
        leading={<Avatar name={name} color="primary" />}
      />
    );
  }
  return (
    <ListRow
      title={name}
      subtitle={member.role === "owner" ? `${role} · ${workload}` : workload}
      leading={<Avatar name={name} />}
      hasChevron
      onPress={onPress}
    />
  );
}

function InvitationRow({ member, onPress }: RowProps): ReactElement {
  const translate = useTranslate();
  const today = useToday();
  const { resendInvitation, isPending } = useTeamActions();
  const invitedDate = getDateInZone(Date.parse(member.invitedAt), useCurrentUser().timeZone);

  return (
    <ListRow
      title={member.invitedEmail}
      titleLineCount={1}
      subtitle={translate("team.invitedDaysAgo", {
        count: Math.max(0, countDaysBetween(invitedDate, today)),
      })}
      leading={<IconCircle icon="mail-outline" color="textSecondary" />}
      trailing={
        <Button
          variant="plain"
          size="small"
          label={translate("team.resend.shortLabel")}
          disabled={isPending}
          onPress={() => resendInvitation(member)}
        />
      }
      onPress={onPress}
    />
  );
}
