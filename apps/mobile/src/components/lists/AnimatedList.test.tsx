import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { motion } from "@/theme";
import * as motionModule from "@/theme/use-motion";

import { AnimatedList } from "./AnimatedList";

function List({ titles, ...listProps }) {
  return (
    <AnimatedList
      {...listProps}
      data={titles}
      keyExtractor={String}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

function changeRows(oldTitles, newTitles) {
  render(<List titles={oldTitles} />);
  screen.rerender(<List titles={newTitles} />);
}

function listMountedTitles() {
  return screen
    .getAllByText(/./, { includeHiddenElements: true })
    .map((text) => text.props.children);
}

function finishTransition() {
  act(() => jest.advanceTimersByTime(motion.enterMs));
}

test("removes a row at once under Reduce Motion", () => {
  changeRows(["A", "B"], ["B"]);

  expect(listMountedTitles()).toEqual(["B"]);
});

describe("with motion", () => {
  beforeEach(() => {
    jest.spyOn(motionModule, "useMotion").mockReturnValue(motion);
  });

  test("keeps the space of a removed row while it fades out", () => {
    changeRows(["A", "B"], ["B", "C"]);

    expect(listMountedTitles()).toEqual(["A", "B"]);
  });

  test("replaces the rows at once when contentKey changes", () => {
    render(<List titles={["A", "B"]} contentKey="" />);

    screen.rerender(<List titles={["B"]} contentKey="b" />);

    expect(listMountedTitles()).toEqual(["B"]);
  });

  test("hides a removed row from screen readers at once", () => {
    changeRows(["A", "B"], ["B"]);

    expect(screen.queryByText("A")).toBeNull();
  });

  test("ends with the latest rows if they change again during the fade", () => {
    changeRows(["A", "B"], ["B"]);

    screen.rerender(<List titles={["C", "A"]} />);
    finishTransition();

    expect(listMountedTitles()).toEqual(["C", "A"]);
  });
});
