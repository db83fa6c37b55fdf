import { render, screen } from "@testing-library/react-native";

import type { ItemAppearance } from "@/features/schedule/item-appearance";

import { BlockLabel } from "./BlockLabel";

const appearance = { textColor: "black" } as ItemAppearance;

function renderLabel(width: number, height: number) {
  const props = { appearance, width, height, fontScale: 1 };
  render(<BlockLabel {...props} title="Design review" detail="11:00" />);
}

test("a block that is too narrow for a word has its whole title along its height", () => {
  renderLabel(25, 128);

  expect(screen.getByText("Design review")).toBeOnTheScreen();
  expect(screen.root).toHaveStyle({ width: 122 });
});

test.each([
  ["fits a word", 49, 128],
  ["is wider than it is high", 25, 16],
])("a narrow block that %s breaks its title into lines", (_name, width, height) => {
  renderLabel(width, height);

  expect(screen.getByText("Design")).toBeOnTheScreen();
});
