import { router } from "expo-router";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { useAnnouncement } from "@/components/feedback/use-announcement";
import { IconCircle } from "@/components/primitives/IconCircle";
import { Text } from "@/components/primitives/Text";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { ImportCountList } from "./ImportCountList";
import type { ImportResult } from "./use-file-import";

type ImportSuccessProps = Pick<ImportResult, "counts"> & { onImportAnother: () => void };

const ICON_CIRCLE_SIZE = 72;
const DESTINATIONS = [
  { kind: "tasks", route: "/tasks" },
  { kind: "events", route: "/calendar" },
  { kind: "contacts", route: "/contacts" },
] as const;

export function ImportSuccess({ counts, onImportAnother }: ImportSuccessProps): ReactElement {
  const translate = useTranslate();
  const destination = DESTINATIONS.find(({ kind }) => counts[kind] > 0);
  useAnnouncement(translate("imports.complete"));

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.summary}>
        <IconCircle icon="checkmark" size={ICON_CIRCLE_SIZE} />
        <Text role="heading" aria-level={2} variant="title" align="center">
          {translate("imports.complete")}
        </Text>
        <ImportCountList counts={counts} />
      </View>
      {destination && (
        <Button
          label={translate(`imports.show.${destination.kind}`)}
          onPress={() => router.dismissTo(destination.route)}
        />
      )}
      <Button
        variant="plain"
        label={translate("imports.importAnother")}
        onPress={onImportAnother}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  summary: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
});
