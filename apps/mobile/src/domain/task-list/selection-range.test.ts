import { extendSelection } from "./selection-range";

const ROW_IDS = ["a", "b", "c", "d"];

test("adds the rows between both ends to the selection", () => {
  expect(extendSelection(ROW_IDS, ["a"], "d", "c")).toEqual(["a", "c", "d"]);
});

test("shrinks the selection when its end moves back", () => {
  expect(extendSelection(ROW_IDS, ROW_IDS, "d", "b")).toEqual(["a", "b"]);
});

test("selects only the new end if the previous end is not among the rows", () => {
  expect(extendSelection(ROW_IDS, [], "x", "c")).toEqual(["c"]);
});

test("uses the nearest row of a task that is listed twice", () => {
  expect(extendSelection([...ROW_IDS, "a"], [], "d", "a")).toEqual(["d", "a"]);
});
