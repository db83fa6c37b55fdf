import type { ReactElement } from "react";

import { useRow } from "@/data/hooks/rows";
import { MetadataLine } from "@/features/tasks/MetadataLine";
import { useTranslate } from "@/i18n";

/** Displays the parent at the drop target, including beyond the maximum indentation. */
export function DropCaption({ parentId }: { parentId: string | null }): ReactElement {
  const translate = useTranslate();
  const parent = useRow("tasks", parentId);
  const text = parent
    ? translate("taskList.move.under", { title: parent.title })
    : translate("taskList.move.topLevel");
  const icon = parent ? "return-down-forward-outline" : "list-outline";
  return <MetadataLine items={[{ icon, text, color: "primary" }]} />;
}
