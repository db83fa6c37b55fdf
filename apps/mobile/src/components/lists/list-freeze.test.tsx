import { act, renderHook } from "@testing-library/react-native";

import { freezeRow, unfreezeRows, useFrozenValue, useIsRemoved } from "./list-freeze";

afterEach(() => act(unfreezeRows));

function renderFrozenRows(rows: string[]) {
  return renderHook((currentRows: string[]) => useFrozenValue(currentRows), { initialProps: rows });
}

test("a frozen list keeps a row that was removed", () => {
  const { result, rerender } = renderFrozenRows(["milk", "bread"]);
  act(() => void freezeRow("milk", "complete"));

  rerender(["bread"]);

  expect(result.current).toEqual(["milk", "bread"]);
});

test("a list shows its current rows when the freeze ends", () => {
  const { result, rerender } = renderFrozenRows(["milk", "bread"]);
  act(() => void freezeRow("milk", "complete"));
  rerender(["bread"]);

  act(unfreezeRows);

  expect(result.current).toEqual(["bread"]);
});

test("a completion's freeze re-renders neither the list nor the row's cell", () => {
  const useList = jest.fn(() => [useFrozenValue(["milk"]), useIsRemoved("milk")]);
  renderHook(useList);

  act(() => void freezeRow("milk", "complete"));

  expect(useList).toHaveBeenCalledTimes(1);
});
