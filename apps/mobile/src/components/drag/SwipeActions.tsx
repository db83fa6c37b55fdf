import { type ReactElement, type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { freezeRow, useIsRemoved } from "@/components/lists/list-freeze";
import { Icon, type IconName } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import {
  type ColorName,
  createThemedStyles,
  MAX_COMPACT_FONT_SCALE,
  motion,
  opacities,
  useTheme,
} from "@/theme";

import { hasTouchInput } from "./pointer-input";

export type SwipeAction = { label: string; icon: IconName; color: ColorName; onPress: () => void };

type SwipeActionsProps = {
  rowId: string;
  leadingAction: SwipeAction;
  /** Removes the row from its list. */
  trailingAction?: SwipeAction;
  isEnabled: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

const PANEL_WIDTH = 88;
const ACTIVATION_DISTANCE = 10;
const TRIGGER_DISTANCE = 72;

/**
 * Runs an action when the row is released after a swipe that reveals it. The row never stays open,
 * so one pan gesture is enough; `Swipeable` would add a gesture and four animated views per row.
 * The action panels fill the parent view, which is the list's cell.
 */
export function SwipeActions({
  rowId,
  leadingAction,
  trailingAction,
  isEnabled,
  style,
  children,
}: SwipeActionsProps): ReactElement {
  const styles = useStyles();
  // Most rows are never swiped, so the panels mount on demand.
  const [hasSwiped, setHasSwiped] = useState(false);
  const isRemoved = useIsRemoved(rowId);
  const offsetX = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const minOffsetX = trailingAction ? -PANEL_WIDTH : 0;

  const triggerAction = (translationX: number): void => {
    if (translationX >= TRIGGER_DISTANCE) {
      leadingAction.onPress();
    }
    if (translationX <= -TRIGGER_DISTANCE && trailingAction && freezeRow(rowId, "remove")) {
      trailingAction.onPress();
    }
  };

  const pan = Gesture.Pan()
    .withTestId(`swipe-${rowId}`)
    // A mouse drag would end in a click that opens the task.
    .enabled(isEnabled && hasTouchInput())
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      "worklet";
      scheduleOnRN(setHasSwiped, true);
    })
    .onUpdate(({ translationX }) => {
      "worklet";
      offsetX.set(clamp(translationX, minOffsetX, PANEL_WIDTH));
    })
    .onEnd(({ translationX }, isReleased) => {
      "worklet";
      offsetX.set(withTiming(0, { duration: motion.exitMs }));
      if (isReleased) {
        scheduleOnRN(triggerAction, translationX);
      }
    });

  return (
    <>
      {hasSwiped && !isRemoved && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.panels]}>
          <ActionPanel action={leadingAction} />
          {trailingAction && <ActionPanel action={trailingAction} />}
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View
          testID="task-cell"
          aria-hidden={isRemoved}
          style={[styles.content, style, isRemoved && styles.removed, slideStyle]}
        >
          {children}
        </Animated.View>
      </GestureDetector>
    </>
  );
}

function ActionPanel({ action }: { action: SwipeAction }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors[action.color] }]}>
      <Icon name={action.icon} color="onPrimary" />
      <Text
        variant="caption"
        weight="medium"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {action.label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { backgroundColor: colors.background },
  removed: { opacity: opacities.dragged, pointerEvents: "none" },
  panels: { flexDirection: "row", justifyContent: "space-between" },
  panel: { width: PANEL_WIDTH, alignItems: "center", justifyContent: "center" },
}));
