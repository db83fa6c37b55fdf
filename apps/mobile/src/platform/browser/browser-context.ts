import { createContext } from "react";

import type { ShortcutListener, ShortcutName } from "./shortcut-keys";

/** The browser functions that screens use. */
export type Browser = {
  /** Sets the title of the tab and of the history entry. */
  setDocumentTitle: (screenTitle: string) => void;
  /** Calls `listener` unless the user is typing or a modal is open. Returns the unsubscribe. */
  subscribeToShortcut: (name: ShortcutName, listener: ShortcutListener) => () => void;
  hasKeyboard: () => boolean;
  hasAppleKeys: () => boolean;
};

/** Provided by `WebShell`; null on Android and iOS. */
export const BrowserContext = createContext<Browser | null>(null);
