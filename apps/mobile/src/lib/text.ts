import { deburr } from "es-toolkit";

/** Returns the form in which texts are compared when case and accents are to be ignored. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // `deburr` visits every character, which is slow without a JIT and needless for ASCII.
  return /[^\s -~]/.test(lowerCaseText) ? deburr(lowerCaseText) : lowerCaseText;
}
