import type { PointerEvent, ViewProps } from "react-native";

/**
 * Returns the props that make a view call `onOpen` on a right-click or the menu key.
 * react-native-web forwards `onContextMenu`, which React Native's types omit.
 */
export function getContextMenuProps(onOpen: () => void): ViewProps {
  function onContextMenu(event: PointerEvent): void {
    event.preventDefault();
    // A browser on Android also reports a long press, which the view handles itself.
    if (event.nativeEvent.pointerType !== "touch") {
      onOpen();
    }
  }
  return { onContextMenu } as ViewProps;
}
