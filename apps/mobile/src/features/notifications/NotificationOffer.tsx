import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useDevicePreference } from "@/data/hooks/use-device-preference";
import { spacing } from "@/theme";

import { NotificationPermissionCard } from "./NotificationPermissionCard";
import { useNotificationPermission } from "./use-notification-permission";

/** Offers to enable notifications while the permission is undetermined, until it is dismissed. */
export function NotificationOffer(): ReactElement | null {
  const { permission } = useNotificationPermission();
  const [isDismissed, setIsDismissed] = useDevicePreference("isNotificationOfferDismissed", false);
  if (isDismissed || permission !== "undetermined") {
    return null;
  }
  return <NotificationPermissionCard onDismiss={() => setIsDismissed(true)} style={styles.card} />;
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.screen, marginTop: spacing.sm },
});
