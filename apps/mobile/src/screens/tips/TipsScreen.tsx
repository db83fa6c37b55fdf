import { Fragment, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { StackScreen } from "@/components/layout/StackScreen";
import { ListRow } from "@/components/lists/ListRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { IconCircle } from "@/components/primitives/IconCircle";
import { Text } from "@/components/primitives/Text";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

const SECTIONS = [
  {
    name: "capture",
    color: "green",
    tips: [
      { name: "sentence", icon: "create-outline" },
      { name: "paste", icon: "clipboard-outline" },
      { name: "notes", icon: "document-text-outline" },
    ],
  },
  {
    name: "plan",
    color: "blue",
    tips: [
      { name: "drag", icon: "hand-left-outline" },
      { name: "resize", icon: "resize-outline" },
      { name: "planDay", icon: "color-wand-outline" },
    ],
  },
  {
    name: "lists",
    color: "violet",
    tips: [
      { name: "swipe", icon: "swap-horizontal-outline" },
      { name: "menu", icon: "finger-print-outline" },
      { name: "nest", icon: "git-branch-outline" },
      { name: "duplicate", icon: "copy-outline" },
    ],
  },
  {
    name: "review",
    color: "amber",
    tips: [
      { name: "timer", icon: "play-outline" },
      { name: "closeDay", icon: "moon-outline" },
    ],
  },
] as const;

export function TipsScreen(): ReactElement {
  const translate = useTranslate();
  return (
    <StackScreen title={translate("tips.title")}>
      <ScreenScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {SECTIONS.map((section) => (
          <Fragment key={section.name}>
            <SectionHeader title={translate(`tips.sections.${section.name}`)} />
            {section.tips.map(({ name, icon }) => (
              <ListRow
                key={name}
                leading={<IconCircle icon={icon} color={section.color} />}
                title={translate(`tips.${name}.title`)}
                subtitle={
                  <Text variant="label" color="textSecondary">
                    {translate(`tips.${name}.text`)}
                  </Text>
                }
                style={styles.tip}
              />
            ))}
          </Fragment>
        ))}
      </ScreenScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  tip: { alignItems: "flex-start", paddingVertical: spacing.md },
});
