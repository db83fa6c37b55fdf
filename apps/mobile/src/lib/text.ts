import { deburr, memoize } from "es-toolkit";

const SIGMA = "σ";
const FINAL_SIGMA = "ς";

// `deburr` is slow without a JIT, so it runs once for each distinct character outside ASCII.
const foldCharacter = memoize((character: string) =>
  // `deburr` removes combining marks, but decomposes only Latin letters.
  character === FINAL_SIGMA ? SIGMA : deburr(character.normalize("NFD")).normalize("NFC"),
);

/** Returns the form in which texts are compared when case and accents are to be ignored. */
export function foldText(text: string): string {
  return text.toLowerCase().replace(/[\u00c0-\uffff]/g, foldCharacter);
}

/** Returns the folded words of a search query. */
export function splitQuery(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** Uses an index, because without a JIT a callback or an iterator costs more than the search. */
export function includesEveryWord(foldedText: string, words: readonly string[]): boolean {
  let index = 0;
  while (index < words.length && foldedText.includes(words[index] ?? "")) {
    index += 1;
  }
  return index === words.length;
}

/** Returns a predicate for names that contain every word of `query`, ignoring case and accents. */
export function createNameMatcher(query: string): (name: string) => boolean {
  const words = splitQuery(query);
  if (words.length === 0) {
    return () => true;
  }
  return (name) => includesEveryWord(foldText(name), words);
}

/** Returns `text` with no-break spaces, so that it wraps to the next line as a whole. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(" ", "\u00a0");
}
