import { useNavigationState } from "expo-router/react-navigation";
import type { ReactElement, ReactNode } from "react";

import { Scene } from "@/components/ui/Scene";
import { PauseProvider } from "@/lib/pausable-store";

type TabContentProps = { routeKey: string; children: ReactNode };

/**
 * Keeps a tab from recomputing on each edit while another one is selected. The selected tab stays
 * current under a stack screen, because a back swipe uncovers it before it has focus.
 */
export function TabContent({ routeKey, children }: TabContentProps): ReactElement {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return (
    <PauseProvider isPaused={!isSelected}>
      <Scene>{children}</Scene>
    </PauseProvider>
  );
}
