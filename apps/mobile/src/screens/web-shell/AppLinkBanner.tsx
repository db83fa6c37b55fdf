import { usePathname } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { IconButton } from "@/components/buttons/IconButton";
import { Text } from "@/components/primitives/Text";
import { useTranslate } from "@/i18n";
import { dismissAppLink, findAppLink } from "@/platform/browser/app-link";
import { createThemedStyles, sizes, spacing } from "@/theme";

/** Offers the phone app for a link that opened in a browser, as links in some mail apps do. */
export function AppLinkBanner(): ReactElement | null {
  const translate = useTranslate();
  const styles = useStyles();
  const pathname = usePathname();
  const [launchUrl] = useState(() => new URL(window.location.href));
  const [appLink, setAppLink] = useState<string | null>(null);
  useEffect(() => void findAppLink(launchUrl).then(setAppLink), [launchUrl]);

  function dismissBanner(): void {
    dismissAppLink();
    setAppLink(null);
  }

  if (!appLink || ![launchUrl.pathname, "/sign-in"].includes(pathname)) {
    return null;
  }
  return (
    <View role="banner" style={styles.banner}>
      <Text variant="label" style={styles.message}>
        {translate("device.appBanner.message")}
      </Text>
      <Button
        variant="plain"
        size="small"
        label={translate("device.appBanner.open")}
        onPress={() => window.location.assign(appLink)}
      />
      <IconButton
        icon="close"
        label={translate("common.close")}
        color="textSecondary"
        size={sizes.iconMedium}
        onPress={dismissBanner}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.screen,
    backgroundColor: colors.primaryTint,
  },
  message: { flex: 1 },
}));
