export const IMPORT_SOURCES = [
  { key: "todoist", icon: "layers-outline", color: "rose" },
  { key: "ticktick", icon: "checkmark-circle-outline", color: "blue" },
  { key: "googleCalendar", icon: "calendar-number-outline", color: "teal" },
  { key: "otherCalendar", icon: "calendar-outline", color: "violet" },
  { key: "contacts", icon: "people-outline", color: "amber" },
  { key: "spreadsheet", icon: "grid-outline", color: "green" },
  { key: "daybranch", icon: "archive-outline", color: "primary" },
] as const;

export type ImportSourceKey = (typeof IMPORT_SOURCES)[number]["key"];
