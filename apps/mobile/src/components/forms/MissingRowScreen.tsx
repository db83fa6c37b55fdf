import type { ReactElement } from "react";

import { MissingItem } from "../ui/MissingItem";
import { StackScreen } from "../ui/StackScreen";

export function MissingRowScreen(): ReactElement {
  return (
    <StackScreen>
      <MissingItem />
    </StackScreen>
  );
}
