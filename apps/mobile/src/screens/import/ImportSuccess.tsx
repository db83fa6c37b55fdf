import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { useAnnouncement } from "@/components/feedback/use-announcement";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { Card } from "@/components/primitives/Card";
import { IconCircle } from "@/components/primitives/IconCircle";
import { Text } from "@/components/primitives/Text";
import { useAccount } from "@/data/account/account-context";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import type { ImportChange } from "./import-changes";
import { ImportChangeList } from "./ImportChangeList";
import { getImportedReportParams } from "./imported-report";

type ImportSuccessProps = { changes: ImportChange[]; onImportAnother: () => void };

const ICON_CIRCLE_SIZE = 72;
const DESTINATIONS = [
  { kind: "tasks", route: "/tasks" },
  { kind: "events", route: "/calendar" },
  { kind: "contacts", route: "/contacts" },
  { kind: "diaryEntries", route: "/reports" },
] as const;

export function ImportSuccess({ changes, onImportAnother }: ImportSuccessProps): ReactElement {
  const translate = useTranslate();
  const { store } = useAccount();
  const destination = DESTINATIONS.find(({ kind }) =>
    changes.some((change) => change.kind === kind),
  );
  useAnnouncement(translate("imports.complete"));

  function openDestination({ kind, route }: (typeof DESTINATIONS)[number]): void {
    const count = changes.find((change) => change.kind === kind)?.count ?? 0;
    const params =
      kind === "diaryEntries" ? getImportedReportParams(store.getActionContext(), count) : {};
    router.dismissTo({ pathname: route, params });
  }

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <View style={styles.summary}>
        <IconCircle icon="checkmark" size={ICON_CIRCLE_SIZE} />
        <Text role="heading" aria-level={2} variant="title" align="center">
          {translate("imports.complete")}
        </Text>
        <Card style={styles.card}>
          <ImportChangeList changes={changes} />
        </Card>
      </View>
      {destination && (
        <Button
          label={translate(`imports.show.${destination.kind}`)}
          onPress={() => openDestination(destination)}
        />
      )}
      <Button
        variant="plain"
        label={translate("imports.importAnother")}
        onPress={onImportAnother}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  card: { alignSelf: "stretch" },
  summary: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
});
