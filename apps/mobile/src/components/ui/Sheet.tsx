import { Portal } from "@gorhom/portal";
import { type ReactElement, useEffect, useId, useState } from "react";
import { Keyboard } from "react-native";

import { motion } from "@/theme";

import { ModalLayer } from "./ModalLayer";
import { SheetContent, type SheetContentProps } from "./SheetContent";
import { SheetPanel } from "./SheetPanel";

export type SheetVisibilityProps = { isOpen: boolean; onClose: () => void };

type SheetProps = SheetVisibilityProps &
  Omit<SheetContentProps, "isOpen"> & {
    /** The accessible name of a sheet without a `title`. */
    label?: string;
  };

/**
 * A bottom sheet whose children are mounted anew each time it opens. They render in
 * OverlayProvider's portal, one commit after their parent and outside the screen's contexts, so
 * the state of a text input belongs in a child component.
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

  if (isOpen && phase !== "open") {
    setPhase("open");
    setOpenCount(openCount + 1);
    setSwipeCount(0);
  }
  if (!isOpen && phase === "open") setPhase("closing");

  useEffect(() => {
    if (phase !== "closing") return;
    const timeoutId = setTimeout(() => setPhase("closed"), motion.exitMs);
    return () => clearTimeout(timeoutId);
  }, [phase]);

  useEffect(() => {
    // A keyboard that belongs to the screen or sheet underneath would cover this sheet.
    if (isOpen && Keyboard.isVisible()) Keyboard.dismiss();
  }, [isOpen]);

  function handleSwipeDown(): void {
    if (!isOpen) return;
    setSwipeCount(swipeCount + 1);
    onClose();
  }

  if (phase === "closed") return null;
  return (
    <Portal key={openCount}>
      <ModalLayer
        key={`${sheetId}-${openCount}`}
        isOpen={isOpen}
        label={label ?? contentProps.title}
        onClose={onClose}
      >
        <SheetPanel
          isOpen={isOpen}
          hasFixedHeight={contentProps.layout === "list"}
          swipeCount={swipeCount}
          onSwipeDown={handleSwipeDown}
        >
          <SheetContent isOpen={isOpen} {...contentProps} />
        </SheetPanel>
      </ModalLayer>
    </Portal>
  );
}
