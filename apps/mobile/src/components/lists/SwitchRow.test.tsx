import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { noop } from "es-toolkit";

import { SwitchRow } from "./SwitchRow";

function turnOn() {
  return act(async () => fireEvent(screen.getByRole("switch"), "valueChange", true));
}

test("names the native switch for screen readers", () => {
  render(<SwitchRow title="Reminders" value={false} onValueChange={noop} />);

  expect(screen.getByRole("switch")).toHaveProp("accessibilityLabel", "Reminders");
});

test("shows the new value while it is being saved", async () => {
  render(<SwitchRow title="Reminders" value={false} onValueChange={() => new Promise(noop)} />);

  await turnOn();

  expect(screen.getByRole("switch")).toBeChecked();
});

test("returns to the stored value if nothing was saved", async () => {
  render(<SwitchRow title="Reminders" value={false} onValueChange={async () => false} />);

  await turnOn();

  expect(screen.getByRole("switch")).not.toBeChecked();
});
