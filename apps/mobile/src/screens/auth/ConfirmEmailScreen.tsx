import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { unwrapResponse } from "@/api/client";
import { hasErrorCode } from "@/api/errors";
import { useApiClient, useIsSignedIn, useOptionalUser } from "@/data/auth/hooks";
import { isTrialAvailable } from "@/features/account/trial";
import { SubmitButton } from "@/features/errors/SubmitButton";
import { useTranslate } from "@/i18n";

import { AuthLayout } from "./AuthLayout";
import { ConfirmPasswordForm } from "./ConfirmPasswordForm";
import { OpenAppButton } from "./OpenAppButton";

/** Mail scanners open links, so the single-use `token` is submitted by a button and not on load. */
export function ConfirmEmailScreen({ token }: { token: string }): ReactElement {
  const translate = useTranslate();
  const api = useApiClient();
  const isSignedIn = useIsSignedIn();
  const user = useOptionalUser();
  const {
    mutate,
    isPending,
    isSuccess,
    error,
    variables: password,
  } = useMutation({
    mutationFn: (password: string | null) =>
      unwrapResponse(api.POST("/auth/confirm", { body: { token, password } })),
  });

  if (isSuccess) {
    // With a `password`, the confirmed account is not that of `user`.
    const hasTrial = !password && user && isTrialAvailable(user);
    return (
      <AuthLayout
        icon="checkmark"
        title={translate("auth.confirm.doneTitle")}
        message={translate(hasTrial ? "auth.confirm.doneTrialMessage" : "auth.confirm.doneMessage")}
        footer={<OpenAppButton />}
      />
    );
  }
  if (token === "" || hasErrorCode(error, "invalid_token")) {
    return (
      <AuthLayout
        icon="link-outline"
        iconColor="warning"
        title={translate("auth.invalidLinkTitle")}
        message={translate("auth.confirm.invalidMessage")}
        footer={<OpenAppButton />}
      />
    );
  }
  if (!isSignedIn || password || hasErrorCode(error, "wrong_password")) {
    return (
      <ConfirmPasswordForm
        isPending={isPending}
        error={password ? error : null}
        onSubmit={mutate}
      />
    );
  }
  return (
    <AuthLayout
      title={translate("auth.confirm.title")}
      message={translate("auth.confirm.message")}
      footer={
        <SubmitButton
          label={translate("auth.confirm.submit")}
          isPending={isPending}
          error={error}
          onPress={() => mutate(null)}
        />
      }
    />
  );
}
