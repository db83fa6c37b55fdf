import type { ViewStyle } from "react-native";

/** Hides a view that stays mounted. */
export const HIDDEN_STYLE: ViewStyle = { display: "none" };
