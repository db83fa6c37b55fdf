import { Share } from "react-native";

export function canShareMessage(): boolean {
  return true;
}

/** Opens the share sheet for a text or a link. */
export async function shareMessage(message: string): Promise<void> {
  await Share.share({ message });
}
