import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MarkdownText } from "@/components/links/MarkdownText";
import { Avatar } from "@/components/primitives/Avatar";
import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { useNowMs } from "@/data/hooks/clock";
import { useCurrentUser, useHasPendingChange, useRejection } from "@/data/hooks/rows";
import type { TaskComment } from "@/domain/tables/rows";
import { RejectionNotice } from "@/features/errors/RejectionNotice";
import { useFormatters, useTranslate } from "@/i18n";
import { sizes, spacing } from "@/theme";

import { CommentAttachments } from "./CommentAttachments";
import { CommentMenu } from "./CommentMenu";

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
  const isDeleted = comment.deletedAt !== null;
  const time = formatTimeAgo(Date.parse(comment.createdAt), nowMs);
  const status =
    comment.editedAt && !isDeleted ? `${time} · ${translate("comments.edited")}` : time;

  return (
    <>
      <View style={styles.comment}>
        <Avatar name={comment.authorName} size={sizes.chip} color={isOwn ? "primary" : undefined} />
        <View style={styles.content}>
          <View style={[styles.header, isOwn && styles.headerBesideMenu]}>
            <Text weight="semibold" numberOfLines={1} style={styles.author}>
              {isOwn ? translate("taskDetail.comments.you") : comment.authorName}
            </Text>
            {isPending && <Icon name="time-outline" size={sizes.iconTiny} color="textSecondary" />}
            <Text variant="label" color="textSecondary">
              {isPending ? translate("taskDetail.comments.pending") : status}
            </Text>
          </View>
          {isDeleted && <Text color="textSecondary">{translate("comments.deleted")}</Text>}
          {!isDeleted && comment.body !== "" && (
            <MarkdownText
              text={comment.body}
              selectable
              color={isPending ? "textSecondary" : "textPrimary"}
            />
          )}
          {!isDeleted && comment.fileIds.length > 0 && <CommentAttachments comment={comment} />}
        </View>
        {isOwn && !isDeleted && (
          <View style={styles.menu}>
            <CommentMenu comment={comment} />
          </View>
        )}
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
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.xs },
  headerBesideMenu: { paddingRight: sizes.touchTarget - spacing.sm },
  menu: { position: "absolute", top: -spacing.xs, right: spacing.xs },
  author: { flexShrink: 1, marginRight: spacing.xxs },
});
