import { fireEvent, render, screen } from "@testing-library/react-native";

import { TextInput } from "./TextInput";

test("a double Enter submits once", () => {
  const onSubmit = jest.fn();
  render(<TextInput value="Home" onSubmitEditing={onSubmit} />);

  fireEvent(screen.getByDisplayValue("Home"), "submitEditing");
  fireEvent(screen.getByDisplayValue("Home"), "submitEditing");

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test("an Enter with another text submits at once", () => {
  const onSubmit = jest.fn();
  render(<TextInput value="Home" onSubmitEditing={onSubmit} />);
  fireEvent(screen.getByDisplayValue("Home"), "submitEditing");

  screen.rerender(<TextInput value="Work" onSubmitEditing={onSubmit} />);
  fireEvent(screen.getByDisplayValue("Work"), "submitEditing");

  expect(onSubmit).toHaveBeenCalledTimes(2);
});
