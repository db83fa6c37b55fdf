import type { ReactElement } from "react";

import { MissingItem } from "@/components/ui/MissingItem";
import { Skeleton } from "@/components/ui/Skeleton";
import { StackScreen } from "@/components/ui/StackScreen";
import { useSyncStatus } from "@/data/sync/hooks";

export function MissingRowScreen(): ReactElement {
  const isLoadingHistory = useSyncStatus("isLoadingHistory");
  return <StackScreen>{isLoadingHistory ? <Skeleton /> : <MissingItem />}</StackScreen>;
}
