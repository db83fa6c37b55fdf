import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ContactDetailScreen } from "@/screens/contacts/ContactDetailScreen";

export default function ContactDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ContactDetailScreen contactId={id} />;
}
