import type { ReactElement } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { useHeaderHairline } from "@/components/lists/use-header-hairline";
import { Text, type TextProps } from "@/components/primitives/Text";
import { lightColors, radius, sizes, spacing, typography, useTheme } from "@/theme";
import { useIsNarrowWindow } from "@/theme/window-size";

import type { DocumentRow, StatementDocument } from "./statement-document";

/** The width of an average character, as a share of the font size. */
const CHARACTER_WIDTH = 0.64;
const MAX_PERSON_LINE_LENGTH = 9;

/** The statement on one long page, which is white in both themes. */
export function StatementPreview({ statement }: { statement: StatementDocument }): ReactElement {
  const hairlineProps = useHeaderHairline();
  const { fontScale } = useWindowDimensions();
  const { colors } = useTheme();
  const { headings, rows, total } = statement;
  // Rows are laid out separately, so a column takes the width of its longest text.
  const getColumnWidth = (getText: (row: DocumentRow) => string | undefined): number => {
    const lengths = [headings, ...rows, total].map((row) => getText(row)?.length ?? 0);
    const maxLength = lengths.reduce((first, second) => Math.max(first, second));
    return maxLength * CHARACTER_WIDTH * typography.micro.fontSize * fontScale;
  };
  const widths = {
    date: getColumnWidth((row) => row.date),
    person: getColumnWidth((row) => row.person?.slice(0, MAX_PERSON_LINE_LENGTH)),
    figures: total.figures.map((_, index) => getColumnWidth((row) => row.figures[index])),
  };

  const listHeader = (
    <>
      <View style={[styles.paper, styles.top]}>
        <View style={styles.letterhead}>
          <View>
            <PaperText role="heading" aria-level={2} variant="headline" color={lightColors.primary}>
              {statement.title}
            </PaperText>
            <PaperText>{statement.dateRange}</PaperText>
          </View>
          <Address lines={statement.sender} align="right" />
        </View>
        <Address lines={statement.recipient} align="left" />
      </View>
      <PreviewRow row={headings} widths={widths} kind="headings" />
    </>
  );

  return (
    <FlatList
      {...hairlineProps}
      data={rows}
      keyExtractor={(_row, index) => String(index)}
      {...LONG_LIST_PROPS}
      renderItem={({ item }) => <PreviewRow row={item} widths={widths} kind="line" />}
      ListHeaderComponent={listHeader}
      ListFooterComponent={
        <>
          <PreviewRow row={total} widths={widths} kind="total" />
          <View style={[styles.paper, styles.bottom]} />
        </>
      }
      ListFooterComponentStyle={styles.footer}
      style={[hairlineProps.style, { backgroundColor: colors.controlBackground }]}
      contentContainerStyle={styles.content}
    />
  );
}

function PaperText(props: TextProps): ReactElement {
  return <Text variant="micro" color={lightColors.textPrimary} {...props} />;
}

function Address({ lines, align }: { lines: string[]; align: "left" | "right" }): ReactElement {
  return (
    <View style={styles.address}>
      {lines.map((line, index) => (
        <PaperText key={index} align={align} weight={index === 0 ? "semibold" : undefined}>
          {line}
        </PaperText>
      ))}
    </View>
  );
}

type PreviewRowProps = {
  row: DocumentRow;
  widths: { date: number; person: number; figures: number[] };
  kind: keyof typeof TEXT_PROPS;
};

const TEXT_PROPS = {
  headings: { color: lightColors.textSecondary },
  line: {},
  total: { weight: "semibold" },
} satisfies Record<string, TextProps>;

function PreviewRow({ row, widths, kind }: PreviewRowProps): ReactElement {
  const textProps = TEXT_PROPS[kind];
  const hasPersonColumn = !useIsNarrowWindow();
  return (
    <View style={styles.paper}>
      <View accessible style={[styles.row, styles[kind]]}>
        {row.date !== "" && (
          <PaperText {...textProps} style={{ minWidth: widths.date }}>
            {row.date}
          </PaperText>
        )}
        <View style={styles.work}>
          <PaperText {...textProps}>{row.work}</PaperText>
          {row.person && !hasPersonColumn ? (
            <PaperText color={lightColors.textSecondary}>{row.person}</PaperText>
          ) : null}
          {row.note !== "" && <PaperText color={lightColors.textSecondary}>{row.note}</PaperText>}
        </View>
        {row.person && hasPersonColumn ? (
          <PaperText {...textProps} style={{ width: widths.person }}>
            {row.person}
          </PaperText>
        ) : null}
        {row.figures.map((figure, index) => (
          <PaperText
            key={index}
            {...textProps}
            align="right"
            isTabular
            style={{ minWidth: widths.figures[index] }}
          >
            {figure}
          </PaperText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: spacing.md },
  footer: { flexGrow: 1 },
  paper: {
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.lg,
    borderLeftWidth: sizes.hairline,
    borderRightWidth: sizes.hairline,
    borderColor: lightColors.separator,
    backgroundColor: lightColors.surface,
  },
  top: {
    gap: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
    borderTopWidth: sizes.hairline,
    borderTopLeftRadius: radius.block,
    borderTopRightRadius: radius.block,
  },
  bottom: {
    flexGrow: 1,
    minHeight: spacing.xl,
    borderBottomWidth: sizes.hairline,
    borderBottomLeftRadius: radius.block,
    borderBottomRightRadius: radius.block,
  },
  letterhead: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  address: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
  row: { flexDirection: "row", gap: spacing.sm, paddingVertical: spacing.sm },
  headings: { paddingBottom: spacing.xs },
  line: { borderTopWidth: sizes.hairline, borderColor: lightColors.separator },
  total: { borderTopWidth: sizes.hairline, borderColor: lightColors.textPrimary },
  work: { flex: 1, gap: spacing.xxs },
});
