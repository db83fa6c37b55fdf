import { create } from "zustand";

type OverlayLayout = {
  /** The open sheets and dialogs, topmost last. */
  modalIds: string[];
  floatingButtonCount: number;
  /** The height of the tab bar and whatever is docked above it. */
  dockedHeight: number;
};

/** What currently covers the screen, so that overlays can stay clear of each other. */
export const useOverlayLayout = create<OverlayLayout>(() => ({
  modalIds: [],
  floatingButtonCount: 0,
  dockedHeight: 0,
}));

/** Returns the function that unregisters the modal. */
export function registerModal(modalId: string): () => void {
  useOverlayLayout.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
  return () =>
    useOverlayLayout.setState(({ modalIds }) => ({
      modalIds: modalIds.filter((id) => id !== modalId),
    }));
}

/** Returns the function that unregisters the button. */
export function registerFloatingButton(): () => void {
  useOverlayLayout.setState((layout) => ({ floatingButtonCount: layout.floatingButtonCount + 1 }));
  return () =>
    useOverlayLayout.setState((layout) => ({
      floatingButtonCount: layout.floatingButtonCount - 1,
    }));
}

/** Returns the function that unregisters the panel. */
export function registerDockedPanel(height: number): () => void {
  useOverlayLayout.setState((layout) => ({ dockedHeight: layout.dockedHeight + height }));
  return () =>
    useOverlayLayout.setState((layout) => ({ dockedHeight: layout.dockedHeight - height }));
}
