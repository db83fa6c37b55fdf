import { clamp } from "es-toolkit";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { registerSidePanels } from "@/components/overlays/overlay-layout";
import { usePaneTaskId } from "@/features/navigation/task-pane";
import { useIsWideWindow } from "@/theme/window-size";

import { Sidebar } from "./Sidebar";
import { TaskPane } from "./TaskPane";

const SIDEBAR_WIDTH = 220;
const PANE_WIDTH_RATIO = 0.3;
const MIN_PANE_WIDTH = 320;
const MAX_PANE_WIDTH = 480;

/**
 * In a wide window, puts `children` between the sidebar and the task pane. If the window narrows,
 * an open pane covers it. Neither is remounted, so both keep their state.
 */
export function WideLayout({ children }: { children: ReactNode }): ReactElement {
  const isWide = useIsWideWindow();
  const windowWidth = useWindowDimensions().width;
  const insets = useSafeAreaInsets();
  const taskId = usePaneTaskId();

  const hasSidePane = isWide && taskId !== null;
  const sidebarWidth = isWide ? SIDEBAR_WIDTH + insets.left : 0;
  const paneWidth = hasSidePane ? getPaneWidth(windowWidth) : 0;
  const contentInsets = {
    ...insets,
    left: isWide ? 0 : insets.left,
    right: hasSidePane ? 0 : insets.right,
  };
  useEffect(() => registerSidePanels({ sidebarWidth, paneWidth }), [sidebarWidth, paneWidth]);

  return (
    <View style={styles.columns}>
      {isWide && <Sidebar width={sidebarWidth} />}
      <View aria-hidden={!isWide && taskId !== null} collapsable={false} style={styles.content}>
        <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      </View>
      {taskId !== null && (
        <TaskPane taskId={taskId} style={isWide ? { width: paneWidth } : StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

function getPaneWidth(windowWidth: number): number {
  return clamp(Math.round(windowWidth * PANE_WIDTH_RATIO), MIN_PANE_WIDTH, MAX_PANE_WIDTH);
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  content: { flex: 1, overflow: "hidden" },
});
