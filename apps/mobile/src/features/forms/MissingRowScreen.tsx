import type { ReactElement } from "react";

import { MissingItem } from "@/components/feedback/MissingItem";
import { StackScreen } from "@/components/layout/StackScreen";

export function MissingRowScreen(): ReactElement {
  return (
    <StackScreen>
      <MissingItem />
    </StackScreen>
  );
}
