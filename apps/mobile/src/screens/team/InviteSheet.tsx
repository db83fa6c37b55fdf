import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { Sheet, type SheetVisibilityProps } from "@/components/overlays/Sheet";
import { SheetForm } from "@/components/overlays/SheetForm";
import { Text } from "@/components/primitives/Text";
import { useToast } from "@/components/toasts/use-toast";
import { useCurrentUser } from "@/data/hooks/rows";
import { useTeamRequests } from "@/data/hooks/use-team-requests";
import type { Team } from "@/domain/tables/rows";
import { ConfirmEmailCard } from "@/features/account/ConfirmEmailCard";
import { EmailField } from "@/features/account/EmailField";
import { SubmitButton } from "@/features/errors/SubmitButton";
import { useDraftUntilClose } from "@/features/forms/use-draft-until-close";
import { useTranslate } from "@/i18n";

type InviteSheetProps = SheetVisibilityProps & { team: Team };

export function InviteSheet({ isOpen, onClose, team }: InviteSheetProps): ReactElement {
  const translate = useTranslate();
  const { emailConfirmed } = useCurrentUser();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={translate("team.invite.title", { name: team.name })}
    >
      {emailConfirmed ? (
        <InviteForm team={team} onClose={onClose} />
      ) : (
        <SheetForm>
          <ConfirmEmailCard messageKey="team.unconfirmed" />
        </SheetForm>
      )}
    </Sheet>
  );
}

function InviteForm({ team, onClose }: Omit<InviteSheetProps, "isOpen">): ReactElement {
  const translate = useTranslate();
  const { showToast } = useToast();
  const { inviteMember } = useTeamRequests();
  const form = useForm({ defaultValues: { email: "" } });
  const { control, handleSubmit } = form;
  useDraftUntilClose(form, `invitation/${team.id}`);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (email: string) => inviteMember(team.id, email),
    onSuccess: ({ invitedEmail }) => {
      onClose();
      showToast({ message: translate("team.invite.success", { name: invitedEmail }) });
    },
  });
  const submitForm = handleSubmit(({ email }) => {
    if (!isPending) {
      mutate(email.trim());
    }
  });

  return (
    <SheetForm>
      <Text color="textSecondary">{translate("team.invite.hint")}</Text>
      <EmailField
        control={control}
        name="email"
        autoFocus
        // Autofill would offer the user's own address.
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label={translate("team.invite.send")}
        isPending={isPending}
        error={error}
        onPress={submitForm}
      />
    </SheetForm>
  );
}
