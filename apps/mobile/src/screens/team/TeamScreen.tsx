import { router } from "expo-router";
import type { ReactElement } from "react";
import { RefreshControl, StyleSheet } from "react-native";

import { Button } from "@/components/buttons/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { StackScreen } from "@/components/layout/StackScreen";
import { useSheetGroup } from "@/components/overlays/use-sheet-group";
import { usePullToRefresh } from "@/data/hooks/sync";
import { useTeamRequests } from "@/data/hooks/use-team-requests";
import type { Team } from "@/domain/tables/rows";
import { useTeams } from "@/features/team/use-teams";
import { useTranslate } from "@/i18n";

import { InviteSheet } from "./InviteSheet";
import { TeamHeader } from "./TeamHeader";
import { TeamMenu } from "./TeamMenu";
import { TeamNameSheet } from "./TeamNameSheet";
import { TeamOverview } from "./TeamOverview";
import { useIsInvitationClosed } from "./use-is-invitation-closed";

type TeamScreenProps = {
  teamId?: string;
  /** The address in the invitation link that opened the screen. */
  invitedEmail?: string;
};

function selectTeam(team: Team): void {
  // With `email` left in the address, a reload would open the invitation link again.
  router.setParams({ teamId: team.id, email: undefined });
}

/** Shows the team `teamId`, or else the first of the user's teams. */
export function TeamScreen({ teamId, invitedEmail }: TeamScreenProps): ReactElement {
  const translate = useTranslate();
  const pullToRefresh = usePullToRefresh();
  const { createTeam } = useTeamRequests();
  const teams = useTeams("active");
  const isInvitationClosed = useIsInvitationClosed(invitedEmail);
  const { openSheet, getSheetProps } = useSheetGroup<"create" | "invite">();

  const team = teams.find(({ id }) => id === teamId) ?? teams[0];
  const header = (
    <TeamHeader
      selectedTeam={team}
      invitedEmail={invitedEmail}
      isInvitationClosed={isInvitationClosed}
      onSelect={selectTeam}
    />
  );
  const openCreateSheet = (): void => openSheet("create");
  const openInviteSheet = (): void => openSheet("invite");

  return (
    <StackScreen
      isInSidebar
      title={team?.name ?? translate("more.rows.team")}
      actions={
        team && (
          <>
            <Button
              variant="plain"
              size="small"
              label={translate("team.invite.label")}
              onPress={openInviteSheet}
            />
            <TeamMenu team={team} onCreate={openCreateSheet} />
          </>
        )
      }
    >
      {team ? (
        <TeamOverview key={team.id} team={team} header={header} onInvite={openInviteSheet} />
      ) : (
        <ScreenScrollView
          refreshControl={<RefreshControl {...pullToRefresh} />}
          contentContainerStyle={styles.content}
        >
          {header}
          <EmptyState
            icon="people-outline"
            title={translate("team.emptyTitle")}
            message={translate("team.emptyMessage")}
            action={{ label: translate("team.create"), onPress: openCreateSheet }}
          />
        </ScreenScrollView>
      )}
      <TeamNameSheet
        {...getSheetProps("create")}
        title={translate("team.newTeam")}
        submitLabel={translate("common.create")}
        saveName={async (name) => selectTeam(await createTeam(name))}
      />
      {team && <InviteSheet {...getSheetProps("invite")} team={team} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
