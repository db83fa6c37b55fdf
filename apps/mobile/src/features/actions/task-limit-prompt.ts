import { Keyboard } from "react-native";
import { create } from "zustand";

import type { OpenTaskLimitError } from "@/domain/tasks/open-task-limit";

/** `error` outlives `isOpen`, so that the sheet keeps its text while it closes. */
type PromptState = { isOpen: boolean; error: OpenTaskLimitError | null; keepsInput: boolean };

export const useTaskLimitPrompt = create<PromptState>(() => ({
  isOpen: false,
  error: null,
  keepsInput: false,
}));

export function showTaskLimitPrompt(error: OpenTaskLimitError, { keepsInput = false } = {}): void {
  Keyboard.dismiss();
  useTaskLimitPrompt.setState({ isOpen: true, error, keepsInput });
}

export function closeTaskLimitPrompt(): void {
  useTaskLimitPrompt.setState({ isOpen: false });
}
