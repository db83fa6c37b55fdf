import { createRowIndex, listIndexedRows } from "./row-index";
import type { Message, RowMap } from "./rows";

const indexMessagesByTarget = createRowIndex<Message>((message) => message.refId);

/** Returns the messages about the task or team `refId`. */
export function listTargetMessages(messages: RowMap<Message>, refId: string): readonly Message[] {
  return listIndexedRows(indexMessagesByTarget(messages), refId);
}
