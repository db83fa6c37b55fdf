import { useAccount } from "@/data/account/account-context";
import type { Team, TeamMember } from "@/domain/tables/rows";

import { useSendRequestAndSync } from "./use-send-request-and-sync";

/** Each request needs a connection, and resolves once the local tables show its result. */
type TeamRequests = {
  createTeam: (name: string) => Promise<Team>;
  renameTeam: (teamId: string, name: string) => Promise<Team>;
  deleteTeam: (teamId: string) => Promise<unknown>;
  inviteMember: (teamId: string, email: string) => Promise<TeamMember>;
  joinTeam: (teamId: string) => Promise<Team>;
  declineInvitation: (teamId: string) => Promise<unknown>;
  leaveTeam: (teamId: string) => Promise<unknown>;
  /** Also revokes an invitation. */
  removeMember: (member: TeamMember) => Promise<unknown>;
  transferOwnership: (member: TeamMember) => Promise<Team>;
};

function buildParams(teamId: string): { path: { team_id: string } } {
  return { path: { team_id: teamId } };
}

export function useTeamRequests(): TeamRequests {
  const { api } = useAccount();
  const sendRequestAndSync = useSendRequestAndSync();

  return {
    createTeam: (name) => sendRequestAndSync(api.POST("/teams", { body: { name } })),
    renameTeam: (teamId, name) =>
      sendRequestAndSync(
        api.PATCH("/teams/{team_id}", { params: buildParams(teamId), body: { name } }),
      ),
    deleteTeam: (teamId) =>
      sendRequestAndSync(api.DELETE("/teams/{team_id}", { params: buildParams(teamId) })),
    inviteMember: (teamId, email) =>
      sendRequestAndSync(
        api.POST("/teams/{team_id}/invitations", { params: buildParams(teamId), body: { email } }),
      ),
    joinTeam: (teamId) =>
      sendRequestAndSync(api.POST("/teams/{team_id}/join", { params: buildParams(teamId) })),
    declineInvitation: (teamId) =>
      sendRequestAndSync(api.POST("/teams/{team_id}/decline", { params: buildParams(teamId) })),
    leaveTeam: (teamId) =>
      sendRequestAndSync(api.POST("/teams/{team_id}/leave", { params: buildParams(teamId) })),
    removeMember: ({ id, teamId }) =>
      sendRequestAndSync(
        api.DELETE("/teams/{team_id}/members/{member_id}", {
          params: { path: { team_id: teamId, member_id: id } },
        }),
      ),
    transferOwnership: ({ id, teamId }) =>
      sendRequestAndSync(
        api.POST("/teams/{team_id}/transfer", {
          params: buildParams(teamId),
          body: { memberId: id },
        }),
      ),
  };
}
