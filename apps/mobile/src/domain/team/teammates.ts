import { uniqBy } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import type { RowMap, TeamMember } from "@/domain/tables/rows";

import { getMemberName } from "./teams";

export type Teammate = { userId: string; name: string; email: string };

/** Returns, by name, the active members of the teams in which `userId` is active too. */
export const listTeammates = weakMapMemoize(
  (teamMembers: RowMap<TeamMember>, userId: string): Teammate[] => {
    const members = teamMembers.values().filter(({ status }) => status === "active");
    const ownTeamIds = members
      .filter((member) => member.userId === userId)
      .map(({ teamId }) => teamId);
    const teammates = members.flatMap((member) =>
      member.userId && member.userId !== userId && ownTeamIds.includes(member.teamId)
        ? {
            userId: member.userId,
            name: getMemberName(member),
            email: member.invitedEmail,
          }
        : [],
    );
    return uniqBy(teammates, (teammate) => teammate.userId).sort((first, second) =>
      first.name.localeCompare(second.name),
    );
  },
);

/** Resolves `teammateId`, unless that user no longer shares a team with `userId`. */
export function findTeammate(
  teamMembers: RowMap<TeamMember>,
  userId: string,
  teammateId: string | null | undefined,
): Teammate | undefined {
  return listTeammates(teamMembers, userId).find((teammate) => teammate.userId === teammateId);
}

/** Returns the first name in `name`, or all of it if one of `otherNames` has the same first name. */
export function getShortName(name: string, otherNames: readonly string[]): string {
  const getFirstName = (fullName: string): string => fullName.split(" ")[0] ?? fullName;
  const firstName = getFirstName(name);
  const isShared = otherNames.some((other) => other !== name && getFirstName(other) === firstName);
  return isShared ? name : firstName;
}

/** Returns the shortest text that tells `teammate` from the other `teammates`. */
export function getTeammateLabel(teammate: Teammate, teammates: readonly Teammate[]): string {
  const otherNames = teammates.filter((other) => other !== teammate).map(({ name }) => name);
  return otherNames.includes(teammate.name)
    ? teammate.email
    : getShortName(teammate.name, otherNames);
}
