import { maskSpans, removeSpans, type TextSpan } from "@/lib/text-span";

import { matchWords } from "./scanner/lexicon";
import { tokenize } from "./scanner/tokens";
import type { QuickAddMatch } from "./types";
import { getVocabulary } from "./vocabulary";

const WORD = /[\p{L}\d]+/gu;

/** Whether `text` ends with a word that needs a name after it, as "Lunch with" does. */
export function endsWithNamePreposition(text: string, locale: string): boolean {
  const tokens = tokenize(text);
  const vocabulary = getVocabulary(locale);
  return (
    matchWords(tokens, vocabulary).ending[tokens.length]?.has(vocabulary.namePrepositions) ?? false
  );
}

/**
 * Whether `contact` is part of the sentence, as in "Lunch with @Marta", "Call @Marta" and "Ask
 * @Marta about it", rather than a tag after it, as in "Send the brief @Marta".
 */
function isPartOfSentence(
  text: string,
  contact: TextSpan,
  matches: readonly TextSpan[],
  locale: string,
): boolean {
  const titleText = maskSpans(text, matches);
  const textBefore = titleText.slice(0, contact.start);
  return (
    titleText.slice(contact.end).match(WORD) !== null ||
    textBefore.match(WORD)?.length === 1 ||
    endsWithNamePreposition(textBefore, locale)
  );
}

/** Returns `text` without its `matches`. A contact that the sentence needs loses only its "@". */
export function getTitle(text: string, matches: readonly QuickAddMatch[], locale: string): string {
  const spans = matches.map((match) =>
    match.kind === "contact" && isPartOfSentence(text, match, matches, locale)
      ? { start: match.start, end: match.start + 1 }
      : match,
  );
  return removeSpans(text, spans);
}
