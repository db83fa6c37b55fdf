/** The combinations of each shortcut: modifiers, then `KeyboardEvent.key`. "mod" is Ctrl or Cmd. */
export const SHORTCUT_KEYS = {
  /** Presses the current screen's add button. */
  newItem: ["n"],
  quickAdd: ["q"],
  search: ["/"],
  undo: ["mod+z"],
  close: ["escape"],
  help: ["?"],

  previousRow: ["arrowup", "k"],
  nextRow: ["arrowdown", "j"],
  /** The browser's own key for the focused row. */
  open: ["enter"],
  menu: ["."],
  complete: ["e"],
  tomorrow: ["t"],
  timer: ["s"],
  priority: ["1", "2", "3", "4"],
  delete: ["delete", "mod+backspace"],

  select: ["x"],
  selectPrevious: ["shift+arrowup"],
  selectNext: ["shift+arrowdown"],
  collapse: ["arrowleft"],
  expand: ["arrowright"],
  outdent: ["shift+arrowleft"],
  indent: ["shift+arrowright"],
  moveUp: ["alt+arrowup"],
  moveDown: ["alt+arrowdown"],
} satisfies Record<string, [string, ...string[]]>;

export type ShortcutName = keyof typeof SHORTCUT_KEYS;

/** Returns false to leave the key to the next listener or the browser. */
export type ShortcutListener = (combination: string) => unknown;
