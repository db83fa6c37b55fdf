import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { unwrapResponse } from "@/api/client";
import { FormTextField } from "@/components/inputs/FormTextField";
import { useToast } from "@/components/toasts/use-toast";
import { useApiClient, useAuthStore } from "@/data/auth/hooks";
import { MAX_DISPLAY_NAME_LENGTH } from "@/domain/tables/field-limits";
import type { Schemas } from "@/domain/tables/rows";
import { EmailField } from "@/features/account/EmailField";
import { PasswordField } from "@/features/account/PasswordField";
import { PrivacyPolicyLink } from "@/features/account/PrivacyPolicyLink";
import { useFieldErrors } from "@/features/account/use-field-errors";
import { SubmitButton } from "@/features/errors/SubmitButton";
import { useShowSetupCard } from "@/features/onboarding/setup-preference";
import { getDeviceLocaleSettings, useTranslate } from "@/i18n";

import { AuthLayout } from "./AuthLayout";
import { AuthSwitchLink } from "./AuthSwitchLink";

export function SignUpScreen({ initialEmail }: { initialEmail: string }): ReactElement {
  const translate = useTranslate();
  const { showToast } = useToast();
  const showSetupCard = useShowSetupCard();
  const api = useApiClient();
  const authStore = useAuthStore();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { displayName: "", email: initialEmail, password: "" },
  });

  const { mutate, isPending, error } = useMutation({
    mutationFn: async (body: Schemas["SignUpRequest"]) =>
      authStore.startSession(await unwrapResponse(api.POST("/auth/signup", { body }))),
    onSuccess: () => {
      showSetupCard();
      showToast({ message: translate("auth.signUp.confirmHint") });
    },
  });
  const submitForm = handleSubmit(({ displayName, ...credentials }) =>
    mutate({
      ...credentials,
      ...getDeviceLocaleSettings(),
      displayName: displayName.trim() || null,
    }),
  );
  const { emailError, formError } = useFieldErrors(error);

  return (
    <AuthLayout
      title={translate("auth.signUp.title")}
      message={translate("auth.signUp.message")}
      footer={
        <>
          <SubmitButton
            label={translate("auth.signUp.submit")}
            isPending={isPending}
            error={formError}
            onPress={submitForm}
          />
          <AuthSwitchLink
            question={translate("auth.signUp.haveAccount")}
            label={translate("auth.signIn.submit")}
            onPress={() => router.dismissTo("/sign-in")}
          />
          <PrivacyPolicyLink />
        </>
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label={translate("auth.name")}
        placeholder={translate("auth.namePlaceholder")}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("email")}
      />
      <EmailField
        control={control}
        name="email"
        error={emailError}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={translate("auth.password")}
        onSubmitEditing={submitForm}
      />
    </AuthLayout>
  );
}
