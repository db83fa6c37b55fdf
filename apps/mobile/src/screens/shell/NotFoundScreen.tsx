import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/feedback/EmptyState";
import { StackScreen } from "@/components/layout/StackScreen";
import { useIsSignedIn } from "@/data/auth/hooks";
import { useTranslate } from "@/i18n";

export function NotFoundScreen(): ReactElement {
  const translate = useTranslate();
  const homePath = useIsSignedIn() ? "/" : "/sign-in";
  return (
    <StackScreen hasHeader={false}>
      <EmptyState
        icon="compass-outline"
        title={translate("shell.notFoundTitle")}
        action={{ label: translate("auth.openApp"), onPress: () => router.replace(homePath) }}
      />
    </StackScreen>
  );
}
