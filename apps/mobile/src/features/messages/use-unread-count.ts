import { useTableSelector } from "@/data/store/hooks";
import { listUnreadMessages } from "@/domain/messages";

export function useUnreadCount(): number {
  return useTableSelector((tables) => listUnreadMessages(tables.messages).length);
}
