import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import { useTableSelector } from "@/data/hooks/rows";
import { listUnreadMessages, markMessageRead } from "@/domain/messages/messages";
import { useRunAction } from "@/features/actions/use-run-action";

/**
 * Marks the messages about the task or team `rowId` read when its screen opens, and again when a
 * comment arrives while that screen is in view.
 */
export function useMarkMessagesRead(rowId: string): void {
  const runAction = useRunAction();
  const isFocused = useIsFocused();
  const messages = useTableSelector((tables) =>
    listUnreadMessages(tables.messages).filter(({ refId }) => refId === rowId),
  );
  const latestCommentMessageId = messages.findLast(({ kind }) => kind === "comment")?.id;

  const markMessagesRead = useEffectEvent(() => {
    if (messages.length > 0 && AppState.currentState !== "background") {
      void runAction((context) => messages.flatMap(({ id }) => markMessageRead(context, id)));
    }
  });

  useEffect(() => markMessagesRead(), [rowId]);

  useEffect(() => {
    if (!isFocused || latestCommentMessageId === undefined) {
      return;
    }
    markMessagesRead();
    const subscription = AppState.addEventListener("change", () => markMessagesRead());
    return (): void => subscription.remove();
  }, [isFocused, latestCommentMessageId]);
}
