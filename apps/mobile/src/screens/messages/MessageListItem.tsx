import { compact } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RowSeparator } from "@/components/lists/RowSeparator";
import { Avatar } from "@/components/primitives/Avatar";
import { Dot } from "@/components/primitives/Dot";
import { IconCircle } from "@/components/primitives/IconCircle";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useTableSelector } from "@/data/hooks/rows";
import { getMessageDetails } from "@/domain/messages/message-details";
import { markMessageRead } from "@/domain/messages/messages";
import type { Message } from "@/domain/tables/rows";
import { useRunAction } from "@/features/actions/use-run-action";
import { getHeadline, listHeadlineParts } from "@/features/messages/describe-message";
import { useOpenMessage } from "@/features/messages/use-open-message";
import { DueDateLine } from "@/features/team/DueDateLine";
import { useFormatters, useTranslate } from "@/i18n";
import { stripMarkdown } from "@/lib/markdown";
import type { CalendarDate } from "@/lib/time";
import { spacing, typography } from "@/theme";

import { InvitationButtons, TaskButtons } from "./DecisionButtons";

type MessageListItemProps = { message: Message; today: CalendarDate };

export const MessageListItem = memo(function MessageListItem({
  message,
  today,
}: MessageListItemProps): ReactElement {
  const translate = useTranslate();
  const { formatTime } = useFormatters();
  const runAction = useRunAction();
  const openTarget = useOpenMessage();
  const {
    dueDate = null,
    unansweredTask,
    unansweredTeam,
  } = useTableSelector((tables) => getMessageDetails(tables, message));
  const time = formatTime(Date.parse(message.createdAt));
  const excerpt = stripMarkdown(message.text);
  const unreadLabel = !message.read && translate("messages.unread");

  function markRead(): void {
    void runAction((context) => markMessageRead(context, message.id));
  }

  function openMessage(): void {
    openTarget(message);
    markRead();
  }
  const nameWeight = message.read ? "medium" : "bold";

  return (
    <View>
      <Touchable
        aria-label={compact([unreadLabel, getHeadline(message, translate), excerpt, time]).join(
          ", ",
        )}
        feedback="highlight"
        onPress={openMessage}
        style={[styles.row, (unansweredTask ?? unansweredTeam) && styles.rowAboveButtons]}
      >
        {message.actorName ? (
          <Avatar name={message.actorName} />
        ) : (
          <IconCircle icon={message.subject ? "person-outline" : "sparkles-outline"} />
        )}
        <View style={styles.texts}>
          <Text>
            {listHeadlineParts(message, translate).map(({ text, isName }, index) => (
              <Text key={index} weight={isName ? nameWeight : "regular"}>
                {text}
              </Text>
            ))}
          </Text>
          {excerpt !== "" && (
            <Text variant="label" color="textSecondary" numberOfLines={3}>
              {excerpt}
            </Text>
          )}
          <DueDateLine dueDate={dueDate} today={today} />
        </View>
        <View style={styles.status}>
          <Text variant="caption" color="textSecondary" isTabular>
            {time}
          </Text>
          {!message.read && <Dot color="primary" />}
        </View>
      </Touchable>
      {unansweredTask && <TaskButtons task={unansweredTask} onAnswer={markRead} />}
      {unansweredTeam && <InvitationButtons team={unansweredTeam} onAnswer={markRead} />}
      <RowSeparator />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.screen,
  },
  rowAboveButtons: { paddingBottom: spacing.sm },
  texts: { flex: 1, gap: spacing.xxs },
  status: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: typography.body.lineHeight,
  },
});
