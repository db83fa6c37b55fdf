import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { unwrapResponse } from "@/api/client";
import { useApiClient } from "@/data/auth/hooks";
import { hasErrorCode } from "@/features/errors/error-code";
import { SubmitButton } from "@/features/errors/SubmitButton";
import { useTranslate } from "@/i18n";

import { AuthLayout } from "./AuthLayout";
import { OpenAppButton } from "./OpenAppButton";

/** Mail scanners open links, so the single-use `token` is submitted by a button and not on load. */
export function ConfirmEmailScreen({ token }: { token: string }): ReactElement {
  const translate = useTranslate();
  const api = useApiClient();
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: () => unwrapResponse(api.POST("/auth/confirm", { body: { token } })),
  });

  if (isSuccess) {
    return (
      <AuthLayout
        icon="checkmark"
        title={translate("auth.confirm.doneTitle")}
        message={translate("auth.confirm.doneMessage")}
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
  return (
    <AuthLayout
      title={translate("auth.confirm.title")}
      message={translate("auth.confirm.message")}
      footer={
        <SubmitButton
          label={translate("auth.confirm.submit")}
          isPending={isPending}
          error={error}
          onPress={() => mutate()}
        />
      }
    />
  );
}
