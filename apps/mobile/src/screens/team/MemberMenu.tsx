import { type ReactElement, useState } from "react";

import { type MenuItem, MenuSheet } from "@/components/overlays/MenuSheet";
import type { SheetVisibilityProps } from "@/components/overlays/Sheet";
import { useCurrentUser } from "@/data/hooks/rows";
import type { Team, TeamMember } from "@/domain/tables/rows";
import { getMemberName } from "@/domain/team/teams";
import { useTeamActions } from "@/features/team/use-team-actions";
import { useTeammates } from "@/features/team/use-teammates";
import { useTranslate } from "@/i18n";

import { AssignTaskSheet } from "./AssignTaskSheet";

type MemberMenuProps = SheetVisibilityProps & {
  team: Team;
  member: TeamMember;
  onShowTasks: (member: TeamMember) => void;
};

type MenuItems = { forEveryone: MenuItem[]; forOwner: MenuItem[] };

export function MemberMenu({
  team,
  member,
  onShowTasks,
  ...sheetProps
}: MemberMenuProps): ReactElement {
  const translate = useTranslate();
  const isOwner = useCurrentUser().id === team.ownerId;
  const actions = useTeamActions();
  const teammate = useTeammates().find(({ userId }) => userId === member.userId);
  const [isAssigning, setIsAssigning] = useState(false);

  const itemsByStatus: Record<TeamMember["status"], MenuItems> = {
    invited: {
      forEveryone: [
        {
          label: translate("team.resend.label"),
          icon: "mail-outline",
          onPress: () => actions.resendInvitation(member),
        },
      ],
      forOwner: [
        {
          label: translate("team.revoke.label"),
          icon: "close-circle-outline",
          isDestructive: true,
          onPress: () => actions.revokeInvitation(member),
        },
      ],
    },
    active: {
      forEveryone: [
        {
          label: translate("team.tasks.assign"),
          icon: "paper-plane-outline",
          onPress: () => setIsAssigning(true),
        },
        {
          label: translate("team.tasks.show"),
          icon: "list-outline",
          onPress: () => onShowTasks(member),
        },
      ],
      forOwner: [
        {
          label: translate("team.transfer.label"),
          icon: "key-outline",
          onPress: () => actions.transferOwnership(member),
        },
        {
          label: translate("team.remove.label"),
          icon: "person-remove-outline",
          isDestructive: true,
          onPress: () => actions.removeMember(member),
        },
      ],
    },
  };
  const { forEveryone, forOwner } = itemsByStatus[member.status];

  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={getMemberName(member)}
        items={isOwner ? [...forEveryone, ...forOwner] : forEveryone}
      />
      {teammate && (
        <AssignTaskSheet
          isOpen={isAssigning}
          onClose={() => setIsAssigning(false)}
          teammate={teammate}
        />
      )}
    </>
  );
}
