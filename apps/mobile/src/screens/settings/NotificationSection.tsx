import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SectionHeader } from "@/components/lists/SectionHeader";
import { SwitchRow } from "@/components/lists/SwitchRow";
import { useCurrentUser } from "@/data/hooks/rows";
import { ExactAlarmRow } from "@/features/notifications/ExactAlarmRow";
import { NotificationPermissionCard } from "@/features/notifications/NotificationPermissionCard";
import { REMINDER_OFFSETS_MINUTES } from "@/features/pickers/ReminderPickerSheet";
import { useDescribeReminder } from "@/features/pickers/use-describe-reminder";
import { useUpdateUser } from "@/features/settings/use-update-user";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { ChoiceRow } from "./ChoiceRow";

const TOGGLES = [
  { field: "notifyReminders", icon: "alarm-outline" },
  { field: "notifyAssignments", icon: "checkmark-circle-outline" },
  { field: "notifyComments", icon: "chatbubble-outline" },
  { field: "notifyTeam", icon: "people-outline" },
  { field: "notifyByEmail", icon: "mail-outline" },
] as const;

export function NotificationSection(): ReactElement {
  const translate = useTranslate();
  const describeReminder = useDescribeReminder();
  const updateUser = useUpdateUser();
  const user = useCurrentUser();
  return (
    <>
      <SectionHeader title={translate("settings.sections.notifications")} />
      <NotificationPermissionCard style={styles.card} />
      <ExactAlarmRow />
      <ChoiceRow
        icon="notifications-outline"
        title={translate("settings.defaultReminder")}
        value={user.defaultReminderMinutes}
        options={[null, ...REMINDER_OFFSETS_MINUTES]}
        getLabel={(reminderMinutesBefore) =>
          describeReminder({ reminderAt: null, reminderMinutesBefore }) ?? translate("common.none")
        }
        onChange={(defaultReminderMinutes) => updateUser({ defaultReminderMinutes })}
      />
      {TOGGLES.map(({ field, icon }) => (
        <SwitchRow
          key={field}
          icon={icon}
          title={translate(`settings.${field}.title`)}
          subtitle={translate(`settings.${field}.hint`)}
          value={user[field]}
          onValueChange={(isEnabled) => updateUser({ [field]: isEnabled })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
