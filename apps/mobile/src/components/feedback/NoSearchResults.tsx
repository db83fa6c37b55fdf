import type { ComponentProps, ReactElement } from "react";

import { useTranslate } from "@/i18n";

import { EmptyState } from "./EmptyState";

type NoSearchResultsProps = Partial<
  Pick<ComponentProps<typeof EmptyState>, "title" | "message" | "action">
> & { query: string };

export function NoSearchResults({ query, ...emptyStateProps }: NoSearchResultsProps): ReactElement {
  const translate = useTranslate();

  return (
    <EmptyState
      icon="search-outline"
      iconColor="textSecondary"
      title={translate("search.noResults", { query })}
      {...emptyStateProps}
    />
  );
}
