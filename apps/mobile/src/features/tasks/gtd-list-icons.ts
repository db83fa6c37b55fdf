import type { IconName } from "@/components/primitives/Icon";
import type { GtdList } from "@/domain/tasks/gtd-lists";

export const GTD_LIST_ICONS: Record<GtdList, IconName> = {
  inbox: "file-tray-outline",
  nextActions: "flash-outline",
  waiting: "people-outline",
  someday: "archive-outline",
};
