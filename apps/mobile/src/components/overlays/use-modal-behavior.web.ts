import { useEffect, useLayoutEffect, useState } from "react";

import { subscribeToHistoryTraversal } from "@/platform/browser/history-traversal";

import type { ModalBehaviorOptions } from "./use-modal-behavior";

const TABBABLE_SELECTOR = 'input, textarea, a[href], [tabindex="0"]';

/** For each modal layer: the element that opened it, then the openers of the modals that led to it. */
const triggersByLayer = new WeakMap<Element, HTMLElement[]>();

/** Closes the topmost modal on Escape or Back, keeps Tab inside it, and returns the focus afterwards. */
export function useModalBehavior({ layerRef, isTopmost, onClose }: ModalBehaviorOptions): void {
  const [triggers] = useState(listTriggers);

  // A dialog unmounts without an exit animation, one render before the screen stops being inert.
  useEffect(() => () => void requestAnimationFrame(() => restoreFocus(triggers)), [triggers]);

  useLayoutEffect(
    () =>
      subscribeToHistoryTraversal((event) => {
        // If the screen is left regardless, every modal closes.
        if ((isTopmost && !event.defaultPrevented) || !event.cancelable) {
          event.preventDefault();
          onClose();
        }
      }),
    [isTopmost, onClose],
  );

  useLayoutEffect(() => {
    const layer: unknown = layerRef.current;
    if (!(layer instanceof HTMLElement)) {
      return;
    }
    triggersByLayer.set(layer, triggers);
    layer.addEventListener("scroll", resetClippedScroll, { capture: true });
    return () => layer.removeEventListener("scroll", resetClippedScroll, { capture: true });
  }, [layerRef, triggers]);

  // Independent of `onClose`, or a closing modal would take back the focus that `onClose` moved.
  useLayoutEffect(() => {
    const layer: unknown = layerRef.current;
    if (isTopmost && layer instanceof HTMLElement && !layer.contains(document.activeElement)) {
      layer.focus({ preventScroll: true });
    }
  }, [layerRef, isTopmost]);

  useLayoutEffect(() => {
    const layer: unknown = layerRef.current;
    if (!isTopmost || !(layer instanceof HTMLElement)) {
      return;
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

function listTriggers(): HTMLElement[] {
  const { activeElement } = document;
  if (!(activeElement instanceof HTMLElement)) {
    return [];
  }
  const parentLayer = activeElement.closest('[role="dialog"]');
  return [activeElement, ...((parentLayer && triggersByLayer.get(parentLayer)) ?? [])];
}

/** If no element has the focus, focuses the first of `triggers` that is still focusable. */
function restoreFocus(triggers: HTMLElement[]): void {
  for (const trigger of triggers) {
    if (document.activeElement === document.body) {
      trigger.focus({ preventScroll: true });
    }
  }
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
