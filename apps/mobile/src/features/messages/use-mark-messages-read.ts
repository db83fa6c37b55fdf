import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import { useTableSelector } from "@/data/hooks/rows";
import { listUnreadMessages, markMessageRead } from "@/domain/messages/messages";
import { useRunAction } from "@/features/actions/use-run-action";

/** Marks the messages about the task or team `rowId` read for as long as its screen is in view. */
export function useMarkMessagesRead(rowId: string): void {
  const runAction = useRunAction();
  const isFocused = useIsFocused();
  const messageIds = useTableSelector(({ messages }) =>
    listUnreadMessages(messages).flatMap(({ id, refId }) => (refId === rowId ? id : [])),
  );

  const markMessagesRead = useEffectEvent(() => {
    if (AppState.currentState !== "background") {
      void runAction((context) => messageIds.flatMap((id) => markMessageRead(context, id)));
    }
  });

  useEffect(() => {
    if (!isFocused || messageIds.length === 0) {
      return;
    }
    markMessagesRead();
    const subscription = AppState.addEventListener("change", () => markMessagesRead());
    return (): void => subscription.remove();
  }, [isFocused, messageIds]);
}
