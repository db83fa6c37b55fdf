import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import { useIsSignedIn } from "@/data/auth/hooks";
import { useTranslate } from "@/i18n";

/** Leaves a screen that an e-mail link opened, with or without a session. */
export function OpenAppButton(): ReactElement {
  const translate = useTranslate();
  const isSignedIn = useIsSignedIn();
  return (
    <Button
      label={translate("auth.openApp")}
      onPress={() => router.dismissTo(isSignedIn ? "/" : "/sign-in")}
    />
  );
}
