import { useCurrentUser, useTable } from "@/data/hooks/rows";
import type { Team, TeamMember } from "@/domain/tables/rows";
import { listTeams } from "@/domain/team/teams";

/** Returns the teams that the user is an active member of, or is invited to. */
export function useTeams(status: TeamMember["status"]): Team[] {
  return listTeams(useTable("teams"), useTable("teamMembers"), useCurrentUser().id, status);
}
