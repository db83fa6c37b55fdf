import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { hasTouchInput } from "@/components/drag/pointer-input";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { type ColorName, createThemedStyles, MAX_COMPACT_FONT_SCALE, useTheme } from "@/theme";

export type SwipeAction = { label: string; icon: IconName; color: ColorName; onPress: () => void };

type SwipeActionsProps = {
  leadingAction: SwipeAction;
  trailingAction?: SwipeAction;
  isEnabled: boolean;
  children: ReactNode;
};

const PANEL_WIDTH = 88;
const TRIGGER_DISTANCE = 72;

/** Runs an action when the row is released after a swipe that has uncovered it. */
export function SwipeActions({
  leadingAction,
  trailingAction,
  isEnabled,
  children,
}: SwipeActionsProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [hasSwiped, setHasSwiped] = useState(false);

  function triggerAction(direction: SwipeDirection): void {
    swipeableRef.current?.close();
    const action = direction === SwipeDirection.RIGHT ? leadingAction : trailingAction;
    action?.onPress();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      // A mouse drag would end in a click that opens the task.
      enabled={isEnabled && hasTouchInput()}
      leftThreshold={TRIGGER_DISTANCE}
      rightThreshold={TRIGGER_DISTANCE}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => <ActionPanel action={leadingAction} hasContent={hasSwiped} />}
      renderRightActions={() =>
        trailingAction && <ActionPanel action={trailingAction} hasContent={hasSwiped} />
      }
      onSwipeableOpenStartDrag={() => setHasSwiped(true)}
      onSwipeableWillOpen={triggerAction}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
}

type ActionPanelProps = {
  action: SwipeAction;
  /** Most rows are never swiped, so the icon and label mount on demand. */
  hasContent: boolean;
};

function ActionPanel({ action, hasContent }: ActionPanelProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.panel, { backgroundColor: colors[action.color] }]}>
      {hasContent && (
        <>
          <Icon name={action.icon} color="onPrimary" />
          <Text
            variant="caption"
            weight="medium"
            color="onPrimary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {action.label}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { backgroundColor: colors.background },
  panel: { width: PANEL_WIDTH, alignItems: "center", justifyContent: "center" },
}));
