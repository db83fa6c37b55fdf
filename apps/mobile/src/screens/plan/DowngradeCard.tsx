import type { ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import { useDialog } from "@/components/dialogs/use-dialog";
import { ErrorMessage } from "@/components/feedback/ErrorMessage";
import { Card } from "@/components/primitives/Card";
import { Text } from "@/components/primitives/Text";
import { useTierMutation } from "@/data/hooks/use-plan";
import { useDescribeError } from "@/features/errors/use-describe-error";
import { useFormatters, useTranslate } from "@/i18n";
import type { Plan } from "@/services/billing";

export function DowngradeCard({ plan }: { plan: Plan }): ReactElement {
  const translate = useTranslate();
  const describeError = useDescribeError();
  const { formatBytes } = useFormatters();
  const dialog = useDialog();
  const { mutate: changeTier, isPending, error } = useTierMutation();
  const limit = String(plan.freeLimits.openTaskLimit);

  async function confirmDowngrade(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: translate("plan.downgradeTitle"),
      message: translate(plan.tier === "trial" ? "plan.endTrialMessage" : "plan.downgradeMessage", {
        limit,
      }),
      confirmLabel: translate("plan.downgrade"),
    });
    if (isConfirmed) {
      changeTier("free");
    }
  }

  return (
    <Card>
      <Text role="heading" variant="headline">
        {translate("more.tiers.free")}
      </Text>
      <Text color="textSecondary">
        {translate("plan.freeSummary", {
          limit,
          size: formatBytes(plan.freeLimits.storageLimitBytes),
        })}
      </Text>
      <Button
        variant="tinted"
        label={translate("plan.downgrade")}
        isLoading={isPending}
        onPress={confirmDowngrade}
      />
      {error && <ErrorMessage message={describeError(error)} />}
    </Card>
  );
}
