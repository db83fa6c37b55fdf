import { screen } from "@testing-library/react-native";

import type { TestUser } from "./render-app";

export function getQuickAddInput() {
  return screen.getByLabelText("Task title");
}

/** Replaces the text of the open quick add sheet. */
export async function enterQuickAddText(user: TestUser, text: string) {
  await user.paste(await screen.findByLabelText("Task title"), text);
}

/** Adds a task through the open quick add sheet, which stays open. */
export async function submitQuickAdd(user: TestUser, text: string) {
  await enterQuickAddText(user, text);
  await user.press(screen.getByLabelText(/^Save (task|\d+ tasks)$/));
}
