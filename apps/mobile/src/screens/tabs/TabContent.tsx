import { useNavigationState } from "expo-router/react-navigation";
import type { ReactElement, ReactNode } from "react";

import { Scene } from "@/components/layout/Scene";
import { PauseProvider } from "@/lib/pausable-store";

type TabContentProps = { routeName: string; children: ReactNode };

/**
 * Pauses a tab's store updates while another tab is selected. The selected tab is not paused under
 * a stack screen, because a back swipe reveals it before it has focus.
 */
export function TabContent({ routeName, children }: TabContentProps): ReactElement {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.name === routeName);
  return (
    <PauseProvider isPaused={!isSelected}>
      <Scene>{children}</Scene>
    </PauseProvider>
  );
}
