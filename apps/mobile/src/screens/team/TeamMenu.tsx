import { type ReactElement, useState } from "react";

import { MenuButton } from "@/components/overlays/MenuButton";
import type { MenuItem } from "@/components/overlays/MenuSheet";
import { useCurrentUser } from "@/data/hooks/rows";
import { useTeamRequests } from "@/data/hooks/use-team-requests";
import type { Team } from "@/domain/tables/rows";
import { useTeamActions } from "@/features/team/use-team-actions";
import { useTranslate } from "@/i18n";

import { TeamNameSheet } from "./TeamNameSheet";

type TeamMenuProps = { team: Team; onCreate: () => void };

export function TeamMenu({ team, onCreate }: TeamMenuProps): ReactElement {
  const translate = useTranslate();
  const isOwner = useCurrentUser().id === team.ownerId;
  const { renameTeam } = useTeamRequests();
  const { leaveTeam, deleteTeam } = useTeamActions();
  const [isRenaming, setIsRenaming] = useState(false);

  const createItem: MenuItem = { label: translate("team.newTeam"), icon: "add", onPress: onCreate };
  const ownerItems: MenuItem[] = [
    {
      label: translate("team.rename"),
      icon: "create-outline",
      onPress: () => setIsRenaming(true),
    },
    createItem,
    {
      label: translate("team.delete.label"),
      icon: "trash-outline",
      isDestructive: true,
      onPress: () => deleteTeam(team),
    },
  ];
  const memberItems: MenuItem[] = [
    createItem,
    {
      label: translate("team.leave.label"),
      icon: "exit-outline",
      isDestructive: true,
      onPress: () => leaveTeam(team),
    },
  ];

  return (
    <>
      <MenuButton title={team.name} items={isOwner ? ownerItems : memberItems} />
      <TeamNameSheet
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        title={translate("team.rename")}
        submitLabel={translate("common.save")}
        team={team}
        saveName={(name) => renameTeam(team.id, name)}
      />
    </>
  );
}
