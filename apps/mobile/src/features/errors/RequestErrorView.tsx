import type { ReactElement } from "react";

import { ConnectionError } from "@/api/errors";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ErrorView } from "@/components/feedback/ErrorView";
import { useTranslate } from "@/i18n";

import { useDescribeError } from "./use-describe-error";

type RequestErrorViewProps = { error: Error; onRetry: () => void };

/** Replaces content whose request failed. A network failure is displayed as being offline. */
export function RequestErrorView({ error, onRetry }: RequestErrorViewProps): ReactElement {
  const translate = useTranslate();
  const describeError = useDescribeError();
  if (error instanceof ConnectionError) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        iconColor="textSecondary"
        title={translate("shell.cannotConnect")}
        message={translate("errors.retryWhenOnline")}
        action={{ label: translate("common.retry"), onPress: onRetry }}
      />
    );
  }
  return <ErrorView message={describeError(error)} onRetry={onRetry} />;
}
