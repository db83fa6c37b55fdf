import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EditContactScreen } from "@/screens/contacts/EditContactScreen";

export default function EditContactRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditContactScreen contactId={id} />;
}
