import { compact } from "es-toolkit";
import type { ReactElement, ReactNode } from "react";

import { ListRow, type ListRowProps } from "@/components/lists/ListRow";
import { Text, type TextProps } from "@/components/primitives/Text";
import { findExcerpt, splitByMatches } from "@/domain/search/highlight";
import { createThemedStyles } from "@/theme";

type SearchResultRowProps = Pick<
  ListRowProps,
  "icon" | "leading" | "value" | "isMarked" | "onPress"
> & {
  query: string;
  title: string;
  metadata?: ReactNode;
  /** The row's other searched texts. The first that matches `query` is shown as an excerpt. */
  details: (string | null)[];
};

export function SearchResultRow({
  query,
  title,
  metadata,
  details,
  ...rowProps
}: SearchResultRowProps): ReactElement {
  const excerpt = compact(details)
    .map((detail) => findExcerpt(detail, query))
    .find(Boolean);
  return (
    <ListRow
      {...rowProps}
      title={<HighlightedText variant="row" text={title} query={query} />}
      subtitle={
        <>
          {excerpt !== undefined && (
            <Text variant="label" color="textSecondary" numberOfLines={1}>
              <HighlightedText variant="label" text={excerpt} query={query} />
            </Text>
          )}
          {metadata}
        </>
      }
    />
  );
}

type HighlightedTextProps = Pick<TextProps, "variant"> & { text: string; query: string };

function HighlightedText({ variant, text, query }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  return splitByMatches(text, query).map((span, index) =>
    span.isMatch ? (
      <Text key={index} variant={variant} weight="semibold" color="primary" style={styles.match}>
        {span.text}
      </Text>
    ) : (
      span.text
    ),
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: { backgroundColor: colors.primaryTint },
}));
