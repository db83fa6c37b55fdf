import { SHORTCUT_KEYS, type ShortcutName } from "./shortcut-keys";

const TEXT_FIELD_SELECTOR = 'textarea, input:not([type="checkbox"], [type="range"])';

export function subscribeToShortcut(name: ShortcutName, listener: () => void): () => void {
  const controller = new AbortController();
  const { signal } = controller;

  function handleKeyDown(event: KeyboardEvent): void {
    if (isShortcutAllowed(event) && event.key.toLowerCase() === SHORTCUT_KEYS[name]) {
      // The key would otherwise be typed into the field that `listener` focuses.
      event.preventDefault();
      listener();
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

export function getShortcutLabel(name: ShortcutName): string | undefined {
  const isDesktop = window.matchMedia("(any-hover: hover)").matches;
  return isDesktop ? SHORTCUT_KEYS[name].toUpperCase() : undefined;
}

/** Shift is allowed, because some keyboard layouts need it for a slash. */
function isShortcutAllowed(event: KeyboardEvent): boolean {
  if (event.defaultPrevented || event.repeat || isTextField(event.target)) {
    return false;
  }
  if (event.ctrlKey || event.metaKey || event.altKey) {
    return false;
  }
  return document.querySelector('[aria-modal="true"]') === null;
}

function blurTextFieldOnEscape({ key, isComposing, target }: KeyboardEvent): void {
  if (key === "Escape" && !isComposing && isTextField(target)) {
    target.blur();
  }
}

function isTextField(target: EventTarget | null): target is HTMLElement {
  return target instanceof HTMLElement && target.matches(TEXT_FIELD_SELECTOR);
}
