import type { ReactElement } from "react";

import { Text } from "@/components/primitives/Text";
import { useFormatters, useTranslate } from "@/i18n";

/** Displayed when an input has reached its maximum length. */
export function LengthLimitNotice({ maxLength }: { maxLength: number }): ReactElement {
  const translate = useTranslate();
  const { formatNumber } = useFormatters();
  return (
    <Text role="alert" variant="label" color="warning">
      {translate("taskDetail.lengthLimit", { max: formatNumber(maxLength) })}
    </Text>
  );
}
