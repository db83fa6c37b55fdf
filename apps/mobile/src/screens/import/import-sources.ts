export const IMPORT_SOURCE_GROUPS = [
  {
    key: "tasks",
    sources: [
      { key: "todoist", icon: "layers-outline", color: "rose" },
      { key: "ticktick", icon: "checkmark-circle-outline", color: "blue" },
      { key: "microsoftToDo", icon: "checkmark-done-outline", color: "teal" },
      { key: "googleTasks", icon: "checkbox-outline", color: "amber" },
      { key: "omnifocus", icon: "git-merge-outline", color: "violet" },
      { key: "asana", icon: "list-outline", color: "rose" },
      { key: "trello", icon: "albums-outline", color: "blue" },
      { key: "todoTxt", icon: "document-text-outline", color: "teal" },
      { key: "spreadsheet", icon: "grid-outline", color: "green" },
    ],
  },
  {
    key: "time",
    sources: [
      { key: "toggl", icon: "timer-outline", color: "violet" },
      { key: "clockify", icon: "time-outline", color: "blue" },
    ],
  },
  {
    key: "calendarsAndContacts",
    sources: [
      { key: "googleCalendar", icon: "calendar-number-outline", color: "teal" },
      { key: "otherCalendar", icon: "calendar-outline", color: "violet" },
      { key: "contacts", icon: "phone-portrait-outline", color: "amber" },
      { key: "googleContacts", icon: "person-circle-outline", color: "green" },
      { key: "outlookContacts", icon: "people-outline", color: "blue" },
    ],
  },
  {
    key: "everything",
    sources: [{ key: "daybranch", icon: "archive-outline", color: "primary" }],
  },
] as const;

export type ImportSourceKey = (typeof IMPORT_SOURCE_GROUPS)[number]["sources"][number]["key"];
