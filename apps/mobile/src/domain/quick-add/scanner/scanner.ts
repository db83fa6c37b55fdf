import { getVocabulary } from "@/domain/quick-add/vocabulary";
import type { Vocabulary, WordTable } from "@/domain/quick-add/vocabulary/types";
import { getSpanText } from "@/lib/text-span";
import { type CalendarDate, getDateInZone, isMonthFirstLocale } from "@/lib/time";

import { matchWords, type WordMatches, type Words } from "./lexicon";
import { type Token, tokenize } from "./tokens";

/** Reads a value at the scanner's index. If it returns undefined, the index is unspecified. */
export type Reader<Value> = (scanner: Scanner) => Value | undefined;

type ReaderResult = { endIndex: number; value: unknown };
type ScannerOptions = { locale: string; timeZone: string; nowMs: number };

const LETTER = /^\p{L}/u;
const CAPITALIZED = /^\p{Lu}\p{Ll}/u;
const BEFORE_WORD = /^$|[\s([,;:¿¡]/;
/** Punctuation that ends a clause, or an emoji. */
const AFTER_WORD = /^(?:[,;\u2600-\u27bf\ud800-\udbff]|[.:!?)\]…]*(?:\s|$))/;

/** A position in the tokens of one line. The `read` and `skip` methods advance only on a match. */
export class Scanner {
  index = 0;
  readonly text: string;
  readonly tokens: Token[];
  readonly words: Vocabulary;
  readonly isMonthFirst: boolean;
  readonly nowMs: number;
  readonly today: CalendarDate;
  private readonly matches: WordMatches;
  private readonly resultsByReader = new Map<Reader<unknown>, ReaderResult[]>();

  constructor(text: string, { locale, timeZone, nowMs }: ScannerOptions) {
    this.text = text;
    this.words = getVocabulary(locale);
    this.isMonthFirst = isMonthFirstLocale(locale);
    this.nowMs = nowMs;
    this.today = getDateInZone(nowMs, timeZone);
    this.tokens = tokenize(text, this.words.compoundPrefix);
    this.matches = matchWordsOutsideNames(this.tokens, this.words);
  }

  read<Value>(reader: Reader<Value>): Value | undefined {
    const startIndex = this.index;
    const value = reader(this);
    if (value === undefined) {
      this.index = startIndex;
    }
    return value;
  }

  /** Like `read`, but reuses the result if `reader` has run at the same index. */
  readCached<Value>(reader: Reader<Value>): Value | undefined {
    const startIndex = this.index;
    const resultsByIndex = this.resultsByReader.get(reader) ?? [];
    let result = resultsByIndex[startIndex];
    if (!result) {
      this.resultsByReader.set(reader, resultsByIndex);
      result = { value: this.read(reader), endIndex: this.index };
      resultsByIndex[startIndex] = result;
    }
    this.index = result.endIndex;
    return result.value as Value | undefined;
  }

  /** Like `read`, but never advances. */
  peek<Value>(reader: Reader<Value>): Value | undefined {
    const startIndex = this.index;
    const value = reader(this);
    this.index = startIndex;
    return value;
  }

  /** Runs each of `readers` and keeps the longest match, or the first of equally long ones. */
  readLongest<Value>(readers: readonly Reader<Value>[]): Value | undefined {
    const startIndex = this.index;
    let longest: { value?: Value; endIndex: number } = { endIndex: startIndex };
    for (const reader of readers) {
      const value = reader(this);
      if (value !== undefined && this.index > longest.endIndex) {
        longest = { value, endIndex: this.index };
      }
      this.index = startIndex;
    }
    this.index = longest.endIndex;
    return longest.value;
  }

  readKey<Key extends string>(table: WordTable<Key>): Key | undefined {
    return this.readEntryKey(table) as Key | undefined;
  }

  readNumericKey(table: WordTable): number | undefined {
    const key = this.readEntryKey(table);
    return key === undefined ? undefined : Number(key);
  }

  /** Reads one number, with its separators, that matches `pattern`. */
  readNumberToken(pattern: RegExp): RegExpExecArray | undefined {
    const token = this.tokens[this.index];
    const match = token?.isNumber && pattern.exec(token.text);
    if (!match) {
      return undefined;
    }
    this.index += 1;
    return match;
  }

  skip(words: Words): boolean {
    return this.readEntryKey(words) !== undefined;
  }

  /** Like `skip`, but only for the words of one `key`. */
  skipKey<Key extends string>(table: WordTable<Key>, key: Key): boolean {
    return this.read(() => (this.readKey(table) === key ? key : undefined)) !== undefined;
  }

  /** Like `skip`, but only if no space precedes `words`. */
  skipAttached(words: Words): boolean {
    return this.isAttached() && this.skip(words);
  }

  /** Skips a character that is syntax in a `WordList`. */
  skipSymbol(symbol: "," | "(" | ")"): boolean {
    const isAtSymbol = this.tokens[this.index]?.text === symbol;
    this.index += isAtSymbol ? 1 : 0;
    return isAtSymbol;
  }

  isAt(words: Words, index = this.index): boolean {
    return this.matches.starting[index]?.has(words) ?? false;
  }

  isAfter(words: Words, index = this.index): boolean {
    return this.matches.ending[index]?.has(words) ?? false;
  }

  /** Whether the line has one of `words` anywhere. */
  includes(words: Words): boolean {
    return this.matches.sources.has(words);
  }

  /** Whether the tokens from `startIndex` to the index are exactly one of `ambiguousPhrases`. */
  hasReadAmbiguousPhrase(startIndex: number): boolean {
    const entry = this.matches.starting[startIndex]?.get(this.words.ambiguousPhrases);
    return entry?.words.length === this.index - startIndex;
  }

  isAttached(index = this.index): boolean {
    return this.tokens[index - 1]?.end === this.tokens[index]?.start;
  }

  /** Whether the token is a noun, a verb or another word that a date before it could describe. */
  isAtContentWord(index = this.index): boolean {
    return (
      LETTER.test(this.tokens[index]?.text ?? "") && !this.isAt(this.words.functionWords, index)
    );
  }

  /** Whether the token has a capital initial without starting the line. */
  isAtCapitalizedWord(index = this.index): boolean {
    const token = this.tokens[index];
    return token !== undefined && index > 0 && CAPITALIZED.test(getSpanText(this.text, token));
  }

  /** Whether the token starts a word and is a number or in the vocabulary. */
  canStartPhrase(): boolean {
    const token = this.tokens[this.index];
    if (!token || !(this.matches.starting[this.index] || token.isNumber)) {
      return false;
    }
    return token.isCompoundPart ?? BEFORE_WORD.test(this.text.charAt(token.start - 1));
  }

  /** Whether the previous token ends a word, unlike the "today" of "today's" or "today.txt". */
  isAtWordEnd(): boolean {
    return (
      this.tokens[this.index]?.isCompoundPart ??
      AFTER_WORD.test(this.text.slice(this.tokens[this.index - 1]?.end))
    );
  }

  private readEntryKey(words: Words): string | undefined {
    const entry = this.matches.starting[this.index]?.get(words);
    if (!entry) {
      return undefined;
    }
    this.index += entry.words.length;
    return entry.key;
  }
}

function matchWordsOutsideNames(tokens: Token[], vocabulary: Vocabulary): WordMatches {
  const matches = matchWords(tokens, vocabulary);
  let nameEndIndex = 0;
  const maskedTokens = tokens.map((token, index) => {
    const name = matches.starting[index]?.get(vocabulary.names);
    nameEndIndex = name ? Math.max(nameEndIndex, index + name.words.length) : nameEndIndex;
    return index < nameEndIndex ? { ...token, text: "|" } : token;
  });
  return nameEndIndex > 0 ? matchWords(maskedTokens, vocabulary) : matches;
}
