import { omit } from "es-toolkit";
import { type ReactElement, useRef } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/buttons/IconButton";
import { ErrorMessage } from "@/components/feedback/ErrorMessage";
import { GrowingTextInput } from "@/components/inputs/GrowingTextInput";
import { useDevicePreference } from "@/data/hooks/use-device-preference";
import { addComment } from "@/domain/comments/comments";
import { MAX_COMMENT_LENGTH } from "@/domain/tables/field-limits";
import { useRunAction } from "@/features/actions/use-run-action";
import { useFormatters, useTranslate } from "@/i18n";
import { createThemedStyles, sizes, spacing, typography } from "@/theme";

const MAX_INPUT_HEIGHT = 6 * typography.row.lineHeight;

/** An unsent comment is persisted on the device and restored when the task is reopened. */
export function CommentInput({
  taskId,
  onSend,
}: {
  taskId: string;
  onSend: () => void;
}): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const { formatNumber } = useFormatters();
  const runAction = useRunAction();
  const [drafts, setDrafts] = useDevicePreference<Record<string, string>>("commentDrafts", {});
  const isSendingRef = useRef(false);

  const text = drafts[taskId] ?? "";
  const { length } = text.trim();
  const isTooLong = length > MAX_COMMENT_LENGTH;

  function setText(nextText: string): void {
    setDrafts(nextText === "" ? omit(drafts, [taskId]) : { ...drafts, [taskId]: nextText });
  }

  async function sendComment(): Promise<void> {
    if (isSendingRef.current) {
      return;
    }
    isSendingRef.current = true;
    onSend();
    if (await runAction((context) => addComment(context, taskId, text))) {
      setText("");
    }
    isSendingRef.current = false;
  }

  return (
    <View style={styles.bar}>
      {isTooLong && (
        <ErrorMessage
          message={translate("taskDetail.comments.tooLong", {
            max: formatNumber(MAX_COMMENT_LENGTH),
            length: formatNumber(length),
          })}
        />
      )}
      <View style={styles.row}>
        <View style={styles.field}>
          <GrowingTextInput
            label={translate("taskDetail.comments.placeholder")}
            placeholder={translate("taskDetail.comments.placeholder")}
            value={text}
            onChangeText={setText}
            maxHeight={MAX_INPUT_HEIGHT}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="arrow-up"
          variant="filled"
          label={translate("taskDetail.comments.send")}
          disabled={length === 0 || isTooLong}
          onPress={sendComment}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.separator,
  },
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  field: {
    flex: 1,
    borderWidth: sizes.hairline,
    borderColor: colors.separator,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surface,
  },
  input: {
    paddingHorizontal: spacing.lg,
    paddingVertical: (sizes.touchTarget - typography.row.lineHeight) / 2 - sizes.hairline,
  },
}));
