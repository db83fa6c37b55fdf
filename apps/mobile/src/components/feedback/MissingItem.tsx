import type { ReactElement } from "react";

import type { LabeledAction } from "@/components/buttons/Button";
import { useTranslate } from "@/i18n";
import { navigateBack } from "@/platform/navigation";

import { EmptyState } from "./EmptyState";

/** The content of a detail screen whose item no longer exists. */
export function MissingItem({ action }: { action?: LabeledAction }): ReactElement {
  const translate = useTranslate();
  return (
    <EmptyState
      icon="help-circle-outline"
      iconColor="textSecondary"
      title={translate("common.missingTitle")}
      message={translate("common.missingMessage")}
      action={action ?? { label: translate("common.goBack"), onPress: navigateBack }}
    />
  );
}
