import { useAuthStore } from "@/data/auth/hooks";
import { useDevicePreference } from "@/data/hooks/use-device-preference";

const PREFERENCE_KEY = "onboarding.hasSetupCard";

export function useSetupCard(): { isVisible: boolean; dismissCard: () => void } {
  const [isVisible, setIsVisible] = useDevicePreference(PREFERENCE_KEY, false);
  return { isVisible, dismissCard: () => setIsVisible(false) };
}

/** Returns a function that shows the card to the account that has just signed up. */
export function useShowSetupCard(): () => void {
  const { state } = useAuthStore();
  return () => void state.getState().account?.preferences.setValue(PREFERENCE_KEY, true);
}
