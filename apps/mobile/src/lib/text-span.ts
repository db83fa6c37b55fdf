/** A half-open range of UTF-16 offsets. */
export type TextSpan = { start: number; end: number };

// Not a space, because a parser would join the words on both sides of a run of spaces.
const MASK_CHARACTER = "|";

export function getSpanText(text: string, span: TextSpan): string {
  return text.slice(span.start, span.end);
}

export function getMatchSpan(match: RegExpExecArray): TextSpan {
  return { start: match.index, end: match.index + match[0].length };
}

/** Returns the span of every match of `pattern`, which must have the global flag. */
export function findSpans(text: string, pattern: RegExp): TextSpan[] {
  return Array.from(text.matchAll(pattern), getMatchSpan);
}

function fillSpans(text: string, spans: readonly TextSpan[], character: string): string {
  return spans.reduce(
    (result, { start, end }) =>
      result.slice(0, start) + character.repeat(end - start) + result.slice(end),
    text,
  );
}

/** Replaces `spans` with `MASK_CHARACTER`, so that every offset stays valid for the next parser. */
export function maskSpans(text: string, spans: readonly TextSpan[]): string {
  return fillSpans(text, spans, MASK_CHARACTER);
}

/** Removes `spans`, together with the spaces and separators that they leave behind. */
export function removeSpans(text: string, spans: readonly TextSpan[]): string {
  if (spans.length === 0) {
    return text;
  }
  return fillSpans(text, spans, " ")
    .replace(/\([ ,]{2,}\)|\[[ ,]{2,}\]/g, "  ")
    .replace(/[,;:–—-] {2,}(?=[,.;:!?–—-](\s|$))/g, "  ")
    .replace(/ {2,}([,.;:!?])(?!\w)/g, "$1")
    .replace(/^ {2,}[.–—-] | [–—-] {2,}$/g, "")
    .replace(/\s+/g, " ")
    .replace(/^[ ,;:]+|[ ,;:]+$/g, "");
}

type TextSegment<Span> = { text: string; span?: Span };

/** Splits `text` at the boundaries of `spans`, which must be sorted and must not overlap. */
export function splitAtSpans<Span extends TextSpan>(
  text: string,
  spans: readonly Span[],
): TextSegment<Span>[] {
  const segments = spans.flatMap((span, index): TextSegment<Span>[] => [
    { text: text.slice(spans[index - 1]?.end ?? 0, span.start) },
    { text: getSpanText(text, span), span },
  ]);
  return [...segments, { text: text.slice(spans.at(-1)?.end ?? 0) }].filter(
    (segment) => segment.text !== "",
  );
}
