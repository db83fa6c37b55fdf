import { type ReactElement, useEffect, useId, useState } from "react";
import { Keyboard } from "react-native";

import { motion } from "@/theme";
import { isWideWindow } from "@/theme/window-size";

import { FloatingPanel } from "./FloatingPanel";
import { ModalLayer } from "./ModalLayer";
import { Portal } from "./Portal";
import { SheetContent, type SheetContentProps } from "./SheetContent";
import { SheetPanel } from "./SheetPanel";

export type SheetVisibilityProps = { isOpen: boolean; onClose: () => void };

type SheetProps = SheetVisibilityProps &
  Omit<SheetContentProps, "isOpen"> & {
    /** The accessible name of a sheet without a `title`. */
    label?: string;
  };

/**
 * A bottom sheet, or a floating panel in a wide window, whose children are mounted anew each time
 * it opens. They render in OverlayProvider's portal, one commit after their parent and outside the
 * screen's contexts, so the state of a text input belongs in a child component.
 */
export function Sheet({
  isOpen,
  onClose,
  label,
  ...contentProps
}: SheetProps): ReactElement | null {
  const sheetId = useId();
  const [phase, setPhase] = useState<"closed" | "open" | "closing">("closed");
  const [openCount, setOpenCount] = useState(0);
  const [swipeCount, setSwipeCount] = useState(0);
  // Chosen on opening, because another panel would remount the children after a rotation.
  const [isFloating, setIsFloating] = useState(false);

  if (isOpen && phase !== "open") {
    setPhase("open");
    setOpenCount(openCount + 1);
    setSwipeCount(0);
    setIsFloating(isWideWindow());
  }
  if (!isOpen && phase === "open") {
    setPhase("closing");
  }

  useEffect(() => {
    if (phase !== "closing") {
      return;
    }
    const timeoutId = setTimeout(() => setPhase("closed"), motion.exitMs);
    return () => clearTimeout(timeoutId);
  }, [phase]);

  useEffect(() => {
    // A keyboard that belongs to the screen or sheet underneath would cover this sheet.
    if (isOpen && Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  function handleSwipeDown(): void {
    if (!isOpen) {
      return;
    }
    setSwipeCount(swipeCount + 1);
    onClose();
  }

  if (phase === "closed") {
    return null;
  }
  const panelProps = { isOpen, hasFixedHeight: contentProps.layout === "list" };
  const content = <SheetContent isOpen={isOpen} {...contentProps} />;
  return (
    <Portal key={openCount}>
      <ModalLayer
        key={`${sheetId}-${openCount}`}
        isOpen={isOpen}
        label={label ?? contentProps.title}
        onClose={onClose}
      >
        {isFloating ? (
          <FloatingPanel {...panelProps}>{content}</FloatingPanel>
        ) : (
          <SheetPanel {...panelProps} swipeCount={swipeCount} onSwipeDown={handleSwipeDown}>
            {content}
          </SheetPanel>
        )}
      </ModalLayer>
    </Portal>
  );
}
