import { useTableSelector } from "@/data/hooks/rows";
import { listUnreadMessages } from "@/domain/messages/messages";

export function useUnreadCount(): number {
  return useTableSelector((tables) => listUnreadMessages(tables.messages).length);
}
