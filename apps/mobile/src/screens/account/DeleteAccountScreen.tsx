import { router } from "expo-router";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { Button } from "@/components/buttons/Button";
import { useDialog } from "@/components/dialogs/use-dialog";
import { NoticeCard } from "@/components/feedback/NoticeCard";
import { FormScreen } from "@/components/layout/FormScreen";
import { useCurrentUser } from "@/data/hooks/rows";
import { PasswordField } from "@/features/account/PasswordField";
import { useFieldErrors } from "@/features/account/use-field-errors";
import { SubmitButton } from "@/features/errors/SubmitButton";
import { useTranslate } from "@/i18n";

import { useDeleteAccount } from "./use-delete-account";

export function DeleteAccountScreen(): ReactElement {
  const translate = useTranslate();
  const dialog = useDialog();
  const { email } = useCurrentUser();
  const { control, handleSubmit } = useForm({ defaultValues: { currentPassword: "" } });

  const { mutate, isPending, error } = useDeleteAccount();
  const { passwordError, formError } = useFieldErrors(error);
  const submitForm = handleSubmit(async ({ currentPassword }) => {
    const isConfirmed = await dialog.confirm({
      title: translate("account.delete.confirmTitle"),
      message: translate("account.delete.confirmMessage", { email }),
      confirmLabel: translate("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(currentPassword);
    }
  });

  return (
    <FormScreen
      title={translate("account.delete.title")}
      footer={
        <>
          <SubmitButton
            isDestructive
            label={translate("account.delete.submit")}
            isPending={isPending}
            error={formError}
            onPress={submitForm}
          />
          <Button
            variant="plain"
            label={translate("account.delete.exportFirst")}
            onPress={() => router.navigate("/export")}
          />
        </>
      }
    >
      <NoticeCard
        icon="warning-outline"
        title={translate("account.delete.warningTitle")}
        message={translate("account.delete.warningMessage")}
      />
      <PasswordField
        control={control}
        name="currentPassword"
        label={translate("account.currentPassword")}
        error={passwordError}
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
