import { use } from "react";

import { useTranslate } from "@/i18n";
import { BrowserContext } from "@/platform/browser/browser-context";

const KEY_SYMBOLS = {
  arrowup: "↑",
  arrowdown: "↓",
  arrowleft: "←",
  arrowright: "→",
  escape: "Esc",
};
const APPLE_KEY_SYMBOLS = { mod: "⌘", alt: "⌥", shift: "⇧", delete: "⌦" };

/** Returns a function that maps a combination of `SHORTCUT_KEYS` to the captions of its keys. */
export function useGetKeyLabels(): (combination: string) => string[] {
  const translate = useTranslate();
  const labels: Record<string, string> = {
    ...KEY_SYMBOLS,
    alt: "Alt",
    mod: translate("web.keys.control"),
    shift: translate("web.keys.shift"),
    enter: translate("web.keys.enter"),
    delete: translate("web.keys.delete"),
    ...(use(BrowserContext)?.hasAppleKeys() && APPLE_KEY_SYMBOLS),
  };
  return (combination) => combination.split("+").map((key) => labels[key] ?? key.toUpperCase());
}
