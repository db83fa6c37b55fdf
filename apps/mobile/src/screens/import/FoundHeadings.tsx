import type { ReactElement } from "react";

import { Card } from "@/components/primitives/Card";
import { Text } from "@/components/primitives/Text";
import { useTranslate } from "@/i18n";

export function FoundHeadings({ headings }: { headings: string[] }): ReactElement {
  const translate = useTranslate();

  return (
    <Card>
      <Text role="heading" aria-level={2} variant="label" weight="semibold" color="textSecondary">
        {translate("imports.foundHeadings")}
      </Text>
      <Text>{headings.join(" · ")}</Text>
    </Card>
  );
}
