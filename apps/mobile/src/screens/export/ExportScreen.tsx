import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { StackScreen } from "@/components/layout/StackScreen";
import { ConnectionNotice } from "@/features/sync/ConnectionNotice";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { CalendarFeedCard } from "./CalendarFeedCard";
import { ExportCard } from "./ExportCard";

export function ExportScreen(): ReactElement {
  const translate = useTranslate();
  return (
    <StackScreen title={translate("transfer.export.title")}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <ConnectionNotice message={translate("transfer.export.offline")} />
        <ExportCard />
        <CalendarFeedCard />
      </ScreenScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.screen, paddingTop: spacing.sm },
});
