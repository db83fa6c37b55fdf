import { Lexer, type MarkedToken, type Token, type Tokens } from "marked";

import { findLinks, isAllowedUrl } from "./links";
import { splitAtSpans } from "./text-span";

type RunStyle = Partial<Record<"strong" | "em" | "del" | "codespan", true>> & { href?: string };

export type TextRun = RunStyle & { text: string };

export type MarkdownBlock = {
  kind: "paragraph" | "heading" | "code" | "rule" | "space";
  runs: TextRun[];
  /** The number of lists that contain the block. */
  listDepth: number;
  isQuoted: boolean;
  /** Set on the first block of a list item. A number is the item's ordinal. */
  marker?: "bullet" | "checked" | "unchecked" | number;
};

type BlockPosition = Pick<MarkdownBlock, "listDepth" | "isQuoted">;

const TOP_LEVEL: BlockPosition = { listDepth: 0, isQuoted: false };
/** ">50%" is a comparison, not a quote. */
const COMPARISON_PREFIX = /^\s*>[\d=]/;
const ALPHANUMERIC_SUFFIX = /[\p{L}\d]$/u;
/** The lexer recurses for each nested marker, and takes quadratic time for unclosed ones. */
const MAX_MARKUP_CHARACTER_COUNT = 1000;
const MARKUP_CHARACTER = /[*_~[>]|[-+.)] (?=[-+\d])/g;

/** Parses basic Markdown into a flat list of blocks. HTML and other syntax stay as typed. */
export function parseMarkdown(text: string): MarkdownBlock[] {
  if ((text.match(MARKUP_CHARACTER)?.length ?? 0) > MAX_MARKUP_CHARACTER_COUNT) {
    return [{ ...TOP_LEVEL, kind: "paragraph", runs: listPlainRuns(text) }];
  }
  return listBlocks(Lexer.lex(text.trimEnd()), TOP_LEVEL);
}

/** Returns whether `text` renders as more than plain paragraphs. */
export function hasFormatting(text: string): boolean {
  return parseMarkdown(text).some(
    ({ kind, listDepth, isQuoted, runs }) =>
      (kind !== "paragraph" && kind !== "space") ||
      listDepth > 0 ||
      isQuoted ||
      runs.some(isStyled),
  );
}

/** Returns `text` without its markup, one line for each block. A list item keeps its number. */
export function stripMarkdown(text: string): string {
  return parseMarkdown(text)
    .map(({ marker, runs }) => {
      const line = runs.map((run) => run.text).join("");
      return typeof marker === "number" ? `${marker}. ${line}` : line;
    })
    .filter((line) => line !== "")
    .join("\n");
}

function isStyled({ strong, em, del, codespan, href }: TextRun): boolean {
  return Boolean(strong ?? em ?? del ?? codespan ?? href);
}

function listBlocks(tokens: Token[], position: BlockPosition): MarkdownBlock[] {
  return (tokens as MarkedToken[]).flatMap((token): MarkdownBlock | MarkdownBlock[] => {
    switch (token.type) {
      case "paragraph":
      case "text":
        return { ...position, kind: "paragraph", runs: listRuns(token.tokens ?? [token]) };
      case "heading":
        return { ...position, kind: "heading", runs: listRuns(token.tokens) };
      case "code":
        return { ...position, kind: "code", runs: listPlainRuns(token.text) };
      case "hr":
        return { ...position, kind: "rule", runs: [] };
      case "space":
        return { ...position, kind: "space", runs: [] };
      case "blockquote":
        return COMPARISON_PREFIX.test(token.raw)
          ? buildPlainBlock(token.raw, position)
          : listBlocks(token.tokens, { ...position, isQuoted: true });
      case "list":
        return listItemBlocks(token, { ...position, listDepth: position.listDepth + 1 });
      case "checkbox":
        return [];
      default:
        return buildPlainBlock(token.raw, position);
    }
  });
}

function buildPlainBlock(text: string, position: BlockPosition): MarkdownBlock {
  return { ...position, kind: "paragraph", runs: listPlainRuns(text.trimEnd()) };
}

function listItemBlocks(list: Tokens.List, position: BlockPosition): MarkdownBlock[] {
  return list.items.flatMap((item) => {
    const emptyBlock: MarkdownBlock = { ...position, kind: "paragraph", runs: [] };
    const [firstBlock = emptyBlock, ...otherBlocks] = listBlocks(item.tokens, position);
    return [{ ...firstBlock, marker: getMarker(list, item) }, ...otherBlocks];
  });
}

/** Keeps each typed number: "15. Januar" and "20. März" on consecutive lines are dates. */
function getMarker(list: Tokens.List, item: Tokens.ListItem): MarkdownBlock["marker"] {
  if (item.task) {
    return item.checked ? "checked" : "unchecked";
  }
  return list.ordered ? Number.parseInt(item.raw, 10) : "bullet";
}

function listRuns(tokens: Token[], style: RunStyle = {}): TextRun[] {
  return (tokens as MarkedToken[]).flatMap((token, index): TextRun | TextRun[] => {
    switch (token.type) {
      case "strong":
        return listRuns(token.tokens, { ...style, strong: true });
      case "em":
        // Inside a word, as in "60*40*30", an asterisk is part of the text.
        return ALPHANUMERIC_SUFFIX.test(tokens[index - 1]?.raw ?? "")
          ? listPlainRuns(token.raw, style)
          : listRuns(token.tokens, { ...style, em: true });
      case "del":
        // A single tilde usually means "about".
        return token.raw.startsWith("~~")
          ? listRuns(token.tokens, { ...style, del: true })
          : listPlainRuns(token.raw, style);
      case "codespan":
        return { ...style, codespan: true, text: token.text };
      case "escape":
        return { ...style, text: token.text };
      case "link":
        return isSafeLink(token)
          ? listRuns(token.tokens, { ...style, href: token.href })
          : listPlainRuns(token.raw, style);
      case "checkbox":
        return [];
      default:
        return listPlainRuns(token.raw, style);
    }
  });
}

/** A label that reads as an address must not hide a different `href`. */
function isSafeLink({ href, text }: Tokens.Link): boolean {
  return isAllowedUrl(href) && text !== "" && findLinks(text).length === 0;
}

/** Turns the bare web and e-mail addresses of `text` into links. */
function listPlainRuns(text: string, style: RunStyle = {}): TextRun[] {
  return splitAtSpans(text, style.href ? [] : findLinks(text)).map((segment) => ({
    ...style,
    ...(segment.span && { href: segment.span.href }),
    text: segment.text,
  }));
}
