import { Share } from "react-native";

export function canShareLink(): boolean {
  return true;
}

/** Opens the share sheet. Android shares only `message`, so the link is passed as that. */
export async function shareLink(url: string): Promise<void> {
  await Share.share({ message: url });
}
