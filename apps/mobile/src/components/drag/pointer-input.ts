/** Without touch input, a drag cannot be mistaken for a scroll and needs no long press. */
export function hasTouchInput(): boolean {
  return true;
}

/**
 * Keeps a drag from also scrolling or pressing the view under it, and returns the cleanup function.
 * On iOS and Android an active gesture handler cancels both, so there is nothing to install.
 */
export function installDragGuards(_isDragging: () => boolean): (() => void) | undefined {
  return undefined;
}
