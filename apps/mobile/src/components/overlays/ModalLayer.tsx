import {
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
} from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { useTranslate } from "@/i18n";
import { createThemedStyles, motion } from "@/theme";

import { ModalHostContext, registerModal, useOverlayLayout } from "./overlay-layout";
import { useModalBehavior } from "./use-modal-behavior";

type ModalLayerProps = {
  /** False while the layer animates out, when it no longer takes input. */
  isOpen: boolean;
  label?: string;
  onClose: () => void;
  children: ReactNode;
};

/** Dims the screen and confines touch, keys and screen readers to `children`. */
export function ModalLayer({ isOpen, label, onClose, children }: ModalLayerProps): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  const modalId = useId();
  const hostId = use(ModalHostContext);
  const layerRef = useRef<View>(null);
  const isTopmost = useOverlayLayout(({ modals }) => modals.at(-1)?.modalId === modalId);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useModalBehavior({ layerRef, isTopmost, onClose });
  // The layer takes Escape and Back only once it is registered, so that must precede its first paint.
  useLayoutEffect(
    () => (isOpen ? registerModal({ modalId, hostId }) : undefined),
    [isOpen, modalId, hostId],
  );
  useEffect(() => {
    opacity.set(withTiming(isOpen ? 1 : 0, { duration: isOpen ? motion.enterMs : motion.exitMs }));
  }, [isOpen, opacity]);

  /** The second tap of a double tap on the opening button arrives during the fade. */
  function handleBackdropPress(): void {
    if (opacity.get() === 1) {
      onClose();
    }
  }

  return (
    <View
      ref={layerRef}
      // Otherwise the view is flattened only while topmost, and each switch blurs a focused input.
      collapsable={false}
      role="dialog"
      aria-label={label}
      aria-modal={isTopmost}
      // A native View ignores `aria-modal`.
      accessibilityViewIsModal={isTopmost}
      aria-hidden={!isOpen}
      importantForAccessibility={isTopmost ? "auto" : "no-hide-descendants"}
      tabIndex={-1}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.layer, !isOpen && styles.closing]}
    >
      <Pressable
        role="button"
        aria-label={translate("common.close")}
        tabIndex={-1}
        onPress={handleBackdropPress}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View style={[styles.backdrop, fadeStyle]} />
      </Pressable>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { alignItems: "center", justifyContent: "center", outlineStyle: "solid", outlineWidth: 0 },
  closing: { pointerEvents: "none" },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));
