import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { FormTextField } from "@/components/inputs/FormTextField";
import { Sheet, type SheetVisibilityProps } from "@/components/overlays/Sheet";
import { SheetForm } from "@/components/overlays/SheetForm";
import { MAX_TEAM_NAME_LENGTH } from "@/domain/tables/field-limits";
import type { Team } from "@/domain/tables/rows";
import { SubmitButton } from "@/features/errors/SubmitButton";
import { useDraftUntilClose } from "@/features/forms/use-draft-until-close";
import { useTranslate } from "@/i18n";

type TeamNameSheetProps = SheetVisibilityProps & {
  title: string;
  submitLabel: string;
  /** The team to rename. */
  team?: Team;
  /** If it rejects, the sheet stays open with the error and the typed name. */
  saveName: (name: string) => Promise<unknown>;
};

export function TeamNameSheet(props: TeamNameSheetProps): ReactElement {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title}>
      <TeamNameForm {...props} />
    </Sheet>
  );
}

function TeamNameForm({ submitLabel, team, saveName, onClose }: TeamNameSheetProps): ReactElement {
  const translate = useTranslate();
  const form = useForm({ defaultValues: { name: team?.name ?? "" } });
  const { control, handleSubmit } = form;
  useDraftUntilClose(form, `teamName/${team?.id ?? "new"}`);
  const { mutate, isPending, error } = useMutation({ mutationFn: saveName, onSuccess: onClose });
  const submitForm = handleSubmit(({ name }) => {
    if (!isPending) {
      mutate(name.trim());
    }
  });

  return (
    <SheetForm>
      <FormTextField
        control={control}
        name="name"
        rules={{ validate: (name) => name.trim() !== "" || translate("common.nameRequired") }}
        label={translate("team.name")}
        maxLength={MAX_TEAM_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <SubmitButton label={submitLabel} isPending={isPending} error={error} onPress={submitForm} />
    </SheetForm>
  );
}
