import type { SharedContent } from "./types";

/** Reads the parameters that `share_target` in `manifest.json` names. */
export async function readShare(): Promise<SharedContent> {
  const params = new URLSearchParams(window.location.search);
  return { texts: ["title", "text", "url"].flatMap((name) => params.get(name) || []), files: [] };
}
