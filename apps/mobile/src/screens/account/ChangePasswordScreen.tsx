import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { unwrapResponse } from "@/api/client";
import { FormScreen } from "@/components/layout/FormScreen";
import { Text } from "@/components/primitives/Text";
import { useApiClient } from "@/data/auth/hooks";
import type { Schemas } from "@/domain/tables/rows";
import { PasswordField } from "@/features/account/PasswordField";
import { useFieldErrors } from "@/features/account/use-field-errors";
import { SubmitButton } from "@/features/errors/SubmitButton";
import { useCloseForm } from "@/features/forms/use-close-form";
import { useTranslate } from "@/i18n";

export function ChangePasswordScreen(): ReactElement {
  const translate = useTranslate();
  const api = useApiClient();
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: { currentPassword: "", newPassword: "" },
  });
  const closeForm = useCloseForm(formState.isDirty);

  const { mutate, isPending, error } = useMutation({
    mutationFn: (body: Schemas["ChangePasswordRequest"]) =>
      unwrapResponse(api.POST("/account/password", { body })),
  });
  const { passwordError, formError } = useFieldErrors(error);
  const submitForm = handleSubmit((values) =>
    mutate(values, { onSuccess: () => closeForm(translate("account.password.done")) }),
  );

  return (
    <FormScreen
      title={translate("account.password.title")}
      footer={
        <SubmitButton
          label={translate("common.save")}
          isPending={isPending}
          error={formError}
          onPress={submitForm}
        />
      }
    >
      <Text color="textSecondary">{translate("auth.reset.message")}</Text>
      <PasswordField
        control={control}
        name="currentPassword"
        label={translate("account.currentPassword")}
        error={passwordError}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("newPassword")}
      />
      <PasswordField
        isNew
        control={control}
        name="newPassword"
        label={translate("auth.newPassword")}
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
