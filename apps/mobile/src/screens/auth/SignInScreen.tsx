import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { unwrapResponse } from "@/api/client";
import { hasErrorCode } from "@/api/errors";
import { useApiClient, useAuthState, useAuthStore } from "@/data/auth/hooks";
import type { Schemas } from "@/domain/tables/rows";
import { EmailField } from "@/features/account/EmailField";
import { PasswordField } from "@/features/account/PasswordField";
import { SubmitButton } from "@/features/errors/SubmitButton";
import { useTranslate } from "@/i18n";

import { AccountDeletedNotice } from "./AccountDeletedNotice";
import { AuthLayout } from "./AuthLayout";
import { AuthSwitchLink } from "./AuthSwitchLink";

export function SignInScreen(): ReactElement {
  return useAuthState().isAccountDeleted ? <AccountDeletedNotice /> : <SignInForm />;
}

function SignInForm(): ReactElement {
  const translate = useTranslate();
  const api = useApiClient();
  const authStore = useAuthStore();
  const { expiredEmail } = useAuthState();
  const { control, handleSubmit, getValues, setFocus } = useForm({
    defaultValues: { email: expiredEmail ?? "", password: "" },
  });

  const { mutate, isPending, error } = useMutation({
    mutationFn: async (body: Schemas["SignInRequest"]) =>
      authStore.startSession(await unwrapResponse(api.POST("/auth/signin", { body }))),
  });
  const submitForm = handleSubmit((values) => mutate(values));
  const isMismatch = hasErrorCode(error, "invalid_credentials");

  function openWithEmail(pathname: "/sign-up" | "/forgot-password"): void {
    router.navigate({ pathname, params: { email: getValues("email").trim() || undefined } });
  }

  return (
    <AuthLayout
      title={translate("auth.signIn.title")}
      message={translate(expiredEmail ? "auth.signIn.expired" : "auth.signIn.message")}
      footer={
        <>
          <SubmitButton
            label={translate("auth.signIn.submit")}
            isPending={isPending}
            error={isMismatch ? null : error}
            onPress={submitForm}
          />
          <AuthSwitchLink
            question={translate("auth.signIn.newHere")}
            label={translate("auth.signIn.createAccount")}
            onPress={() => openWithEmail("/sign-up")}
          />
        </>
      }
    >
      <EmailField
        control={control}
        name="email"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <PasswordField
        control={control}
        name="password"
        label={translate("auth.password")}
        labelAction={{
          label: translate("auth.signIn.forgot"),
          onPress: () => openWithEmail("/forgot-password"),
        }}
        error={isMismatch ? translate("errors.codes.invalid_credentials") : undefined}
        onSubmitEditing={submitForm}
      />
    </AuthLayout>
  );
}
