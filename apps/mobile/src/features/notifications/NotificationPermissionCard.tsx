import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Button, type LabeledAction } from "@/components/buttons/Button";
import { NoticeCard } from "@/components/feedback/NoticeCard";
import { useTranslate } from "@/i18n";
import { useServices } from "@/services/provider";
import { spacing } from "@/theme";

import { useNotificationPermission } from "./use-notification-permission";

type NotificationPermissionCardProps = {
  /** Adds a "Not now" button. */
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** Offers to turn notifications on, or explains how to. Renders nothing once they are allowed. */
export function NotificationPermissionCard({
  onDismiss,
  style,
}: NotificationPermissionCardProps): ReactElement | null {
  const translate = useTranslate();
  const { openSettings } = useServices().push;
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === "granted") {
    return null;
  }

  const actions: LabeledAction[] = [];
  if (permission === "undetermined") {
    actions.push({ label: translate("notifications.turnOn"), onPress: requestPermission });
  } else if (openSettings) {
    actions.push({ label: translate("notifications.openSettings"), onPress: openSettings });
  }
  if (onDismiss) {
    actions.push({ label: translate("common.notNow"), onPress: onDismiss });
  }
  const reason = permission === "denied" && !openSettings ? "deniedInBrowser" : permission;

  return (
    <View style={style}>
      <NoticeCard
        icon={permission === "undetermined" ? "notifications-outline" : "notifications-off-outline"}
        title={translate(`notifications.titles.${permission}`)}
        message={translate(`notifications.explanations.${reason}`)}
      >
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="plain" size="small" {...action} />
            ))}
          </View>
        )}
      </NoticeCard>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    marginLeft: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
