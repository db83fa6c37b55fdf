import type { ReactElement } from "react";

import { ListRow } from "@/components/lists/ListRow";
import { useTranslate } from "@/i18n";

import { useSignOut } from "./use-sign-out";

export function SignOutRow(): ReactElement {
  const translate = useTranslate();
  const signOut = useSignOut();
  return (
    <ListRow
      isDestructive
      hasSeparator={false}
      icon="log-out-outline"
      title={translate("auth.signOut.action")}
      onPress={signOut}
    />
  );
}
