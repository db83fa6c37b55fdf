import { useNavigationState } from "expo-router/react-navigation";
import { type ReactElement, type ReactNode, startTransition, useEffect, useState } from "react";

import { Scene } from "@/components/layout/Scene";
import { PauseProvider } from "@/lib/pausable-store";
import { runWhenIdle } from "@/platform/idle";

type TabContentProps = { routeName: string; children: ReactNode };

/**
 * Pauses a tab's store updates while another tab is selected. The selected tab is not paused under
 * a stack screen, because a back swipe reveals it before it has focus.
 */
export function TabContent({ routeName, children }: TabContentProps): ReactElement {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.name === routeName);
  const isMounted = useIsMounted(isSelected);
  return (
    <PauseProvider isPaused={!isSelected}>
      <Scene>{isMounted && children}</Scene>
    </PauseProvider>
  );
}

/** A tab that renders before its first selection mounts in idle time, in a render that yields to input. */
function useIsMounted(isSelected: boolean): boolean {
  const [isMounted, setIsMounted] = useState(isSelected);
  if (isSelected && !isMounted) {
    setIsMounted(true);
  }
  useEffect(
    () => (isMounted ? undefined : runWhenIdle(() => startTransition(() => setIsMounted(true)))),
    [isMounted],
  );
  return isMounted;
}
