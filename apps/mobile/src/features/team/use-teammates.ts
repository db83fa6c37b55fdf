import { useCurrentUser, useTable } from "@/data/hooks/rows";
import { listTeammates, type Teammate } from "@/domain/team/teammates";
import { useTranslate } from "@/i18n";

export function useTeammates(): Teammate[] {
  return listTeammates(useTable("teamMembers"), useCurrentUser().id);
}

export function useTeammateName(userId: string | null): string {
  const translate = useTranslate();
  const teammate = useTeammates().find((candidate) => candidate.userId === userId);
  return teammate?.name ?? translate("tasks.metadata.formerTeammate");
}
