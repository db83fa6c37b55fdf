import { type ReactElement, useMemo } from "react";
import { Text as NativeText, Platform, View } from "react-native";

import { Icon } from "@/components/primitives/Icon";
import { Text, type TextProps } from "@/components/primitives/Text";
import { type MarkdownBlock, parseMarkdown, type TextRun } from "@/lib/markdown";
import {
  createThemedStyles,
  fontWeights,
  MAX_INDENT_LEVELS,
  radius,
  sizes,
  spacing,
  typography,
} from "@/theme";

import { useOpenUrl } from "./use-open-url";

type BlockTextProps = Pick<TextProps, "color" | "selectable">;

/** Renders basic Markdown. Only web and e-mail links can be tapped, and no image is loaded. */
export function MarkdownText({
  text,
  ...textProps
}: BlockTextProps & { text: string }): ReactElement {
  const styles = useStyles();
  const blocks = useMemo(() => parseMarkdown(text), [text]);
  return (
    <View style={styles.blocks}>
      {blocks.map((block, index) => (
        <Block key={index} block={block} {...textProps} />
      ))}
    </View>
  );
}

function Block({ block, ...textProps }: BlockTextProps & { block: MarkdownBlock }): ReactElement {
  const styles = useStyles();
  const { kind, runs, listDepth, isQuoted, marker } = block;
  if (kind === "space" || kind === "rule") {
    return <View style={styles[kind]} />;
  }

  const minWidth = Math.min(listDepth, MAX_INDENT_LEVELS) * LIST_INDENT;
  return (
    <View style={[styles.block, isQuoted && styles.quote]}>
      {listDepth > 0 && (
        <View style={[styles.marker, { minWidth }]}>
          {marker !== undefined && <ListMarker marker={marker} />}
        </View>
      )}
      <Text {...textProps} style={[styles.text, kind !== "paragraph" && styles[kind]]}>
        {runs.map((run, index) => (
          <Run key={index} run={run} />
        ))}
      </Text>
    </View>
  );
}

function ListMarker({ marker }: Pick<MarkdownBlock, "marker">): ReactElement {
  const styles = useStyles();
  if (marker === "checked" || marker === "unchecked") {
    const name = marker === "checked" ? "checkbox-outline" : "square-outline";
    return <Icon name={name} size={sizes.iconSmall} style={styles.checkbox} />;
  }
  return <Text isTabular>{marker === "bullet" ? "•" : `${marker}.`}</Text>;
}

function Run({ run: { text, href, ...marks } }: { run: TextRun }): ReactElement {
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const style = [
    marks.strong && styles.heading,
    marks.em && styles.italic,
    marks.del && styles.struck,
    marks.codespan && styles.inlineCode,
  ];
  if (!href) {
    return <NativeText style={style}>{text}</NativeText>;
  }
  return (
    <NativeText role="link" onPress={() => openUrl(href)} style={[style, styles.link]}>
      {text}
    </NativeText>
  );
}

const LIST_INDENT = spacing.lg;
const MONOSPACE_FONT = Platform.select({ ios: "Menlo", default: "monospace" });

const useStyles = createThemedStyles(({ colors }) => ({
  blocks: { gap: spacing.xxs },
  block: { flexDirection: "row" },
  text: { flexShrink: 1 },
  quote: { paddingLeft: spacing.md, borderLeftWidth: spacing.xxs, borderColor: colors.outline },
  marker: { alignItems: "flex-end", paddingRight: spacing.sm },
  checkbox: { lineHeight: typography.body.lineHeight },
  space: { height: spacing.xs },
  rule: { height: sizes.hairline, marginVertical: spacing.xs, backgroundColor: colors.separator },
  heading: { fontWeight: fontWeights.semibold },
  code: {
    ...typography.label,
    flexGrow: 1,
    padding: spacing.sm,
    borderRadius: radius.block,
    fontFamily: MONOSPACE_FONT,
    backgroundColor: colors.controlBackground,
  },
  inlineCode: {
    fontSize: typography.label.fontSize,
    fontFamily: MONOSPACE_FONT,
    backgroundColor: colors.controlBackground,
  },
  italic: { fontStyle: "italic" },
  struck: { textDecorationLine: "line-through" },
  link: { color: colors.primary, textDecorationLine: "underline" },
}));
