import { partition } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { RefreshControl, StyleSheet } from "react-native";

import { EmptyState } from "@/components/feedback/EmptyState";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { StackScreen } from "@/components/layout/StackScreen";
import { LinkRow } from "@/components/lists/LinkRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { useAccount } from "@/data/account/account-context";
import { useTable } from "@/data/hooks/rows";
import { usePullToRefresh } from "@/data/hooks/sync";
import { isPhoneRow, listCalendars } from "@/domain/calendars/calendars";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { CalendarListItem } from "./CalendarListItem";
import { PhoneCalendarSection } from "./PhoneCalendarSection";
import { SectionNote } from "./SectionNote";

const ADD_PATH = "/settings/calendars/new";

export function CalendarsScreen(): ReactElement {
  const translate = useTranslate();
  const pullToRefresh = usePullToRefresh();
  const { phoneCalendars } = useAccount();
  const calendars = listCalendars(useTable("calendarSubscriptions"));
  const [phoneRows, subscriptions] = partition(calendars, isPhoneRow);

  return (
    <StackScreen title={translate("calendars.title")}>
      {!phoneCalendars && subscriptions.length === 0 ? (
        <EmptyState
          icon="calendar-outline"
          title={translate("calendars.emptyTitle")}
          message={translate("calendars.emptyMessage")}
          action={{ label: translate("calendars.add"), onPress: () => router.navigate(ADD_PATH) }}
        />
      ) : (
        <ScreenScrollView
          refreshControl={<RefreshControl {...pullToRefresh} />}
          contentContainerStyle={styles.content}
        >
          <SectionHeader title={translate("calendars.subscriptions")} />
          {subscriptions.map((calendar) => (
            <CalendarListItem key={calendar.id} calendar={calendar} />
          ))}
          <LinkRow
            href={ADD_PATH}
            icon="add-circle-outline"
            iconColor="primary"
            title={translate("calendars.add")}
            subtitle={translate("calendars.providerNames")}
          />
          <SectionNote text={translate("calendars.subscriptionsNote")} />
          {phoneCalendars && <PhoneCalendarSection store={phoneCalendars} calendars={phoneRows} />}
        </ScreenScrollView>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.xl } });
