import type { ReactElement, ReactNode } from "react";

import { Skeleton } from "@/components/feedback/Skeleton";
import { Scene } from "@/components/layout/Scene";
import { StackScreen } from "@/components/layout/StackScreen";
import { HistoryGate } from "@/features/sync/HistoryGate";

type StackContentProps = { routeName: string; children: ReactNode };

// One element for all renders: a new one would set the header, which renders the stack again.
const LOADING_SCREEN = (
  <StackScreen>
    <Skeleton />
  </StackScreen>
);

export function StackContent({ routeName, children }: StackContentProps): ReactElement {
  if (routeName === "(tabs)") {
    return <Scene>{children}</Scene>;
  }
  return (
    <Scene>
      <HistoryGate fallback={LOADING_SCREEN}>{children}</HistoryGate>
    </Scene>
  );
}
