import { create } from "zustand";

export const useShortcutSheetState = create<{ isOpen: boolean }>(() => ({ isOpen: false }));

export function openShortcutSheet(): void {
  useShortcutSheetState.setState({ isOpen: true });
}

export function closeShortcutSheet(): void {
  useShortcutSheetState.setState({ isOpen: false });
}
