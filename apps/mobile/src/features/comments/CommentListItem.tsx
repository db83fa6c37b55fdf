import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LinkedText } from "@/components/links/LinkedText";
import { Avatar } from "@/components/primitives/Avatar";
import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { useNowMs } from "@/data/hooks/clock";
import { useCurrentUser, useHasPendingChange, useRejection } from "@/data/hooks/rows";
import type { TaskComment } from "@/domain/tables/rows";
import { RejectionNotice } from "@/features/errors/RejectionNotice";
import { useFormatters, useTranslate } from "@/i18n";
import { sizes, spacing } from "@/theme";

export const CommentListItem = memo(function CommentListItem({
  comment,
}: {
  comment: TaskComment;
}): ReactElement {
  const translate = useTranslate();
  const { formatTimeAgo } = useFormatters();
  const nowMs = useNowMs();
  const isOwn = comment.authorId === useCurrentUser().id;
  const isRejected = useRejection("comments", comment.id) !== undefined;
  const isPending = useHasPendingChange("comments", comment.id) && !isRejected;

  return (
    <>
      <View style={styles.comment}>
        <Avatar name={comment.authorName} size={sizes.chip} color={isOwn ? "primary" : undefined} />
        <View style={styles.content}>
          <View style={styles.header}>
            <Text weight="semibold" numberOfLines={1} style={styles.author}>
              {isOwn ? translate("taskDetail.comments.you") : comment.authorName}
            </Text>
            {isPending && <Icon name="time-outline" size={sizes.iconTiny} color="textSecondary" />}
            <Text variant="label" color="textSecondary">
              {isPending
                ? translate("taskDetail.comments.pending")
                : formatTimeAgo(Date.parse(comment.createdAt), nowMs)}
            </Text>
          </View>
          <LinkedText
            text={comment.body}
            selectable
            color={isPending ? "textSecondary" : "textPrimary"}
          />
        </View>
      </View>
      <RejectionNotice table="comments" rowId={comment.id} />
    </>
  );
});

const styles = StyleSheet.create({
  comment: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  content: { flex: 1 },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  author: { flexShrink: 1, marginRight: spacing.xxs },
});
