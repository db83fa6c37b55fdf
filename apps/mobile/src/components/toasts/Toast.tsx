import type { ReactElement } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";

import { useAnnouncement } from "@/components/feedback/use-announcement";
import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { createThemedStyles, radius, sizes, spacing } from "@/theme";
import { buildEnterAnimation, buildExitAnimation } from "@/theme/animations";
import { useMotion } from "@/theme/use-motion";

import type { ToastOptions } from "./use-toast";

type ToastProps = ToastOptions & { isHidden: boolean; onHide: () => void };

const HIDDEN_STYLE = { opacity: 0, transform: [{ translateY: spacing.sm }] };

export function Toast({
  message,
  actions = [],
  onPress,
  isHidden,
  onHide,
}: ToastProps): ReactElement {
  const styles = useStyles();
  const { enterMs, exitMs } = useMotion();
  const animation = isHidden
    ? buildExitAnimation(HIDDEN_STYLE, exitMs)
    : buildEnterAnimation(HIDDEN_STYLE, enterMs);
  useAnnouncement(message);

  function hideAndRunAction(action: () => void): void {
    onHide();
    action();
  }

  const text = (
    <Text color="background" numberOfLines={3} style={styles.text}>
      {message}
    </Text>
  );

  return (
    <Animated.View
      aria-hidden={isHidden}
      style={[styles.toast, isHidden && styles.hidden, animation]}
    >
      {onPress ? (
        <Touchable
          onPress={() => hideAndRunAction(onPress)}
          style={[styles.segment, styles.message]}
        >
          {text}
          <Icon name="create-outline" size={sizes.iconSmall} color="background" />
        </Touchable>
      ) : (
        <View style={[styles.segment, styles.message]}>{text}</View>
      )}
      <View style={styles.actions}>
        {actions.map((action) => (
          <Touchable
            key={action.label}
            onPress={() => hideAndRunAction(action.onPress)}
            style={styles.segment}
          >
            <Text color="background" weight="semibold">
              {action.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Animated.View>
  );
}

// Actions that would leave the message less width than this move to a second line.
const MIN_MESSAGE_WIDTH = 130;

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    width: "100%",
    maxWidth: sizes.maxFormWidth,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.control,
    backgroundColor: colors.textPrimary,
  },
  hidden: { pointerEvents: "none" },
  segment: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    padding: spacing.sm,
  },
  message: {
    flexGrow: 1,
    flexBasis: MIN_MESSAGE_WIDTH,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
  actions: { flexDirection: "row", maxWidth: "100%" },
}));
