import { useMutation } from "@tanstack/react-query";

import { useDialog } from "@/components/dialogs/use-dialog";
import { useToast } from "@/components/toasts/use-toast";
import { useTeamRequests } from "@/data/hooks/use-team-requests";
import type { Team, TeamMember } from "@/domain/tables/rows";
import { getMemberName } from "@/domain/team/teams";
import { useShowErrorToast } from "@/features/errors/use-show-error-toast";
import { useTranslate } from "@/i18n";

type DirectAction = "join" | "decline" | "resend";
type ConfirmedAction = "leave" | "delete" | "revoke" | "remove" | "transfer";
type SendRequest = () => Promise<unknown>;

/** Each action reports its result in a toast, and resolves to whether it succeeded. */
type TeamActions = {
  isPending: boolean;
  joinTeam: (team: Team) => Promise<boolean>;
  declineInvitation: (team: Team) => Promise<boolean>;
  leaveTeam: (team: Team) => Promise<boolean>;
  deleteTeam: (team: Team) => Promise<boolean>;
  resendInvitation: (member: TeamMember) => Promise<boolean>;
  revokeInvitation: (member: TeamMember) => Promise<boolean>;
  removeMember: (member: TeamMember) => Promise<boolean>;
  transferOwnership: (member: TeamMember) => Promise<boolean>;
};

export function useTeamActions(): TeamActions {
  const translate = useTranslate();
  const showErrorToast = useShowErrorToast();
  const dialog = useDialog();
  const { showToast } = useToast();
  const requests = useTeamRequests();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (sendRequest: SendRequest) => sendRequest(),
  });

  /** `name` is the team or member name that is interpolated into the messages of `action`. */
  async function sendRequestWithToast(
    action: DirectAction | ConfirmedAction,
    name: string,
    sendRequest: SendRequest,
  ): Promise<boolean> {
    try {
      await mutateAsync(sendRequest);
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    showToast({ message: translate(`team.${action}.success`, { name }) });
    return true;
  }

  async function confirmAndSendRequest(
    action: ConfirmedAction,
    name: string,
    sendRequest: SendRequest,
  ): Promise<boolean> {
    const isConfirmed = await dialog.confirm({
      title: translate(`team.${action}.question`, { name }),
      message: translate(`team.${action}.effect`, { name }),
      confirmLabel: translate(`team.${action}.label`),
      isDestructive: action !== "transfer",
    });
    return isConfirmed && sendRequestWithToast(action, name, sendRequest);
  }

  return {
    isPending,
    joinTeam: ({ id, name }) => sendRequestWithToast("join", name, () => requests.joinTeam(id)),
    declineInvitation: ({ id, name }) =>
      sendRequestWithToast("decline", name, () => requests.declineInvitation(id)),
    leaveTeam: ({ id, name }) => confirmAndSendRequest("leave", name, () => requests.leaveTeam(id)),
    deleteTeam: ({ id, name }) =>
      confirmAndSendRequest("delete", name, () => requests.deleteTeam(id)),
    resendInvitation: ({ teamId, invitedEmail }) =>
      sendRequestWithToast("resend", invitedEmail, () =>
        requests.inviteMember(teamId, invitedEmail),
      ),
    revokeInvitation: (member) =>
      confirmAndSendRequest("revoke", member.invitedEmail, () => requests.removeMember(member)),
    removeMember: (member) =>
      confirmAndSendRequest("remove", getMemberName(member), () => requests.removeMember(member)),
    transferOwnership: (member) =>
      confirmAndSendRequest("transfer", getMemberName(member), () =>
        requests.transferOwnership(member),
      ),
  };
}
