import { findSpans, getSpanText } from "@/lib/text-span";

export type OutlineLine = {
  /** The line without its indentation and bullet. */
  text: string;
  /** The offset of `text` in the whole input. */
  offset: number;
  /** The width of the leading white space, in spaces. */
  indentation: number;
};

const TAB_AS_SPACES = "    ";
const INDENTATION_AND_BULLET = /^\s*(?:[-*+•◦▪‣–—☐](?:\s+|$))?(?:\[[ xX]?\](?:\s+|$))?/;
const LIST_NUMBER = /^\s*\d{1,3}[.)]\s+/;

/** Splits `text` into its non-blank lines. */
export function parseOutline(text: string): OutlineLine[] {
  const lineSpans = findSpans(text, /.+/g);
  // A single numbered line is no list: "12. März Steuer zahlen" starts with a date.
  const isNumberedList =
    lineSpans.filter((span) => LIST_NUMBER.test(getSpanText(text, span))).length > 1;

  return lineSpans
    .map((span) => {
      const line = getSpanText(text, span).trimEnd();
      const unnumberedLine = isNumberedList ? line.replace(LIST_NUMBER, "") : line;
      const content = unnumberedLine.replace(INDENTATION_AND_BULLET, "");
      return {
        text: content,
        offset: span.start + line.length - content.length,
        indentation: line.replace(/\t/g, TAB_AS_SPACES).search(/\S/),
      };
    })
    .filter((line) => line.text !== "");
}
