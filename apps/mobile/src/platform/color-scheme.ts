import { Appearance } from "react-native";

/** Makes native dialogs, pickers and the keyboard follow the app's theme. */
export function setSystemColorScheme(scheme: "system" | "light" | "dark"): void {
  Appearance.setColorScheme(scheme === "system" ? "unspecified" : scheme);
}
