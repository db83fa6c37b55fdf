import { buildTeam, buildTeamMember, USER_ID } from "./builders";

export const TEAMMATE_ID = "user-2";
export const TEAM = buildTeam({ id: "team-1" });
export const OWN_MEMBERSHIP = buildTeamMember({
  userId: USER_ID,
  role: "owner",
  displayName: "Ana Novak",
});
export const TEAMMATE_MEMBERSHIP = buildTeamMember({ userId: TEAMMATE_ID });

/** The user's team, Studio North, with Jonas Berg as its other member. */
export const TEAM_ROWS = { teams: [TEAM], teamMembers: [OWN_MEMBERSHIP, TEAMMATE_MEMBERSHIP] };
