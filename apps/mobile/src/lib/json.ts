/** Returns the parsed value of `text`, or `undefined` if it is missing or not valid JSON. */
export function parseJson(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? "");
  } catch {
    return undefined;
  }
}
