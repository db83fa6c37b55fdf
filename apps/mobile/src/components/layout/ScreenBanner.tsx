import { useIsFocused } from "expo-router";
import { createContext, type ReactNode, use } from "react";

/** The notice that every tab and stack screen shows above its content. */
export const ScreenBannerContext = createContext<ReactNode>(null);

/** Screens in the background stay mounted; only the focused one shows and announces the notice. */
export function ScreenBanner(): ReactNode {
  const banner = use(ScreenBannerContext);
  return useIsFocused() ? banner : null;
}
