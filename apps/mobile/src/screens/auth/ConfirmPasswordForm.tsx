import { router } from "expo-router";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { Button } from "@/components/buttons/Button";
import { Text } from "@/components/primitives/Text";
import { useIsSignedIn } from "@/data/auth/hooks";
import { PasswordField } from "@/features/account/PasswordField";
import { useFieldErrors } from "@/features/account/use-field-errors";
import { SubmitButton } from "@/features/errors/SubmitButton";
import { useTranslate } from "@/i18n";

import { AuthLayout } from "./AuthLayout";

type ConfirmPasswordFormProps = {
  isPending: boolean;
  error: Error | null;
  onSubmit: (password: string) => void;
};

/** Confirms an address without the session of its account, which a third party may have created. */
export function ConfirmPasswordForm({
  isPending,
  error,
  onSubmit,
}: ConfirmPasswordFormProps): ReactElement {
  const translate = useTranslate();
  const hasOtherSession = useIsSignedIn();
  const { control, handleSubmit } = useForm({ defaultValues: { password: "" } });
  const { passwordError, formError } = useFieldErrors(error);
  const submitForm = handleSubmit(({ password }) => onSubmit(password));
  const scope = hasOtherSession ? "auth.confirm.otherAccount" : "auth.confirm.signedOut";
  const secondaryAction = hasOtherSession
    ? { label: translate("auth.openApp"), onPress: () => router.dismissTo("/") }
    : { label: translate("auth.confirm.reset"), onPress: () => router.replace("/forgot-password") };

  return (
    <AuthLayout
      title={translate("auth.confirm.title")}
      message={translate(`${scope}.message`)}
      footer={
        <>
          <SubmitButton
            label={translate("auth.confirm.submit")}
            isPending={isPending}
            error={formError}
            onPress={submitForm}
          />
          <Button variant="plain" size="small" {...secondaryAction} />
        </>
      }
    >
      <PasswordField
        control={control}
        name="password"
        label={translate("auth.password")}
        error={passwordError}
        onSubmitEditing={submitForm}
      />
      <Text variant="label" color="textSecondary">
        {translate(`${scope}.hint`)}
      </Text>
    </AuthLayout>
  );
}
