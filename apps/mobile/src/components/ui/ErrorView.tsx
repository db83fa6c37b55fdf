import type { ReactElement } from "react";

import { useTranslate } from "@/i18n";

import { EmptyState } from "./EmptyState";

type ErrorViewProps = { title?: string; message?: string; onRetry: () => void };

export function ErrorView({ title, message, onRetry }: ErrorViewProps): ReactElement {
  const translate = useTranslate();
  return (
    <EmptyState
      icon="alert-circle-outline"
      iconColor="error"
      title={title ?? translate("common.errorTitle")}
      message={message}
      action={{ label: translate("common.retry"), onPress: onRetry }}
    />
  );
}
