import { foldText, splitQuery } from "@/lib/text";

type HighlightSegment = { text: string; isMatch: boolean };

const EXCERPT_LEADING_WORD_COUNT = 4;
const MAX_EXCERPT_LENGTH = 160;

/** Splits `text` into alternating spans that do and do not match a word of `query`. */
export function splitByMatches(text: string, query: string): HighlightSegment[] {
  // Folding can change a character's length ("ß" becomes "ss"), so offsets are tracked for each.
  const characters = Array.from(text, (original) => ({ original, folded: foldText(original) }));
  const matchFlags = getMatchFlags(characters.map(({ folded }) => folded).join(""), query);
  const spans: HighlightSegment[] = [];
  let offset = 0;
  for (const { original, folded } of characters) {
    const isMatch = matchFlags.slice(offset, offset + folded.length).includes(true);
    const isCombiningMark = folded === "";
    const lastSpan = spans.at(-1);
    if (lastSpan && (lastSpan.isMatch === isMatch || isCombiningMark)) {
      lastSpan.text += original;
    } else {
      spans.push({ text: original, isMatch });
    }
    offset += folded.length;
  }
  return spans;
}

function getMatchFlags(foldedText: string, query: string): boolean[] {
  const flags = Array<boolean>(foldedText.length).fill(false);
  for (const word of splitQuery(query)) {
    let index = foldedText.indexOf(word);
    while (index !== -1) {
      flags.fill(true, index, index + word.length);
      // Marking every occurrence of a single letter would make the text hard to read.
      index = word.length > 1 ? foldedText.indexOf(word, index + word.length) : -1;
    }
  }
  return flags;
}

/** Returns one line of `text` that starts shortly before its first match, if it has one. */
export function findExcerpt(text: string, query: string): string | undefined {
  const queryWords = splitQuery(query);
  const words = text.trim().split(/\s+/);
  const matchIndex = words.findIndex((word) =>
    queryWords.some((queryWord) => foldText(word).includes(queryWord)),
  );
  if (matchIndex === -1) {
    return undefined;
  }
  const startIndex = Math.max(0, matchIndex - EXCERPT_LEADING_WORD_COUNT);
  const excerpt = words.slice(startIndex).join(" ").slice(0, MAX_EXCERPT_LENGTH);
  return startIndex > 0 ? `… ${excerpt}` : excerpt;
}
