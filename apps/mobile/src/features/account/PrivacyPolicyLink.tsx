import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useOpenUrl } from "@/components/links/use-open-url";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useTranslate } from "@/i18n";
import { useServices } from "@/services/provider";
import { sizes, spacing } from "@/theme";

/** Renders nothing unless the operator has published a policy. */
export function PrivacyPolicyLink(): ReactElement | null {
  const translate = useTranslate();
  const openUrl = useOpenUrl();
  const { privacyPolicyUrl } = useServices();
  if (!privacyPolicyUrl) {
    return null;
  }
  return (
    <Touchable role="link" onPress={() => openUrl(privacyPolicyUrl)} style={styles.link}>
      <Text variant="label" color="textSecondary" style={styles.text}>
        {translate("device.privacyPolicy")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: "center",
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  text: { textDecorationLine: "underline" },
});
