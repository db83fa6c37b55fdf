/** Returns the link that opens the phone app at `path`, which starts with a slash. */
export function getAppUrl(path: string): string {
  return `daybranch:/${path}`;
}

/**
 * Returns the path of a `daybranch://` link, and any other `url` as it is. The router's own
 * conversion decodes the query before parsing it, which cuts a value at an encoded "&" or "#".
 */
export function resolveAppUrl(url: string): string {
  const path = url.replace(/^daybranch:\/*/i, "/");
  // expo-sharing announces a share with this link.
  return path === "/expo-sharing" ? "/share" : path;
}
