import type { ReactElement } from "react";

import { MissingItem } from "@/components/ui/MissingItem";
import { StackScreen } from "@/components/ui/StackScreen";
import { useTranslate } from "@/i18n";

export function MissingContactScreen(): ReactElement {
  const translate = useTranslate();
  return (
    <StackScreen>
      <MissingItem
        title={translate("contacts.missingTitle")}
        message={translate("contacts.missingMessage")}
      />
    </StackScreen>
  );
}
