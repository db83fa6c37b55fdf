import type { ReactElement } from "react";

import type { LabeledAction } from "@/components/buttons/Button";
import { useTranslate } from "@/i18n";

import { EmptyState } from "./EmptyState";

type ErrorViewProps = {
  title?: string;
  message?: string;
  secondaryAction?: LabeledAction;
  onRetry: () => void;
};

export function ErrorView({
  title,
  message,
  secondaryAction,
  onRetry,
}: ErrorViewProps): ReactElement {
  const translate = useTranslate();
  return (
    <EmptyState
      icon="alert-circle-outline"
      iconColor="error"
      title={title ?? translate("common.errorTitle")}
      message={message}
      action={{ label: translate("common.retry"), onPress: onRetry }}
      secondaryAction={secondaryAction}
    />
  );
}
