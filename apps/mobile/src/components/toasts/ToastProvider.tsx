import {
  type ReactElement,
  type ReactNode,
  startTransition,
  use,
  useCallback,
  useEffect,
  useState,
  useSyncExternalStore,
} from "react";
import { Keyboard, StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useOverlayLayout } from "@/components/overlays/overlay-layout";
import { motion, sizes, spacing } from "@/theme";

import { Toast } from "./Toast";
import { TOAST_DURATION_MS, ToastContext, type ToastOptions } from "./use-toast";

type ToastState = ToastOptions & { isHidden: boolean };

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastState | null>(null);
  // Providers can be nested, and their toasts have the same position.
  const parentControls = use(ToastContext);
  const [controls] = useState({
    // As a transition, a toast does not delay the frame that shows the change it reports.
    showToast: (options: ToastOptions) =>
      startTransition(() => {
        parentControls?.removeToast();
        setToast({ ...options, isHidden: false });
      }),
    removeToast: () => setToast(null),
  });

  // A newer toast can be pending in a transition, and must not be overwritten.
  const replaceToast = useCallback(
    (nextToast: ToastState | null) =>
      setToast((current) => (current === toast ? nextToast : current)),
    [toast],
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    // A hidden toast stays mounted until it has faded out.
    const timeoutId = toast.isHidden
      ? setTimeout(() => replaceToast(null), motion.exitMs)
      : setTimeout(() => replaceToast({ ...toast, isHidden: true }), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, replaceToast]);

  return (
    <ToastContext value={controls}>
      {children}
      <ToastRegion>
        {toast && <Toast {...toast} onHide={() => replaceToast({ ...toast, isHidden: true })} />}
      </ToastRegion>
    </ToastContext>
  );
}

function ToastRegion({ children }: { children: ReactNode }): ReactElement {
  const position = useToastPosition();
  return (
    <View role="status" style={[styles.region, position]}>
      {children}
    </View>
  );
}

/** Above the bottom bar and beside the floating button, or at the top if the bottom is covered. */
function useToastPosition(): ViewStyle {
  const insets = useSafeAreaInsets();
  const { modals, floatingButtonCount, dockedHeight, sidebarWidth, paneWidth } = useOverlayLayout();
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  if (modals.length > 0 || isKeyboardVisible) {
    return { top: insets.top, left: 0, right: 0 };
  }
  if (floatingButtonCount > 0) {
    return {
      bottom: Math.max(dockedHeight, insets.bottom) + spacing.xs,
      left: sidebarWidth,
      right: paneWidth + sizes.floatingButton + spacing.md,
    };
  }
  // A stack screen may end in a bar of its own, such as the comment field.
  return {
    bottom: Math.max(dockedHeight, insets.bottom + sizes.tabBar),
    left: sidebarWidth,
    right: paneWidth,
  };
}

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener("keyboardDidShow", listener),
    Keyboard.addListener("keyboardDidHide", listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

const styles = StyleSheet.create({
  region: {
    position: "absolute",
    alignItems: "center",
    padding: spacing.screen,
    pointerEvents: "box-none",
  },
});
