import { Keyboard } from "react-native";
import { create } from "zustand";

import type { OpenTaskLimitError } from "@/domain/tasks/open-task-limit";

/** `error` outlives `isOpen`, so that the sheet keeps its text while it closes. */
type PromptState = { isOpen: boolean; error: OpenTaskLimitError | null };

export const useTaskLimitPrompt = create<PromptState>(() => ({ isOpen: false, error: null }));

export function showTaskLimitPrompt(error: OpenTaskLimitError): void {
  Keyboard.dismiss();
  useTaskLimitPrompt.setState({ isOpen: true, error });
}

export function closeTaskLimitPrompt(): void {
  useTaskLimitPrompt.setState({ isOpen: false });
}
