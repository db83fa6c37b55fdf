import { type ReactElement, useState } from "react";
import { type StyleProp, View, type ViewProps, type ViewStyle } from "react-native";

type HoverableViewProps = ViewProps & { hoverStyle: StyleProp<ViewStyle> };

/** A group of controls that responds to the mouse as a whole. */
export function HoverableView({
  style,
  hoverStyle,
  ...viewProps
}: HoverableViewProps): ReactElement {
  const [isHovered, setIsHovered] = useState(false);
  return (
    <View
      {...viewProps}
      onPointerEnter={({ nativeEvent }) => setIsHovered(nativeEvent.pointerType === "mouse")}
      onPointerLeave={() => setIsHovered(false)}
      style={[style, isHovered && hoverStyle]}
    />
  );
}
