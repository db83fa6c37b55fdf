import type { ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import { useAuthStore } from "@/data/auth/hooks";
import { useTranslate } from "@/i18n";

import { AuthLayout } from "./AuthLayout";

export function AccountDeletedNotice(): ReactElement {
  const translate = useTranslate();
  const authStore = useAuthStore();
  return (
    <AuthLayout
      icon="person-remove-outline"
      title={translate("auth.deleted.title")}
      message={translate("auth.deleted.message")}
      footer={
        <Button
          label={translate("auth.backToSignIn")}
          onPress={() => authStore.dismissDeletionNotice()}
        />
      }
    />
  );
}
