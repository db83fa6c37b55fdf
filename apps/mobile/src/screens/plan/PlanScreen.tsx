import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Skeleton } from "@/components/feedback/Skeleton";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { StackScreen } from "@/components/layout/StackScreen";
import { usePlan } from "@/data/hooks/use-plan";
import { ConfirmEmailCard } from "@/features/account/ConfirmEmailCard";
import { RequestErrorView } from "@/features/errors/RequestErrorView";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { CurrentPlanCard } from "./CurrentPlanCard";
import { DowngradeCard } from "./DowngradeCard";
import { PremiumCard } from "./PremiumCard";

export function PlanScreen(): ReactElement {
  const translate = useTranslate();
  return (
    <StackScreen title={translate("more.rows.plan")}>
      <PlanCards />
    </StackScreen>
  );
}

function PlanCards(): ReactElement {
  const { data: plan, error, refetch } = usePlan();

  if (!plan) {
    return error ? <RequestErrorView error={error} onRetry={() => refetch()} /> : <Skeleton />;
  }
  return (
    <ScreenScrollView contentContainerStyle={styles.cards}>
      <CurrentPlanCard plan={plan} />
      {(plan.tier !== "premium" || plan.premiumUntil !== null) && <PremiumCard plan={plan} />}
      {plan.trialEligibility === "email_not_confirmed" && <ConfirmEmailCard />}
      {plan.tier !== "free" && <DowngradeCard plan={plan} />}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, padding: spacing.screen, paddingTop: spacing.xs },
});
