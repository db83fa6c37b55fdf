import type { PointerEvent, ViewProps } from "react-native";

/**
 * Returns the props that make a view call `onOpen` on a right-click or the menu key.
 * react-native-web forwards `onContextMenu`, which React Native's types omit.
 */
export function getContextMenuProps(onOpen: () => void): ViewProps {
  function onContextMenu(event: PointerEvent): void {
    // A browser on Android also reports a long press, which the view or its drag handles itself.
    if (event.nativeEvent.pointerType !== "touch" && !event.defaultPrevented) {
      onOpen();
    }
    event.preventDefault();
  }
  return { onContextMenu } as ViewProps;
}
