import { createContext } from "react";
import { create } from "zustand";

type Modal = { modalId: string; hostId: string };

/** The id of the OverlayProvider that hosts a modal. Providers can be nested. */
export const ModalHostContext = createContext("");

/** The widths of the columns on either side of the screen; 0 for a column that is not shown. */
type SidePanels = { sidebarWidth: number; paneWidth: number };

const NO_SIDE_PANELS: SidePanels = { sidebarWidth: 0, paneWidth: 0 };

type OverlayLayout = SidePanels & {
  /** The open sheets and dialogs, topmost last. */
  modals: Modal[];
  floatingButtonCount: number;
  /** The height of the tab bar and whatever is docked above it. */
  dockedHeight: number;
};

/** The mounted overlays and their sizes, used to position them without overlap. */
export const useOverlayLayout = create<OverlayLayout>(() => ({
  ...NO_SIDE_PANELS,
  modals: [],
  floatingButtonCount: 0,
  dockedHeight: 0,
}));

/** Returns the function that unregisters the modal. */
export function registerModal(modal: Modal): () => void {
  useOverlayLayout.setState(({ modals }) => ({ modals: [...modals, modal] }));
  return () =>
    useOverlayLayout.setState(({ modals }) => ({
      modals: modals.filter((other) => other !== modal),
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

/** Returns the function that unregisters the panels. */
export function registerSidePanels(panels: SidePanels): () => void {
  useOverlayLayout.setState(panels);
  return () => useOverlayLayout.setState(NO_SIDE_PANELS);
}
