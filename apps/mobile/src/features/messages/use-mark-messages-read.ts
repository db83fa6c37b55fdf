import { useEffect, useEffectEvent } from "react";

import { useGetTables } from "@/data/hooks/rows";
import { listUnreadMessages, markMessageRead } from "@/domain/messages/messages";
import { useRunAction } from "@/features/actions/use-run-action";

/** Marks the messages about the task or team `rowId` read when its screen opens. */
export function useMarkMessagesRead(rowId: string): void {
  const getTables = useGetTables();
  const runAction = useRunAction();

  const markMessagesRead = useEffectEvent(() => {
    const messages = listUnreadMessages(getTables().messages).filter(
      ({ refId }) => refId === rowId,
    );
    if (messages.length === 0) {
      return;
    }
    void runAction((context) => messages.flatMap(({ id }) => markMessageRead(context, id)));
  });

  useEffect(() => markMessagesRead(), [rowId]);
}
