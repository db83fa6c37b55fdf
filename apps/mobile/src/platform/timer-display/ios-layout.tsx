import { HStack, Image, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from "@expo/ui/swift-ui/modifiers";
import type { LiveActivityLayout } from "expo-widgets";
import type { ReactElement } from "react";

import type { Colors } from "@/theme/colors";

import type { RunningTimer } from "./types";

/** Runs in the widget extension, under the restrictions that `widgets/ios-layouts.tsx` names. */
export function TimerActivityLayout(props: RunningTimer & { colors: Colors }): LiveActivityLayout {
  "widget";
  const { title, caption, startedAt, colors } = props;

  // The system advances this text. It would take all the width that it is offered.
  const renderElapsedTime = (size: number): ReactElement => (
    <Text
      date={new Date(startedAt)}
      dateStyle="timer"
      modifiers={[
        font({ size, weight: "semibold" }),
        monospacedDigit(),
        foregroundStyle(colors.primary),
        multilineTextAlignment("trailing"),
        frame({ width: size * 4.6, alignment: "trailing" }),
      ]}
    />
  );
  const icon = <Image systemName="stopwatch" size={17} color={colors.primary} />;
  const summary = (
    <HStack spacing={12}>
      <Image systemName="stopwatch" size={26} color={colors.primary} />
      <VStack alignment="leading" spacing={2}>
        <Text
          modifiers={[
            font({ textStyle: "headline" }),
            foregroundStyle(colors.textPrimary),
            lineLimit(1),
          ]}
        >
          {title}
        </Text>
        <Text modifiers={[font({ textStyle: "footnote" }), foregroundStyle(colors.textSecondary)]}>
          {caption}
        </Text>
      </VStack>
      <Spacer minLength={0} />
      {renderElapsedTime(24)}
    </HStack>
  );

  return {
    banner: (
      <VStack modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.surface)]}>
        {summary}
      </VStack>
    ),
    expandedBottom: summary,
    compactLeading: icon,
    compactTrailing: renderElapsedTime(14),
    minimal: icon,
  };
}
