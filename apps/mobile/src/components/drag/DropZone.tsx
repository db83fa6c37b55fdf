import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { applyOpacity, createThemedStyles, TINT_OPACITY } from "@/theme";

import { useDragController } from "./drag-context";
import type { Frame } from "./grid-geometry";
import { measureFrame } from "./measure-frame";

type DropZoneProps = {
  zoneId: string;
  isHovered: boolean;
  /** The `addZone` of `useDropList`. */
  onMeasure: (zoneId: string, frame: Frame) => void;
  children: ReactNode;
};

/** A row of a drop list. It is measured when a drag starts, or when it mounts during one. */
export function DropZone({ zoneId, isHovered, onMeasure, children }: DropZoneProps): ReactElement {
  const styles = useStyles();
  const { addListener } = useDragController();
  const viewRef = useRef<View>(null);

  useEffect(
    () =>
      addListener({
        onDragStart: () => measureFrame(viewRef.current, (frame) => onMeasure(zoneId, frame)),
      }),
    [addListener, onMeasure, zoneId],
  );

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
      {isHovered && <View style={[StyleSheet.absoluteFill, styles.highlight]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  highlight: { backgroundColor: applyOpacity(colors.primary, TINT_OPACITY), pointerEvents: "none" },
}));
