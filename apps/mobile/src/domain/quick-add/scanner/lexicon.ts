import { groupBy, memoize, uniq } from "es-toolkit";

import type { Vocabulary, WordList, WordTable } from "@/domain/quick-add/vocabulary/types";

import { listTokenTexts, type Token } from "./tokens";

export type Words = WordList | WordTable<string>;

/** One spelling of a phrase of `source`, as token texts, with its key if `source` is a table. */
type Entry = { source: Words; key: string; words: string[] };

/** The phrases of a vocabulary in a line, by token index. */
export type WordMatches = {
  /** The longest entry of each source that starts at the token. */
  starting: (Map<Words, Entry> | undefined)[];
  /** The sources with an entry that ends just before the token. */
  ending: (Set<Words> | undefined)[];
  /** The sources with an entry anywhere in the line. */
  sources: Set<Words>;
};

const CHOICE = /\(([^)]*)\)|\[([^\]]*)\]/;

/** Returns every phrase that the choices in `pattern` allow. */
function expandChoices(pattern: string): string[] {
  const [choice, required, optional] = CHOICE.exec(pattern) ?? [];
  if (!choice) {
    return [pattern];
  }
  return (required ?? `${optional}|`)
    .split("|")
    .flatMap((option) => expandChoices(pattern.replace(choice, option)));
}

function listSpellings(phrase: string): string[] {
  const transcription = phrase.replace(/[äöü]/g, "$&e");
  return transcription === phrase ? [phrase] : [phrase, transcription];
}

function listEntries(source: Words): Entry[] {
  const table = typeof source === "string" ? { list: source } : source;
  return Object.entries(table).flatMap(([key, list = ""]) =>
    list
      .split(",")
      .flatMap(expandChoices)
      .flatMap(listSpellings)
      .map((phrase) => ({ source, key, words: listTokenTexts(phrase) })),
  );
}

/** Returns every entry of `vocabulary` by its first word, the shortest first. */
const getLexicon = memoize((vocabulary: Vocabulary) => {
  const { isVerbFinal, clockStyle, allowsMonthNameFirst, compoundPrefix, ...sources } = vocabulary;
  const entries = uniq(Object.values<Words>(sources))
    .flatMap(listEntries)
    .sort((first, second) => first.words.length - second.words.length);
  return new Map(Object.entries(groupBy(entries, ({ words }) => words[0] ?? "")));
});

export function matchWords(tokens: readonly Token[], vocabulary: Vocabulary): WordMatches {
  const lexicon = getLexicon(vocabulary);
  const matches: WordMatches = { starting: [], ending: [], sources: new Set() };
  tokens.forEach((token, index) => {
    for (const entry of lexicon.get(token.text) ?? []) {
      if (entry.words.every((word, offset) => tokens[index + offset]?.text === word)) {
        (matches.starting[index] ??= new Map()).set(entry.source, entry);
        (matches.ending[index + entry.words.length] ??= new Set()).add(entry.source);
        matches.sources.add(entry.source);
      }
    }
  });
  return matches;
}
