/**
 * Splits `text` into lines of up to `maxLength` characters, at spaces and after hyphens. A word
 * longer than `maxLength` is not split and gets a separate line.
 */
export function wrapWords(text: string, maxLength: number): string[] {
  const lines: string[] = [];
  let line = "";
  for (const word of text.match(/[^\s-]*-\s*|[^\s-]+\s*/g) ?? []) {
    if (line !== "" && (line + word).trimEnd().length > maxLength) {
      lines.push(line.trimEnd());
      line = "";
    }
    line += word;
  }
  return [...lines, line.trimEnd()];
}
