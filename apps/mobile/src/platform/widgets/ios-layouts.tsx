// Babel turns a "widget" function into a string that the widget extension evaluates. It can use
// only its parameters and the exports of @expo/ui, so colors arrive as props and sizes are literal.
import { HStack, Image, Link, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityLabel,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  lineLimit,
  monospacedDigit,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";

import type { Colors } from "@/theme/colors";

import type { NextContent, TodayContent } from "./types";

/** Both are missing while iOS shows a placeholder. */
export type LayoutProps<Content> = {
  content?: Content;
  palettes?: Record<"light" | "dark", Colors>;
};

export function TodayLayout(
  props: LayoutProps<TodayContent>,
  environment: WidgetEnvironment,
): ReactElement {
  "widget";
  const { content, palettes } = props;
  if (!content || !palettes) {
    return <Spacer modifiers={[containerBackground("clear", "widget")]} />;
  }
  const colors = palettes[environment.colorScheme ?? "light"];
  const rowCount = environment.widgetFamily === "systemLarge" ? 11 : 4;
  const primaryText = [foregroundStyle(colors.textPrimary), lineLimit(1)];
  const secondaryText = [
    font({ textStyle: "footnote" }),
    foregroundStyle(colors.textSecondary),
    monospacedDigit(),
  ];

  return (
    <VStack
      spacing={7}
      modifiers={[
        containerBackground(colors.surface, "widget"),
        // A widget cannot grow, and `rowCount` rows fit only up to the default text size.
        dynamicTypeSize({ max: "large" }),
        widgetURL(content.url),
      ]}
    >
      <HStack spacing={6}>
        <Text modifiers={primaryText.concat(font({ textStyle: "headline" }))}>{content.title}</Text>
        <Text modifiers={secondaryText}>{content.progress}</Text>
        <Spacer />
        <Link destination={content.addUrl} modifiers={[accessibilityLabel(content.addLabel)]}>
          <Image systemName="plus.circle.fill" size={22} color={colors.primary} />
        </Link>
      </HStack>
      {content.tasks.slice(0, rowCount).map((task) => (
        <Link key={task.rowId} destination={task.url}>
          <HStack spacing={8}>
            <Image systemName="circle" size={16} color={colors[task.colorName]} />
            <Text modifiers={primaryText.concat(font({ textStyle: "subheadline" }))}>
              {task.title}
            </Text>
            <Spacer />
            <Text modifiers={secondaryText}>{task.time}</Text>
          </HStack>
        </Link>
      ))}
      {content.tasks.length === 0 && [
        <Spacer key="spacer" />,
        <Text key="message" modifiers={secondaryText}>
          {content.emptyMessage}
        </Text>,
      ]}
      {content.tasks.length < rowCount && <Spacer minLength={0} />}
    </VStack>
  );
}

export function NextLayout(
  props: LayoutProps<NextContent>,
  environment: WidgetEnvironment,
): ReactElement {
  "widget";
  const { content, palettes } = props;
  if (!content || !palettes) {
    return <Spacer modifiers={[containerBackground("clear", "widget")]} />;
  }
  const colors = palettes[environment.colorScheme ?? "light"];

  return (
    <VStack
      alignment="leading"
      spacing={4}
      modifiers={[containerBackground(colors.surface, "widget"), widgetURL(content.url)]}
    >
      <HStack spacing={0}>
        <Text
          modifiers={[
            font({ textStyle: "footnote", weight: "semibold" }),
            foregroundStyle(colors.primary),
          ]}
        >
          {content.heading}
        </Text>
        <Spacer minLength={0} />
      </HStack>
      <Text
        modifiers={[
          font({ textStyle: "headline" }),
          foregroundStyle(colors.textPrimary),
          lineLimit(3),
        ]}
      >
        {content.title}
      </Text>
      <Spacer minLength={0} />
      <Text
        modifiers={[
          font({ textStyle: "caption" }),
          foregroundStyle(colors.textSecondary),
          lineLimit(2),
        ]}
      >
        {content.footer}
      </Text>
    </VStack>
  );
}
