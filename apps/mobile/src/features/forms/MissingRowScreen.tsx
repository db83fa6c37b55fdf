import type { ReactElement } from "react";

import { MissingItem } from "@/components/ui/MissingItem";
import { StackScreen } from "@/components/ui/StackScreen";

export function MissingRowScreen(): ReactElement {
  return (
    <StackScreen>
      <MissingItem />
    </StackScreen>
  );
}
