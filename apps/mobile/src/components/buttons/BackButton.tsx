import type { ReactElement } from "react";

import { useTranslate } from "@/i18n";
import { navigateBack } from "@/platform/navigation";

import { IconButton } from "./IconButton";

export function BackButton(): ReactElement {
  const translate = useTranslate();
  return (
    <IconButton
      icon="chevron-back"
      label={translate("common.back")}
      color="primary"
      onPress={navigateBack}
    />
  );
}
