import { router, useNavigation } from "expo-router";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { useToast } from "@/components/toasts/use-toast";
import { useIsSignedIn } from "@/data/auth/hooks";
import { type LinkRequest, openLinkRequest } from "@/features/link-requests/link-request";
import { useTranslate } from "@/i18n";
import { useTheme } from "@/theme";

type LinkScreenProps = { readRequest: () => Promise<LinkRequest> };

/** Passes a link's request to `LinkRequestSheets`, and returns to the screen under the link. */
export function LinkScreen({ readRequest }: LinkScreenProps): ReactElement {
  const translate = useTranslate();
  const { colors } = useTheme();
  const { showToast } = useToast();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();

  function leaveScreen(): void {
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace(isSignedIn ? "/" : "/sign-in");
    }
  }

  const handleLink = useEffectEvent(async () => {
    try {
      openLinkRequest(await readRequest());
      if (!isSignedIn) {
        showToast({ message: translate("links.signInFirst") });
      }
    } catch {
      showToast({ message: translate("links.unreadable") });
    }
    // Reading shared photos takes seconds, in which the user may have gone back.
    if (navigation.isFocused()) {
      leaveScreen();
    }
  });
  useEffect(() => void handleLink(), []);

  return (
    <ActivityIndicator
      aria-label={translate("common.loading")}
      color={colors.primary}
      style={StyleSheet.absoluteFill}
    />
  );
}
