import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { UsageMeter } from "@/components/feedback/UsageMeter";
import { Badge } from "@/components/primitives/Badge";
import { Card } from "@/components/primitives/Card";
import { Text } from "@/components/primitives/Text";
import { useToday } from "@/data/hooks/clock";
import { useCurrentUser } from "@/data/hooks/rows";
import { useOpenTaskCount } from "@/features/actions/open-task-count";
import { StorageMeter } from "@/features/files/StorageMeter";
import { useFormatters, useTranslate } from "@/i18n";
import { countDaysBetween, getDateInZone } from "@/lib/time";
import type { Plan } from "@/services/billing";
import { spacing } from "@/theme";

import { RowUsageMeters } from "./RowUsageMeters";

export function CurrentPlanCard({ plan }: { plan: Plan }): ReactElement {
  const translate = useTranslate();
  const validity = useValidityText(plan);
  // Counted on the device, so that tasks added offline are included.
  const openCount = useOpenTaskCount();
  const { openTaskLimit, storageUsedBytes, storageLimitBytes } = plan;

  return (
    <Card>
      <View>
        <View style={styles.header}>
          <Text role="heading" variant="title" style={styles.title}>
            {translate(`more.tiers.${plan.tier}`)}
          </Text>
          <Badge label={translate("plan.yourPlan")} />
        </View>
        <Text variant="label" color="textSecondary">
          {validity}
        </Text>
      </View>
      <UsageMeter
        label={translate("plan.openTasks")}
        value={
          openTaskLimit === null
            ? translate("plan.countWithoutLimit", { openCount })
            : `${openCount}/${openTaskLimit}`
        }
        usedFraction={openTaskLimit === null ? undefined : openCount / openTaskLimit}
      />
      <StorageMeter usedBytes={storageUsedBytes} limitBytes={storageLimitBytes} />
      <RowUsageMeters plan={plan} />
    </Card>
  );
}

function useValidityText({ tier, trialEndsAt, premiumUntil }: Plan): string {
  const translate = useTranslate();
  const { formatShortDate } = useFormatters();
  const { timeZone } = useCurrentUser();
  const today = useToday();

  const endsAt = { free: null, trial: trialEndsAt, premium: premiumUntil }[tier];
  if (endsAt === null) {
    return translate("plan.noTimeLimit");
  }
  const endDate = getDateInZone(Date.parse(endsAt), timeZone);
  const count = countDaysBetween(today, endDate);
  return count > 0
    ? translate("plan.daysLeft", { count, date: formatShortDate(endDate, today) })
    : translate("plan.endsToday");
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  title: { flex: 1 },
});
