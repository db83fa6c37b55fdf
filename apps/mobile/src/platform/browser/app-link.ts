import { getAppUrl } from "@/platform/app-url";

const DISMISSED_KEY = "daybranch.isAppLinkDismissed";

/** The server has the file of a system only if its operator publishes an app for that system. */
const ASSOCIATION_FILES = [
  { userAgentPattern: /Android/, path: "/.well-known/assetlinks.json" },
  { userAgentPattern: /iPhone|iPad/, path: "/.well-known/apple-app-site-association" },
];

/** Resolves to the `daybranch://` form of `pageUrl`, or to null if none is to be offered. */
export async function findAppLink(pageUrl: URL): Promise<string | null> {
  const { pathname, search } = pageUrl;
  const file = ASSOCIATION_FILES.find(({ userAgentPattern }) =>
    userAgentPattern.test(navigator.userAgent),
  );
  const isInstalled = window.matchMedia("(display-mode: standalone)").matches;
  if (!file || pathname === "/" || isInstalled || localStorage.getItem(DISMISSED_KEY)) {
    return null;
  }
  const response = await fetch(file.path).catch(() => null);
  const hasApp = response?.ok && response.headers.get("Content-Type") === "application/json";
  return hasApp ? getAppUrl(pathname + search) : null;
}

/** Ends the offer in this browser. */
export function dismissAppLink(): void {
  localStorage.setItem(DISMISSED_KEY, "true");
}
