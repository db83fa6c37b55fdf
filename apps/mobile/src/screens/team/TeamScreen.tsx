import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { RefreshControl, ScrollView, StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { StackScreen } from "@/components/ui/StackScreen";
import { usePullToRefresh } from "@/data/sync/hooks";
import { useTeamRequests } from "@/data/use-team-requests";
import type { Team } from "@/domain/rows";
import { useTeams } from "@/features/team/use-teams";
import { useTranslate } from "@/i18n";

import { InviteSheet } from "./InviteSheet";
import { TeamHeader } from "./TeamHeader";
import { TeamMenu } from "./TeamMenu";
import { TeamNameSheet } from "./TeamNameSheet";
import { TeamOverview } from "./TeamOverview";

function selectTeam(team: Team): void {
  router.setParams({ teamId: team.id });
}

/** Shows the team `teamId`, or else the first of the user's teams. */
export function TeamScreen({ teamId }: { teamId?: string }): ReactElement {
  const translate = useTranslate();
  const pullToRefresh = usePullToRefresh();
  const { createTeam } = useTeamRequests();
  const teams = useTeams("active");
  const [openSheet, setOpenSheet] = useState<"create" | "invite" | null>(null);

  const team = teams.find(({ id }) => id === teamId) ?? teams[0];
  const header = <TeamHeader selectedTeam={team} onSelect={selectTeam} />;
  const startCreating = (): void => setOpenSheet("create");
  const startInviting = (): void => setOpenSheet("invite");
  const closeSheet = (): void => setOpenSheet(null);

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
              onPress={startInviting}
            />
            <TeamMenu team={team} onCreate={startCreating} />
          </>
        )
      }
    >
      {team ? (
        <TeamOverview key={team.id} team={team} header={header} onInvite={startInviting} />
      ) : (
        <ScrollView
          refreshControl={<RefreshControl {...pullToRefresh} />}
          contentContainerStyle={styles.content}
        >
          {header}
          <EmptyState
            icon="people-outline"
            title={translate("team.emptyTitle")}
            message={translate("team.emptyMessage")}
            action={{ label: translate("team.create"), onPress: startCreating }}
          />
        </ScrollView>
      )}
      <TeamNameSheet
        isOpen={openSheet === "create"}
        onClose={closeSheet}
        title={translate("team.newTeam")}
        submitLabel={translate("common.create")}
        saveName={async (name) => selectTeam(await createTeam(name))}
      />
      {team && <InviteSheet isOpen={openSheet === "invite"} onClose={closeSheet} team={team} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
