import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/components/feedback/use-announcement";
import { Icon, type IconName } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import type { DraftError } from "@/domain/quick-add/draft";
import type { ItemType, ParsedLine } from "@/domain/quick-add/types";
import { MAX_TASK_TITLE_LENGTH } from "@/domain/tables/field-limits";
import { type Translate, useTranslate } from "@/i18n";
import { type ColorName, sizes, spacing } from "@/theme";

type QuickAddNoticeProps = {
  itemType: ItemType;
  lineCount: number;
  error: DraftError | undefined;
  addedLines: ParsedLine[];
};

type Notice = { icon: IconName; color: ColorName; text: string };

function getNotice(
  { itemType, lineCount, error, addedLines }: QuickAddNoticeProps,
  translate: Translate,
): Notice | null {
  if (error?.kind === "titleTooLong") {
    const lengths = { max: MAX_TASK_TITLE_LENGTH, length: error.line.title.length };
    return {
      icon: "alert-circle",
      color: "error",
      text: translate("quickAdd.titleTooLong", lengths),
    };
  }
  if (error) {
    return {
      icon: "information-circle-outline",
      color: "textSecondary",
      text: translate(`quickAdd.${error.kind}`),
    };
  }
  if (lineCount > 1) {
    return {
      icon: "list-outline",
      color: "textSecondary",
      text: translate(`quickAdd.${itemType}.count`, { count: lineCount }),
    };
  }
  if (!addedLines[0]) {
    return null;
  }
  const text = translate(`quickAdd.${itemType}.added`, {
    count: addedLines.length,
    title: addedLines[0].title,
  });
  return { icon: "checkmark-circle", color: "primary", text };
}

/** Displays the draft's validation error, or confirms `addedLines`, which the list may not show. */
export function QuickAddNotice(props: QuickAddNoticeProps): ReactElement | null {
  const notice = getNotice(props, useTranslate());
  return notice && <NoticeLine {...notice} />;
}

function NoticeLine({ icon, color, text }: Notice): ReactElement {
  useAnnouncement(text);
  return (
    <View role="status" style={styles.notice}>
      <Icon name={icon} size={sizes.iconSmall} color={color} />
      <Text variant="label" color={color} numberOfLines={3} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
