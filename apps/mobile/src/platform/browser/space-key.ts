const TOGGLE_SELECTOR = 'div:is([role="checkbox"], [role="radio"], [role="tab"])';

/** Makes Space press the focused toggle, which react-native-web does only for `role="button"`. */
export function installSpaceKey(): () => void {
  window.addEventListener("keydown", pressToggleOnSpace);
  return () => window.removeEventListener("keydown", pressToggleOnSpace);
}

function pressToggleOnSpace(event: KeyboardEvent): void {
  const { key, repeat, target } = event;
  if (key !== " " || !(target instanceof HTMLElement) || !target.matches(TOGGLE_SELECTOR)) {
    return;
  }
  // Otherwise the list scrolls.
  event.preventDefault();
  if (!repeat) {
    target.click();
  }
}
