import { screen } from "@testing-library/react-native";

import { motion } from "@/theme";

import { advanceTime, type TestUser } from "./render-app";

/** Closes the topmost sheet by a tap on its backdrop, once that has faded in. */
export async function closeSheet(user: TestUser) {
  await advanceTime(motion.enterMs);
  await user.press(screen.getByLabelText("Close"));
}
