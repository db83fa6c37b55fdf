import { useNowMs } from "@/data/hooks/clock";
import { useCurrentUser, useTable } from "@/data/hooks/rows";
import type { ParseOptions } from "@/domain/quick-add/types";

export function useParseOptions(): ParseOptions {
  const { locale, timeZone } = useCurrentUser();
  const nowMs = useNowMs();
  const contexts = useTable("contexts");
  const contacts = useTable("contacts");
  return { locale, timeZone, nowMs, contexts, contacts };
}
