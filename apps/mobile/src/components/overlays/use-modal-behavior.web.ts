import { useEffect, useLayoutEffect, useState } from "react";

import type { ModalBehaviorOptions } from "./use-modal-behavior";

const TABBABLE_SELECTOR = 'input, textarea, a[href], [tabindex="0"]';

/** Closes the topmost modal on Escape, keeps Tab inside it, and returns the focus afterwards. */
export function useModalBehavior({ layerRef, isTopmost, onClose }: ModalBehaviorOptions): void {
  const [triggerElement] = useState(() => document.activeElement);

  useEffect(
    () => () => {
      const isFocusLost = document.activeElement === document.body;
      if (isFocusLost && triggerElement instanceof HTMLElement) {
        triggerElement.focus({ preventScroll: true });
      }
    },
    [triggerElement],
  );

  useLayoutEffect(() => {
    const layer: unknown = layerRef.current;
    if (!(layer instanceof HTMLElement)) {
      return;
    }
    layer.addEventListener("scroll", resetClippedScroll, { capture: true });
    return () => layer.removeEventListener("scroll", resetClippedScroll, { capture: true });
  }, [layerRef]);

  useEffect(() => {
    const layer: unknown = layerRef.current;
    if (!isTopmost || !(layer instanceof HTMLElement)) {
      return;
    }
    if (!layer.contains(document.activeElement)) {
      layer.focus({ preventScroll: true });
    }

    const handleKeyDown = (event: KeyboardEvent): void => {
      if (event.key === "Tab") {
        wrapFocus(layer, event);
      }
      if (event.key === "Escape") {
        event.stopPropagation();
        onClose();
      }
    };
    // Text inputs stop the propagation of key events, so the listener uses the capture phase.
    document.addEventListener("keydown", handleKeyDown, { capture: true });
    return () => document.removeEventListener("keydown", handleKeyDown, { capture: true });
  }, [layerRef, isTopmost, onClose]);
}

/** A browser scrolls a sheet's clipping container to reveal an input that is still sliding in. */
function resetClippedScroll({ target }: Event): void {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === "hidden") {
    target.scrollTop = 0;
  }
}

function wrapFocus(layer: HTMLElement, event: KeyboardEvent): void {
  const elements = Array.from(layer.querySelectorAll<HTMLElement>(TABBABLE_SELECTOR));
  if (event.shiftKey) {
    elements.reverse();
  }
  if (document.activeElement === elements.at(-1) || document.activeElement === layer) {
    event.preventDefault();
    elements[0]?.focus();
  }
}
