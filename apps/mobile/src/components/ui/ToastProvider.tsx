import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "@/theme";

import { useOverlayLayout } from "./overlay-layout";
import { Toast } from "./Toast";
import { TOAST_DURATION_MS, ToastContext, type ToastOptions } from "./use-toast";

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [controls] = useState({ showToast: setToast });
  const position = useToastPosition();

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={controls}>
      {children}
      <View role="status" style={[styles.region, position]}>
        {toast && <Toast {...toast} onHide={() => setToast(null)} />}
      </View>
    </ToastContext>
  );
}

/** Above the tab bar and beside the floating button, or at the top while a sheet is open. */
function useToastPosition(): ViewStyle {
  const insets = useSafeAreaInsets();
  const { modalIds, floatingButtonCount, bottomBarHeight } = useOverlayLayout();
  if (modalIds.length > 0) return { top: insets.top, right: 0 };
  return {
    bottom: Math.max(bottomBarHeight, insets.bottom + sizes.tabBar) + spacing.xs,
    right: floatingButtonCount > 0 ? sizes.floatingButton + spacing.md : 0,
  };
}

const styles = StyleSheet.create({
  region: {
    position: "absolute",
    left: 0,
    alignItems: "center",
    padding: spacing.screen,
    pointerEvents: "box-none",
  },
});
