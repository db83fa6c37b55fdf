import { useMutation } from "@tanstack/react-query";
import { Redirect, router } from "expo-router";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { unwrapResponse } from "@/api/client";
import { hasErrorCode } from "@/api/errors";
import { Button } from "@/components/buttons/Button";
import { useApiClient, useAuthStore, useIsSignedIn } from "@/data/auth/hooks";
import { PasswordField } from "@/features/account/PasswordField";
import { SubmitButton } from "@/features/errors/SubmitButton";
import { useTranslate } from "@/i18n";

import { AuthLayout } from "./AuthLayout";
import { OpenAppButton } from "./OpenAppButton";

export function ResetPasswordScreen({ token }: { token: string }): ReactElement {
  const translate = useTranslate();
  const api = useApiClient();
  const isSignedIn = useIsSignedIn();
  const authStore = useAuthStore();
  const { control, handleSubmit } = useForm({ defaultValues: { password: "" } });

  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: async (password: string) => {
      const request = api.POST("/auth/reset-password", { body: { token, password } });
      await authStore.startSession(await unwrapResponse(request));
    },
  });
  const submitForm = handleSubmit(({ password }) => mutate(password));

  if (isSuccess) {
    return <Redirect href="/" />;
  }
  if (token === "" || hasErrorCode(error, "invalid_token")) {
    return (
      <AuthLayout
        icon="link-outline"
        iconColor="warning"
        title={translate("auth.invalidLinkTitle")}
        message={translate("auth.reset.invalidMessage")}
        footer={
          isSignedIn ? (
            <OpenAppButton />
          ) : (
            <Button
              label={translate("auth.reset.requestLink")}
              onPress={() => router.replace("/forgot-password")}
            />
          )
        }
      />
    );
  }
  return (
    <AuthLayout
      title={translate("auth.reset.title")}
      message={translate("auth.reset.message")}
      footer={
        <SubmitButton
          label={translate("auth.reset.submit")}
          isPending={isPending}
          error={error}
          onPress={submitForm}
        />
      }
    >
      <PasswordField
        isNew
        control={control}
        name="password"
        label={translate("auth.newPassword")}
        onSubmitEditing={submitForm}
      />
    </AuthLayout>
  );
}
