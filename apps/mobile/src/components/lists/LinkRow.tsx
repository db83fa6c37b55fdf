import { type Href, router } from "expo-router";
import type { ReactElement } from "react";

import { useFormatters } from "@/i18n";

import { ListRow, type ListRowProps } from "./ListRow";

type LinkRowProps = ListRowProps & {
  href: Href;
  /** Shown as the row's value unless it is 0. */
  count?: number;
};

export function LinkRow({ href, count, ...rowProps }: LinkRowProps): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <ListRow
      hasChevron
      value={count ? formatNumber(count) : undefined}
      onPress={() => router.navigate(href)}
      {...rowProps}
    />
  );
}
