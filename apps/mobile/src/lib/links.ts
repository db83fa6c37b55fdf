import { find } from "linkifyjs";

import type { TextSpan } from "./text-span";

/** The text may come from a teammate or an import, so a link cannot open a local file. */
const ALLOWED_SCHEME = /^(https?|mailto):/i;

export function isAllowedUrl(url: string): boolean {
  return ALLOWED_SCHEME.test(url);
}

export function findLinks(text: string): (TextSpan & { href: string })[] {
  // The first call of `find` builds a large state machine, and most texts contain no address.
  if (!/\S[.:@]\S/.test(text)) {
    return [];
  }
  return find(text, { defaultProtocol: "https" }).filter(({ href }) => isAllowedUrl(href));
}
