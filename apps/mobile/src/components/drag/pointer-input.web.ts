export function hasTouchInput(): boolean {
  return navigator.maxTouchPoints > 0;
}

export function installDragGuards(isDragging: () => boolean): () => void {
  const abortController = new AbortController();
  // A `touchmove` is cancelable only if a non-passive listener existed when the touch started.
  const options = { capture: true, passive: false, signal: abortController.signal };
  let didReleaseDrag = false;

  function preventDefaultDuringDrag(event: Event): void {
    if (isDragging() && event.cancelable) {
      event.preventDefault();
    }
  }

  function recordRelease(): void {
    didReleaseDrag = isDragging();
  }

  function suppressClickAfterDrag(event: MouseEvent): void {
    const isFromPointer = event.detail > 0;
    if (didReleaseDrag && isFromPointer) {
      event.stopPropagation();
    }
  }

  window.addEventListener("touchmove", preventDefaultDuringDrag, options);
  window.addEventListener("contextmenu", preventDefaultDuringDrag, options);
  window.addEventListener("pointerup", recordRelease, options);
  window.addEventListener("click", suppressClickAfterDrag, options);
  return () => abortController.abort();
}
