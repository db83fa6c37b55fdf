import { useIsFocused } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";
import { View, type ViewProps } from "react-native";

import { registerDockedPanel } from "./overlay-layout";

/** A view at the bottom of a screen, such as the tab bar, that the toast must not cover. */
export function DockedPanel(props: Omit<ViewProps, "onLayout">): ReactElement {
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => (isFocused ? registerDockedPanel(height) : undefined), [isFocused, height]);

  return <View {...props} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />;
}
