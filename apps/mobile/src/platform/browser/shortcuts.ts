import { compact } from "es-toolkit";

import { SHORTCUT_KEYS, type ShortcutListener, type ShortcutName } from "./shortcut-keys";

const TEXT_FIELD_SELECTOR = 'textarea, input:not([type="checkbox"], [type="range"])';

/** The shortcuts that also fire on key auto-repeat. */
const REPEATING_SHORTCUTS: ShortcutName[] = [
  "previousRow",
  "nextRow",
  "selectPrevious",
  "selectNext",
];

export function subscribeToShortcut(name: ShortcutName, listener: ShortcutListener): () => void {
  const controller = new AbortController();
  const { signal } = controller;

  function handleKeyDown(event: KeyboardEvent): void {
    if (!isShortcutAllowed(event) || (event.repeat && !REPEATING_SHORTCUTS.includes(name))) {
      return;
    }
    const combination = getCombination(event);
    if (
      SHORTCUT_KEYS[name].includes(combination) &&
      !hasModal() &&
      listener(combination) !== false
    ) {
      // The key would otherwise scroll, or be typed into the field that `listener` focuses.
      event.preventDefault();
    }
  }

  // An event reaches the window last, so `useDismissKey` takes precedence.
  window.addEventListener("keydown", handleKeyDown, { signal });
  if (name === "close") {
    // Text inputs stop the propagation of key events, so this listener uses the capture phase.
    window.addEventListener("keydown", blurTextFieldOnEscape, { capture: true, signal });
  }
  return () => controller.abort();
}

/** A browser does not report a keyboard, so a pointer that can hover stands for one. */
export function hasKeyboard(): boolean {
  return window.matchMedia("(any-hover: hover)").matches;
}

export function hasAppleKeys(): boolean {
  return /Mac|iPad/.test(navigator.userAgent);
}

function getCombination({ key, ctrlKey, metaKey, altKey, shiftKey }: KeyboardEvent): string {
  const hasMod = ctrlKey || metaKey;
  // Some keyboard layouts need Shift for a slash or a digit.
  const hasShift = shiftKey && (hasMod || key.length > 1);
  return compact([hasMod && "mod", altKey && "alt", hasShift && "shift", key.toLowerCase()]).join(
    "+",
  );
}

function isShortcutAllowed({ defaultPrevented, key, target }: KeyboardEvent): boolean {
  if (defaultPrevented || isTextField(target)) {
    return false;
  }
  const isSlider = target instanceof HTMLInputElement && target.type === "range";
  return !(isSlider && key.startsWith("Arrow"));
}

function hasModal(): boolean {
  return document.querySelector('[aria-modal="true"]') !== null;
}

function blurTextFieldOnEscape({ key, isComposing, target }: KeyboardEvent): void {
  if (key === "Escape" && !isComposing && target instanceof HTMLElement && isTextField(target)) {
    target.blur();
  }
}

function isTextField(target: EventTarget | null): boolean {
  return target instanceof HTMLElement && target.matches(TEXT_FIELD_SELECTOR);
}
