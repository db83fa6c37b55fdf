import { type ReactElement, useEffect } from "react";
import { AppState, Linking, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/buttons/Button";
import { NoticeCard } from "@/components/feedback/NoticeCard";
import { Skeleton } from "@/components/feedback/Skeleton";
import { ListRow } from "@/components/lists/ListRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import type { PhoneCalendarStore } from "@/data/calendars/phone-calendar-store";
import type { OutsideCalendar } from "@/domain/tables/rows";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { CalendarListItem } from "./CalendarListItem";
import { SectionNote } from "./SectionNote";

type PhoneCalendarSectionProps = { store: PhoneCalendarStore; calendars: OutsideCalendar[] };

export function PhoneCalendarSection({
  store,
  calendars,
}: PhoneCalendarSectionProps): ReactElement {
  const translate = useTranslate();
  const { permission, hasFailed } = useStore(store.state);
  const isEmpty = permission === "granted" && calendars.length === 0;

  useEffect(() => {
    void store.readCalendars();
    // The user may return from the system's settings with access granted.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") {
        void store.readCalendars();
      }
    });
    return (): void => subscription.remove();
  }, [store]);

  return (
    <>
      <SectionHeader title={translate("calendars.phone.title")} />
      {permission === null && !hasFailed && <Skeleton rowCount={1} />}
      {hasFailed && <ProblemCard problem="failed" onPress={() => store.readCalendars()} />}
      {permission === "denied" && (
        <ProblemCard problem="denied" onPress={() => Linking.openSettings()} />
      )}
      {permission === "undetermined" && (
        <ListRow
          hasChevron
          icon="phone-portrait-outline"
          iconColor="primary"
          title={translate("calendars.phone.allow")}
          subtitle={translate("calendars.phone.allowHint")}
          onPress={() => store.requestPermission()}
        />
      )}
      {calendars.map((calendar) => (
        <CalendarListItem key={calendar.id} calendar={calendar} />
      ))}
      <SectionNote text={translate(isEmpty ? "calendars.phone.empty" : "calendars.phone.note")} />
    </>
  );
}

type ProblemCardProps = { problem: "denied" | "failed"; onPress: () => void };

function ProblemCard({ problem, onPress }: ProblemCardProps): ReactElement {
  const translate = useTranslate();
  return (
    <View style={styles.card}>
      <NoticeCard
        icon={problem === "denied" ? "lock-closed-outline" : "warning-outline"}
        title={translate(`calendars.phone.${problem}.title`)}
        message={translate(`calendars.phone.${problem}.message`)}
      >
        <Button
          variant="tinted"
          size="small"
          label={translate(`calendars.phone.${problem}.action`)}
          onPress={onPress}
          style={styles.button}
        />
      </NoticeCard>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  button: { alignSelf: "flex-start", marginTop: spacing.sm },
});
