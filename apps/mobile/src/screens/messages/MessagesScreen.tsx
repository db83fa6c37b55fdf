import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/buttons/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ScreenFlatList } from "@/components/layout/ScreenFlatList";
import { StackScreen } from "@/components/layout/StackScreen";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { useToday } from "@/data/hooks/clock";
import { useCurrentUser, useTable } from "@/data/hooks/rows";
import { usePullToRefresh } from "@/data/hooks/sync";
import { groupMessagesByDay, markAllMessagesRead } from "@/domain/messages/messages";
import { useRunAction } from "@/features/actions/use-run-action";
import { useUnreadCount } from "@/features/messages/use-unread-count";
import { NotificationOffer } from "@/features/notifications/NotificationOffer";
import { useFormatters, useTranslate } from "@/i18n";
import { addDays, type CalendarDate } from "@/lib/time";
import { spacing } from "@/theme";

import { MessageListItem } from "./MessageListItem";

export function MessagesScreen(): ReactElement {
  const translate = useTranslate();
  const { formatLongDate, formatRelativeDate } = useFormatters();
  const today = useToday();
  const runAction = useRunAction();
  const pullToRefresh = usePullToRefresh();
  const unreadCount = useUnreadCount();
  const days = groupMessagesByDay(useTable("messages"), useCurrentUser().timeZone);

  function formatDay(date: CalendarDate): string {
    return date < addDays(today, -1)
      ? formatLongDate(date, today)
      : formatRelativeDate(date, today);
  }

  return (
    <StackScreen
      isInSidebar
      title={translate("more.rows.messages")}
      actions={
        unreadCount > 0 && (
          <Button
            variant="plain"
            size="small"
            label={translate("messages.markAllRead")}
            onPress={() => runAction(markAllMessagesRead)}
          />
        )
      }
    >
      <ScreenFlatList
        {...LONG_LIST_PROPS}
        data={days.flatMap(({ date, messages }) => [{ id: date, date }, ...messages])}
        renderItem={({ item }) =>
          "date" in item ? (
            <SectionHeader title={formatDay(item.date)} />
          ) : (
            <MessageListItem message={item} today={today} />
          )
        }
        ListHeaderComponent={days.length > 0 ? NotificationOffer : null}
        ListEmptyComponent={
          <EmptyState
            icon="chatbubbles-outline"
            title={translate("messages.emptyTitle")}
            message={translate("messages.emptyMessage")}
            action={{
              label: translate("assignment.openTeam"),
              onPress: () => router.navigate("/team"),
            }}
          />
        }
        contentContainerStyle={styles.content}
        {...pullToRefresh}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.xl },
});
