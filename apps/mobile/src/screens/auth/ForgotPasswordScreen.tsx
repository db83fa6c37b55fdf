import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { unwrapResponse } from "@/api/client";
import { Button } from "@/components/buttons/Button";
import { useApiClient } from "@/data/auth/hooks";
import { EmailField } from "@/features/account/EmailField";
import { SubmitButton } from "@/features/errors/SubmitButton";
import { useTranslate } from "@/i18n";

import { AuthLayout } from "./AuthLayout";

export function ForgotPasswordScreen({ initialEmail }: { initialEmail: string }): ReactElement {
  const translate = useTranslate();
  const api = useApiClient();
  const { control, handleSubmit } = useForm({ defaultValues: { email: initialEmail } });

  const request = useMutation({
    mutationFn: (email: string) =>
      unwrapResponse(api.POST("/auth/forgot-password", { body: { email } })),
  });
  const submitForm = handleSubmit(({ email }) => request.mutate(email.trim()));
  const backAction = {
    label: translate("auth.backToSignIn"),
    onPress: () => router.dismissTo("/sign-in"),
  };

  if (request.isSuccess) {
    return (
      <AuthLayout
        icon="mail-outline"
        title={translate("auth.forgot.sentTitle")}
        message={translate("auth.forgot.sentMessage", { email: request.variables })}
        footer={<Button {...backAction} />}
      />
    );
  }
  return (
    <AuthLayout
      title={translate("auth.forgot.title")}
      message={translate("auth.forgot.message")}
      footer={
        <>
          <SubmitButton
            label={translate("auth.forgot.submit")}
            isPending={request.isPending}
            error={request.error}
            onPress={submitForm}
          />
          <Button variant="plain" size="small" {...backAction} />
        </>
      }
    >
      <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={submitForm} />
    </AuthLayout>
  );
}
