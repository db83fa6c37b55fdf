import { foldText } from "@/lib/text";
import type { TextSpan } from "@/lib/text-span";

/** A word, a number or a symbol. */
export type Token = TextSpan & {
  /** Folded, so without case and accents. */
  text: string;
  isNumber?: boolean;
  /** Whether it is the second part of a compound word. */
  isCompoundPart?: boolean;
};

/** A date with dashes, a number with its separators, a word, or any other character. */
const TOKEN =
  /\d{4}-\d\d?-\d\d?|\d\d?-\d\d?-\d{4}|\d+(?:(?:[:./]\d+)+|,\d\d?(?![\d:]))?|[\p{L}\p{M}]+|\S/gu;

function foldToken(text: string): string {
  return foldText(text)
    .replace(/[’‘´`]/, "'")
    .replace(/[‐‑–—]/, "-");
}

/** Returns the texts of the tokens of `phrase`, for a caller that needs no offsets. */
export function listTokenTexts(phrase: string): string[] {
  return foldText(phrase).match(TOKEN) ?? [];
}

/** Splits `text` into tokens. A word that starts with `compoundPrefix` becomes two. */
export function tokenize(text: string, compoundPrefix?: RegExp): Token[] {
  return Array.from(text.matchAll(TOKEN)).flatMap(({ 0: word, index: start }) => {
    const token = {
      text: foldToken(word),
      isNumber: /^\d/.test(word),
      start,
      end: start + word.length,
    };
    const [prefix] = compoundPrefix?.exec(token.text) ?? [];
    if (!prefix) {
      return token;
    }
    return [
      { text: prefix, start, end: start + prefix.length },
      {
        text: token.text.slice(prefix.length),
        start: start + prefix.length,
        end: token.end,
        isCompoundPart: true,
      },
    ];
  });
}
