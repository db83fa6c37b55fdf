/** Returns the link that opens the phone app at `path`, which starts with a slash. */
export function getAppUrl(path: string): string {
  return `daybranch:/${path}`;
}
