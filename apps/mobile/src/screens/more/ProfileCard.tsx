import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@/components/feedback/ProgressBar";
import { Avatar } from "@/components/primitives/Avatar";
import { Badge } from "@/components/primitives/Badge";
import { Card } from "@/components/primitives/Card";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useCurrentUser } from "@/data/hooks/rows";
import { useOpenTaskCount } from "@/features/actions/open-task-count";
import { useTranslate } from "@/i18n";
import { radius, spacing } from "@/theme";

const AVATAR_SIZE = 48;

export function ProfileCard(): ReactElement {
  const translate = useTranslate();
  const user = useCurrentUser();
  return (
    <Touchable onPress={() => router.navigate("/plan")} style={styles.button}>
      <Card>
        <View style={styles.row}>
          <Avatar name={user.displayName} size={AVATAR_SIZE} color="primary" />
          <View style={styles.fill}>
            <Text variant="headline" numberOfLines={1}>
              {user.displayName}
            </Text>
            <Text variant="label" color="textSecondary" numberOfLines={1}>
              {user.email}
            </Text>
          </View>
          <Badge label={translate(`more.tiers.${user.tier}`)} />
        </View>
        {user.openTaskLimit !== null && <OpenTaskMeter limit={user.openTaskLimit} />}
      </Card>
    </Touchable>
  );
}

function OpenTaskMeter({ limit }: { limit: number }): ReactElement {
  const translate = useTranslate();
  const openCount = useOpenTaskCount();
  const label = translate("more.openTasksOfLimit", { openCount, limit });
  return (
    <View style={styles.row}>
      <ProgressBar
        progress={openCount / limit}
        label={label}
        color={openCount >= limit ? "warning" : "primary"}
        style={styles.fill}
      />
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.card },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  fill: { flex: 1 },
});
