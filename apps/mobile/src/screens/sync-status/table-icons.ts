import type { IconName } from "@/components/primitives/Icon";
import type { RowChange } from "@/domain/changes/changes";
import type { MissingItem } from "@/domain/recovery/missing-items";

export const TABLE_ICONS: Record<RowChange["table"] | MissingItem["table"], IconName> = {
  users: "settings-outline",
  tasks: "checkmark-circle-outline",
  contexts: "folder-outline",
  events: "calendar-outline",
  contacts: "person-outline",
  diaryEntries: "time-outline",
  sharedTimeEntries: "time-outline",
  taskReminders: "notifications-outline",
  comments: "chatbubble-outline",
  messages: "mail-outline",
  files: "document-outline",
  fileVersions: "document-outline",
  fileLinks: "attach-outline",
  calendarSubscriptions: "calendar-number-outline",
  teams: "people-outline",
  teamMembers: "person-add-outline",
};
