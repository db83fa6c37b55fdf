import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { IconButton } from "@/components/buttons/IconButton";
import { Card } from "@/components/primitives/Card";
import { Text } from "@/components/primitives/Text";
import { useTableSelector } from "@/data/hooks/rows";
import { type ContextColor, createContext } from "@/domain/contexts/actions";
import { findSiblingWithName } from "@/domain/contexts/context-names";
import type { Tables } from "@/domain/tables/rows";
import { useRunAction } from "@/features/actions/use-run-action";
import { useTranslate } from "@/i18n";
import { sizes, spacing } from "@/theme";

import { useSetupCard } from "./setup-preference";

const STARTER_CONTEXTS = [
  { key: "work", color: "blue" },
  { key: "home", color: "teal" },
  { key: "errands", color: "amber" },
  { key: "family", color: "rose" },
] as const;

const LINKS = [
  { key: "calendars", icon: "calendar-outline", href: "/settings/calendars" },
  { key: "import", icon: "download-outline", href: "/import" },
  { key: "tips", icon: "bulb-outline", href: "/tips" },
] as const;

/** The first steps of a new account, until the user dismisses them. */
export function SetupCard(): ReactElement | null {
  const translate = useTranslate();
  const { isVisible, dismissCard } = useSetupCard();
  if (!isVisible) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text role="heading" aria-level={2} variant="row" weight="semibold">
            {translate("onboarding.setup.title")}
          </Text>
          <Text variant="label" color="textSecondary">
            {translate("onboarding.setup.message")}
          </Text>
        </View>
        <IconButton
          icon="close"
          color="textSecondary"
          size={sizes.iconMedium}
          label={translate("onboarding.setup.dismiss")}
          onPress={dismissCard}
        />
      </View>
      <ChipRow style={styles.chips}>
        {STARTER_CONTEXTS.map(({ key, color }) => (
          <StarterContextChip
            key={key}
            name={translate(`onboarding.setup.contexts.${key}`)}
            color={color}
          />
        ))}
      </ChipRow>
      <ChipRow style={styles.chips}>
        {LINKS.map(({ key, icon, href }) => (
          <Chip
            key={key}
            isSuggested
            icon={icon}
            label={translate(`onboarding.setup.${key}`)}
            onPress={() => router.navigate(href)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}

function StarterContextChip({ name, color }: { name: string; color: ContextColor }): ReactElement {
  const translate = useTranslate();
  const runAction = useRunAction();
  const hasContext = ({ contexts }: Tables): boolean =>
    findSiblingWithName(contexts, { parentId: null, name }) !== undefined;
  const isAdded = useTableSelector(hasContext);

  function addContext(): void {
    // The second tap of a double tap can arrive before `isAdded` changes.
    void runAction((context) =>
      hasContext(context.tables) ? [] : createContext(context, { name, color }),
    );
  }

  if (isAdded) {
    return <Chip icon="checkmark-circle" iconColor={color} label={name} />;
  }
  return (
    <Chip
      isPlaceholder
      dotColor={color}
      label={name}
      aria-label={translate("onboarding.setup.add", { name })}
      onPress={addContext}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    marginHorizontal: spacing.screen,
    marginBottom: spacing.sm,
    padding: 0,
    paddingBottom: spacing.xs,
  },
  header: { flexDirection: "row" },
  texts: { flex: 1, gap: spacing.xxs, paddingTop: spacing.md, paddingLeft: spacing.md },
  chips: { columnGap: spacing.xs + spacing.xxs, paddingHorizontal: spacing.md },
});
