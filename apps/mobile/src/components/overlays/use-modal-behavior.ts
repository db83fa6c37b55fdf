import { type RefObject, useEffect } from "react";
import { BackHandler, type View } from "react-native";

export type ModalBehaviorOptions = {
  layerRef: RefObject<View | null>;
  isTopmost: boolean;
  onClose: () => void;
};

/** Closes the topmost modal on Android's back button. */
export function useModalBehavior({ isTopmost, onClose }: ModalBehaviorOptions): void {
  useEffect(() => {
    if (!isTopmost) {
      return;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isTopmost, onClose]);
}
