export const SHORTCUT_KEYS = {
  /** Presses the current screen's floating button. */
  newItem: "n",
  quickAdd: "q",
  search: "/",
  close: "escape",
} as const;

export type ShortcutName = keyof typeof SHORTCUT_KEYS;
