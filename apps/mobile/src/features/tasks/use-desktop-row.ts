import type { ReactNode } from "react";
import type { ViewProps } from "react-native";

import type { TaskMenuRequest } from "./task-menu-request";

export type DesktopRow = {
  rowProps?: ViewProps;
  buttonProps?: ViewProps;
  isHovered?: boolean;
  hoverActions?: ReactNode;
};

const NO_DESKTOP_ROW: DesktopRow = {};

/** Connects a row to a browser's keyboard and mouse. Without `hasActions`, it only takes the focus. */
export function useDesktopRow(_request: TaskMenuRequest, _hasActions: boolean): DesktopRow {
  return NO_DESKTOP_ROW;
}
