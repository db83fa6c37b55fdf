import { useTable } from "@/data/store/hooks";
import { getContactLoggedMinutes } from "@/domain/diary";

export function useContactLoggedMinutes(contactId: string): number {
  return getContactLoggedMinutes(useTable("diaryEntries"), useTable("tasks"), contactId);
}
