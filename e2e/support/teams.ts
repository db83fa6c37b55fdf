import type { ApiUser } from "./api-user";

/** Confirms both addresses and makes the two users active members of a new team. */
export async function createTeam(owner: ApiUser, member: ApiUser) {
  await Promise.all([owner.confirmEmail(), member.confirmEmail()]);
  const team = await owner.sendRequest("POST", "/teams", { name: "Studio North" });
  await owner.sendRequest("POST", `/teams/${team.id}/invitations`, { email: member.email });
  await member.sendRequest("POST", `/teams/${team.id}/join`);
  return team;
}
