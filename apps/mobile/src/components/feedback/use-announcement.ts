import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a phone's screen reader speak `message`. Browsers use the element's live-region role. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
