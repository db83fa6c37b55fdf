import { screen } from "@testing-library/react-native";

import type { TestUser } from "./render-app";

/** Opens the picker of an attribute that the task in Task detail does not have yet. */
export async function openTaskAttribute(user: TestUser, name: string) {
  await user.press(screen.getByLabelText("Add details"));
  await user.press(screen.getByText(name));
}
