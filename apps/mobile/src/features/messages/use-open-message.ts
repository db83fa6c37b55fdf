import { router } from "expo-router";

import { useGetTables } from "@/data/hooks/rows";
import { findMessageCommentId } from "@/domain/messages/message-details";
import { getMessageTarget } from "@/domain/messages/messages";
import type { Message } from "@/domain/tables/rows";
import { revealComment } from "@/features/comments/comment-reveal";
import { useOpenTask } from "@/features/navigation/use-open-task";

/** Returns a function that opens what a message is about, and returns whether it could. */
export function useOpenMessage(): (message: Message) => boolean {
  const getTables = useGetTables();
  const openTask = useOpenTask();

  return (message) => {
    const target = getMessageTarget(message);
    if (target === "plan") {
      router.navigate("/plan");
    } else if (target === null || message.refId === null) {
      return false;
    } else if (target === "team") {
      router.navigate({ pathname: "/team", params: { teamId: message.refId } });
    } else {
      revealComment(findMessageCommentId(getTables(), message));
      openTask(message.refId);
    }
    return true;
  };
}
