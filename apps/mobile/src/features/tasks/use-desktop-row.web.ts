import { use, useLayoutEffect, useRef, useState } from "react";
import type { PointerEvent, ViewProps } from "react-native";

import { preserveRowFocus } from "@/platform/browser/row-focus";

import { HoverActionsContext, requestsByRow } from "./desktop-rows";
import type { TaskMenuRequest } from "./task-menu-request";
import type { DesktopRow } from "./use-desktop-row";

// react-native-web forwards `dataSet` and `onMouseLeave`, which React Native's types omit.
const BUTTON_PROPS = { dataSet: { rowButton: "" } } as ViewProps;

export function useDesktopRow(request: TaskMenuRequest, hasActions: boolean): DesktopRow {
  const renderHoverActions = use(HoverActionsContext);
  const rowRef = useRef<HTMLElement>(null);
  const [isHovered, setIsHovered] = useState(false);

  useLayoutEffect(() => {
    const row = rowRef.current;
    if (!row) {
      return;
    }
    requestsByRow.set(row, hasActions ? request : null);
    return () => preserveRowFocus(row);
  }, [request, hasActions]);

  return {
    rowProps: {
      ref: rowRef,
      dataSet: { taskId: request.taskId },
      // Unlike `pointerenter`, this does not fire for the rows that scroll past a resting mouse.
      // A drag ends the hover, because a row that its drop reorders gets no `mouseleave`.
      onPointerMove: ({ nativeEvent }: PointerEvent) =>
        setIsHovered(nativeEvent.pointerType === "mouse" && nativeEvent.buttons === 0),
      onMouseLeave: () => setIsHovered(false),
    } as ViewProps,
    buttonProps: BUTTON_PROPS,
    isHovered,
    hoverActions: hasActions && isHovered && renderHoverActions(request),
  };
}
