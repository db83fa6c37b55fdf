import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm, useFormState } from "react-hook-form";

import { FormScreen } from "@/components/layout/FormScreen";
import { Text } from "@/components/primitives/Text";
import { useApiClient } from "@/data/auth/hooks";
import { useCurrentUser } from "@/data/hooks/rows";
import { useSendRequestAndSync } from "@/data/hooks/use-send-request-and-sync";
import type { Schemas } from "@/domain/tables/rows";
import { EmailField } from "@/features/account/EmailField";
import { PasswordField } from "@/features/account/PasswordField";
import { useFieldErrors } from "@/features/account/use-field-errors";
import { SubmitButton } from "@/features/errors/SubmitButton";
import { useCloseForm } from "@/features/forms/use-close-form";
import { useDraftUntilClose } from "@/features/forms/use-draft-until-close";
import { useTranslate } from "@/i18n";

export function ChangeEmailScreen(): ReactElement {
  const translate = useTranslate();
  const api = useApiClient();
  const sendRequestAndSync = useSendRequestAndSync();
  const user = useCurrentUser();
  const form = useForm({
    // An unconfirmed address is prefilled, because it usually contains only a typo.
    defaultValues: { newEmail: user.emailConfirmed ? "" : user.email, currentPassword: "" },
  });
  const { control, handleSubmit, setError, setFocus } = form;
  useDraftUntilClose(form, "email", "currentPassword");
  const closeForm = useCloseForm(useFormState({ control }).isDirty);

  const { mutate, isPending, error } = useMutation({
    mutationFn: (body: Schemas["ChangeEmailRequest"]) =>
      sendRequestAndSync(api.POST("/account/email", { body })),
  });
  const { passwordError, emailError, formError } = useFieldErrors(error);
  const submitForm = handleSubmit(({ newEmail, currentPassword }) => {
    if (newEmail.trim().toLowerCase() === user.email) {
      setError(
        "newEmail",
        { message: translate("account.email.unchanged") },
        { shouldFocus: true },
      );
      return;
    }
    mutate(
      { newEmail: newEmail.trim(), currentPassword },
      { onSuccess: ({ email }) => closeForm(translate("account.email.done", { email })) },
    );
  });

  return (
    <FormScreen
      title={translate("account.email.title")}
      footer={
        <SubmitButton
          label={translate("common.save")}
          isPending={isPending}
          error={formError}
          onPress={submitForm}
        />
      }
    >
      <Text color="textSecondary">{translate("account.email.message")}</Text>
      <EmailField
        control={control}
        name="newEmail"
        label={translate("account.email.label")}
        error={emailError}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("currentPassword")}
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
