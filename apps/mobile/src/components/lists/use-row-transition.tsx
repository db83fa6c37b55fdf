// Animates a change of a list's rows in two phases. In "leave", the list keeps its old order and the
// removed rows fade out. In "move", it takes the new order and the added rows fade in.
//
// Permanent `entering`, `exiting` and `layout` props would also animate the rows that a virtualized
// list mounts, unmounts and shifts while it scrolls.
import { isEqual } from "es-toolkit";
import { type ReactElement, useEffect, useState } from "react";
import { Easing, LinearTransition } from "react-native-reanimated";

import { useMotion } from "@/theme/use-motion";

import { FadingRow } from "./FadingRow";

type GetKey<Row> = (row: Row, index: number) => string;
type Transition<Row> = { phase: "leave" | "move"; oldRows: readonly Row[] };

type RowTransitionOptions<Row, Info> = {
  /** It must keep its identity when the calling component renders again with the same props. */
  rows: readonly Row[];
  getKey: GetKey<Row>;
  renderItem: (info: Info) => ReactElement | null;
  /** A change is animated only if this is true both before and after it. */
  isEnabled?: boolean;
  /** Identifies what is listed, such as a search text. When it changes, the rows change at once. */
  contentKey?: string;
};

/** Props of `Animated.FlatList` and of `ReorderableList`. */
type RowTransitionProps<Row, Info> = {
  data: Row[];
  renderItem: (info: Info) => ReactElement;
  itemLayoutAnimation: LinearTransition | undefined;
};

const MOVE_EASING = Easing.bezier(0.25, 0.1, 0.25, 1);
/** Well above the duration of the move, which a busy UI thread starts late. */
const MOVE_PHASE_TIMEOUT_MS = 1000;

export function useRowTransition<Row, Info extends { item: Row; index: number }>({
  rows,
  getKey,
  renderItem,
  isEnabled = true,
  contentKey,
}: RowTransitionOptions<Row, Info>): RowTransitionProps<Row, Info> {
  const { enterMs, exitMs } = useMotion();
  const [previous, setPrevious] = useState({ rows, isEnabled, contentKey });
  const [transition, setTransition] = useState<Transition<Row> | null>(null);
  const phase = transition?.phase;

  const isNewContent = previous.contentKey !== contentKey;
  if (previous.rows !== rows || previous.isEnabled !== isEnabled || isNewContent) {
    setPrevious({ rows, isEnabled, contentKey });
    if (enterMs === 0 || !isEnabled || !previous.isEnabled || isNewContent) {
      setTransition(null);
    } else if (phase !== "leave" && !haveSameKeys(previous.rows, rows, getKey)) {
      setTransition({ phase: "leave", oldRows: previous.rows });
    }
  }

  const oldRows = transition?.oldRows;
  const difference = oldRows && compareRows(oldRows, rows, getKey);
  const moveMs = difference?.removedKeys.size ? exitMs : enterMs;
  // "leave" renders even if it takes 0 ms: a phone must register the layout animation before the move.
  const leaveMs = enterMs - moveMs;

  useEffect(() => {
    if (!transition) {
      return;
    }
    const timeoutId =
      transition.phase === "leave"
        ? setTimeout(() => setTransition({ ...transition, phase: "move" }), leaveMs)
        : setTimeout(() => setTransition(null), MOVE_PHASE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [transition, leaveMs]);

  function renderFadingRow(info: Info): ReactElement {
    const key = getKey(info.item, info.index);
    return (
      <FadingRow
        isAdded={difference?.addedKeys.has(key) ?? false}
        isRemoved={difference?.removedKeys.has(key) ?? false}
        durationMs={phase === "leave" ? leaveMs : moveMs}
      >
        {renderItem(info)}
      </FadingRow>
    );
  }

  return {
    data: difference && phase === "leave" ? difference.rowsInOldOrder : (rows as Row[]),
    renderItem: renderFadingRow,
    itemLayoutAnimation: phase && LinearTransition.duration(moveMs).easing(MOVE_EASING),
  };
}

function haveSameKeys<Row>(
  oldRows: readonly Row[],
  newRows: readonly Row[],
  getKey: GetKey<Row>,
): boolean {
  return oldRows.length === newRows.length && isEqual(oldRows.map(getKey), newRows.map(getKey));
}

function compareRows<Row>(
  oldRows: readonly Row[],
  newRows: readonly Row[],
  getKey: GetKey<Row>,
): { addedKeys: Set<string>; removedKeys: Set<string>; rowsInOldOrder: Row[] } {
  const oldKeys = new Set(oldRows.map(getKey));
  const newRowsByKey = new Map(newRows.map((row, index) => [getKey(row, index), row]));
  return {
    addedKeys: new Set([...newRowsByKey.keys()].filter((key) => !oldKeys.has(key))),
    removedKeys: new Set([...oldKeys].filter((key) => !newRowsByKey.has(key))),
    rowsInOldOrder: oldRows.map((row, index) => newRowsByKey.get(getKey(row, index)) ?? row),
  };
}
