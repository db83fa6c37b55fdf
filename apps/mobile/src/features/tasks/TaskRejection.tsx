import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { ErrorMessage } from "@/components/ui/ErrorMessage";
import type { RejectedChange } from "@/data/store/pending-change";
import { useSyncControls } from "@/data/sync/hooks";
import { useDescribeRejection } from "@/features/errors/use-describe-rejection";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

type RejectionProps = { change: RejectedChange };

export function RejectionReason({ change }: RejectionProps): ReactElement {
  const describeRejection = useDescribeRejection();
  return <ErrorMessage message={describeRejection(change.rejection)} />;
}

export function RetryButton({ change }: RejectionProps): ReactElement {
  const translate = useTranslate();
  const { retryChange } = useSyncControls();
  return (
    <Button
      variant="plain"
      size="small"
      label={translate("common.retry")}
      onPress={() => retryChange(change.id)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { paddingRight: spacing.screen },
});
