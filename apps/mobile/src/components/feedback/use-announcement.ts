import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Announces `message` to a phone's screen reader. Browsers use the element's live-region role. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
