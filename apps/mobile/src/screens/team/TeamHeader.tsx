import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { DecisionCard } from "@/components/feedback/DecisionCard";
import { NoticeCard } from "@/components/feedback/NoticeCard";
import { IconCircle } from "@/components/primitives/IconCircle";
import { useCurrentUser } from "@/data/hooks/rows";
import type { Team } from "@/domain/tables/rows";
import { ConfirmEmailCard } from "@/features/account/ConfirmEmailCard";
import { NotificationOffer } from "@/features/notifications/NotificationOffer";
import { ConnectionNotice } from "@/features/sync/ConnectionNotice";
import { useTeamActions } from "@/features/team/use-team-actions";
import { useTeammates } from "@/features/team/use-teammates";
import { useTeams } from "@/features/team/use-teams";
import { useTranslate } from "@/i18n";
import { sizes, spacing } from "@/theme";

import { ClosedInvitationNotice } from "./ClosedInvitationNotice";

type SelectProps = { onSelect: (team: Team) => void };

type TeamHeaderProps = SelectProps & {
  selectedTeam?: Team;
  invitedEmail?: string;
  isInvitationClosed: boolean;
};

/** The header of the member list: notices, pending invitations and the team selector. */
export function TeamHeader({
  selectedTeam,
  invitedEmail,
  isInvitationClosed,
  onSelect,
}: TeamHeaderProps): ReactElement {
  const translate = useTranslate();
  const { email } = useCurrentUser();
  const teams = useTeams("active");
  const invitingTeams = useTeams("invited");
  const hasTeammates = useTeammates().length > 0;

  return (
    <>
      <View style={styles.notices}>
        <ConnectionNotice message={translate("team.offline")} />
        <ConfirmEmailCard messageKey="team.unconfirmed" />
        {invitedEmail && invitedEmail !== email ? (
          <NoticeCard
            icon="mail-outline"
            title={translate("team.otherAddressTitle")}
            message={translate("team.otherAddressMessage", { invitedEmail, email })}
          />
        ) : null}
        {isInvitationClosed && invitingTeams.length === 0 && <ClosedInvitationNotice />}
      </View>
      {hasTeammates && <NotificationOffer />}
      {invitingTeams.map((team) => (
        <InvitationCard key={team.id} team={team} onSelect={onSelect} />
      ))}
      {teams.length > 1 && (
        <ChipRow isWrapping>
          {teams.map((team) => (
            <Chip
              key={team.id}
              label={team.name}
              isSelected={team === selectedTeam}
              onPress={() => onSelect(team)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

function InvitationCard({ team, onSelect }: SelectProps & { team: Team }): ReactElement {
  const translate = useTranslate();
  const { joinTeam, declineInvitation, isPending } = useTeamActions();

  async function acceptInvitation(): Promise<void> {
    if (await joinTeam(team)) {
      onSelect(team);
    }
  }

  const primary = {
    label: translate("assignment.accept"),
    disabled: isPending,
    onPress: acceptInvitation,
  };
  const secondary = {
    label: translate("assignment.decline"),
    disabled: isPending,
    onPress: (): void => void declineInvitation(team),
  };
  return (
    <DecisionCard
      leading={<IconCircle icon="mail-outline" size={sizes.chip} />}
      title={translate("team.invitationTitle", { name: team.name })}
      message={translate("team.invitationMessage")}
      actions={{ primary, secondary }}
    />
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});
