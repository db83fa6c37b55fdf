import { useFocusEffect } from "expo-router";
import { BackHandler } from "react-native";

/** Calls `onDismiss` on Android's back button while the screen is focused. */
export function useDismissKey(onDismiss: () => void): void {
  useFocusEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  });
}
