import { type ReactElement, type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";

import { DialogProvider } from "@/components/dialogs/DialogProvider";
import { ModalHostContext, useOverlayLayout } from "@/components/overlays/overlay-layout";
import { PortalHost, PortalProvider } from "@/components/overlays/Portal";
import { ToastProvider } from "@/components/toasts/ToastProvider";

/** Hosts sheets, dialogs and the toast. Their content can read only the contexts above it. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const hostId = useId();
  const hasModal = useOverlayLayout(({ modals }) =>
    modals.some((modal) => modal.hostId === hostId),
  );
  // react-native-web forwards `inert` to the browser; React Native's types omit it.
  const inertProps = { inert: hasModal };
  return (
    <PortalProvider>
      <ToastProvider>
        <DialogProvider>
          {/* On iOS a modal hides its native siblings from VoiceOver; the toast must not be one. */}
          <View collapsable={false} style={styles.fill}>
            <View
              {...inertProps}
              collapsable={false}
              importantForAccessibility={hasModal ? "no-hide-descendants" : "auto"}
              // A browser would end the long press that opened a modal with a click inside it.
              onTouchEnd={hasModal ? (event) => event.preventDefault() : undefined}
              style={styles.fill}
            >
              {children}
            </View>
            <ModalHostContext value={hostId}>
              <PortalHost />
            </ModalHostContext>
          </View>
        </DialogProvider>
      </ToastProvider>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
