import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { ErrorMessage } from "@/components/feedback/ErrorMessage";
import { Card } from "@/components/primitives/Card";
import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { useRejectedChanges, useSyncControls } from "@/data/hooks/sync";
import { useTierMutation } from "@/data/hooks/use-plan";
import { STORAGE_LIMIT_REASONS } from "@/data/queue/pending-change";
import { useDescribeError } from "@/features/errors/use-describe-error";
import { useFormatters, useTranslate } from "@/i18n";
import type { Plan } from "@/services/billing";
import { sizes, spacing } from "@/theme";

const PLAN_LIMIT_REASONS = ["open_task_limit", ...STORAGE_LIMIT_REASONS];

export function PremiumCard({ plan }: { plan: Plan }): ReactElement {
  const translate = useTranslate();
  const describeError = useDescribeError();
  const { formatBytes } = useFormatters();
  const { mutate: changeTier, isPending, variables: requestedTier, error } = useTierMutation();
  const { retryChanges } = useSyncControls();
  const overLimitChangeIds = useRejectedChanges()
    .filter(({ rejection }) => PLAN_LIMIT_REASONS.includes(rejection.reason))
    .map(({ id }) => id);

  function upgradeTier(tier: "trial" | "premium"): void {
    changeTier(tier, { onSuccess: () => void retryChanges(overLimitChangeIds) });
  }

  const isTrialOffered = ["eligible", "email_not_confirmed"].includes(plan.trialEligibility);
  const benefits = [
    translate("plan.unlimitedTasks"),
    translate("plan.storageBenefit", { size: formatBytes(plan.premiumLimits.storageLimitBytes) }),
    translate("plan.textBenefit", { size: formatBytes(plan.premiumLimits.textLimitBytes) }),
    translate("plan.keepEverything"),
  ];

  return (
    <Card isTinted>
      <View style={styles.row}>
        <Text role="heading" variant="title" style={styles.fill}>
          {translate(plan.tier === "free" ? "more.tiers.premium" : "plan.stayOnPremium")}
        </Text>
        <Icon name="sparkles" color="primary" />
      </View>
      {benefits.map((benefit) => (
        <View key={benefit} style={styles.row}>
          <Icon name="checkmark-circle" size={sizes.iconMedium} color="primary" />
          <Text style={styles.fill}>{benefit}</Text>
        </View>
      ))}
      <View style={styles.buttons}>
        {isTrialOffered && (
          <Button
            label={translate("plan.startTrial")}
            disabled={isPending || plan.trialEligibility !== "eligible"}
            isLoading={isPending && requestedTier === "trial"}
            onPress={() => upgradeTier("trial")}
          />
        )}
        {plan.isSelfServiceUpgradeEnabled ? (
          <Button
            variant={isTrialOffered || plan.tier === "trial" ? "surface" : "primary"}
            label={translate(plan.tier === "premium" ? "plan.renew" : "plan.upgrade")}
            disabled={isPending}
            isLoading={isPending && requestedTier === "premium"}
            onPress={() => upgradeTier("premium")}
          />
        ) : (
          <Text weight="medium">{translate("errors.codes.upgrade_unavailable")}</Text>
        )}
      </View>
      {error && <ErrorMessage message={describeError(error)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  fill: { flex: 1 },
  buttons: { gap: spacing.sm, marginTop: spacing.xs },
});
