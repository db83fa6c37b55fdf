import SegmentedControl from "@react-native-segmented-control/segmented-control";
import { fireEvent, screen } from "@testing-library/react-native";

/** Selects the segment `label`. On iOS the control is native, so its segments cannot be pressed. */
export function selectSegment(label: string) {
  const controls = screen.UNSAFE_getAllByType(SegmentedControl);
  const control = controls.find(({ props }) => props.values.includes(label))!;
  const selectedSegmentIndex = control.props.values.indexOf(label);
  fireEvent(control, "change", { nativeEvent: { selectedSegmentIndex } });
}
