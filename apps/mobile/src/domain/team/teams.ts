import { weakMapMemoize } from "reselect";

import type { RowMap, Team, TeamMember } from "@/domain/tables/rows";

/** Returns, by name, the teams in which `userId` has `status`. */
export const listTeams = weakMapMemoize(
  (
    teams: RowMap<Team>,
    teamMembers: RowMap<TeamMember>,
    userId: string,
    status: TeamMember["status"],
  ): Team[] =>
    teamMembers
      .values()
      .filter((member) => member.userId === userId && member.status === status)
      .flatMap((member) => teams.get(member.teamId) ?? [])
      .sort((first, second) => first.name.localeCompare(second.name)),
);

/** Returns the owner, then the other members, then the invitations, each group by name. */
export const listMembers = weakMapMemoize(
  (teamMembers: RowMap<TeamMember>, teamId: string): TeamMember[] =>
    teamMembers
      .values()
      .filter((member) => member.teamId === teamId)
      .sort(
        (first, second) =>
          getMemberRank(first) - getMemberRank(second) ||
          getMemberName(first).localeCompare(getMemberName(second)),
      ),
);

/** An invitee's name is unknown until they join. */
export function getMemberName(member: TeamMember): string {
  return member.displayName || member.invitedEmail;
}

function getMemberRank(member: TeamMember): number {
  if (member.role === "owner") {
    return 0;
  }
  return member.status === "active" ? 1 : 2;
}
