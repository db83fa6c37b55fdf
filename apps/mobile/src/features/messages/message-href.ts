import type { Href } from "expo-router";

import { getMessageTarget } from "@/domain/messages/messages";
import type { Message } from "@/domain/tables/rows";

/** Returns the route that `message` opens; null if its target is deleted or inaccessible. */
export function getMessageHref(message: Message): Href | null {
  const target = getMessageTarget(message);
  if (target === "plan") {
    return "/plan";
  }
  if (target === null || message.refId === null) {
    return null;
  }
  return target === "task"
    ? { pathname: "/task/[id]", params: { id: message.refId } }
    : { pathname: "/team", params: { teamId: message.refId } };
}
