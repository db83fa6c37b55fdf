import { act } from "@testing-library/react-native";

import type { Message } from "@/domain/tables/rows";
import { formatInstant } from "@/lib/time";

import { buildMessage, NOW_MS } from "./builders";
import type { MemoryServer } from "./memory-server";
import { runDelayedWork } from "./render-app";

/** Returns a message about `task` that was written just now. */
export function buildTaskMessage(
  task: { id: string; title: string },
  fields: Partial<Message> = {},
) {
  return buildMessage({
    refId: task.id,
    subject: task.title,
    createdAt: formatInstant(NOW_MS),
    ...fields,
  });
}

/** Delivers `message` to the running app and lets it update its notifications. */
export async function receiveMessage(server: MemoryServer, message: Message) {
  act(() => server.putRow("messages", message));
  await runDelayedWork();
}
