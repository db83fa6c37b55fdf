// Generated from openapi.json by `npm run generate:api`. Do not edit.

import type { components } from "./schema.generated";

type PulledRows = components["schemas"]["PulledRows"];
type PartialRows = { [Name in keyof PulledRows]: Partial<PulledRows[Name][number]> };

/** The constant defaults of the server's columns, by synced table and field. */
export const ROW_DEFAULTS = {
  "users": {
    "emailConfirmed": false,
    "tier": "free",
    "trialEndsAt": null,
    "premiumUntil": null,
    "timeZone": "UTC",
    "locale": "en",
    "firstDayOfWeek": 1,
    "timeFormat": "24h",
    "theme": "system",
    "notifyAssignments": true,
    "notifyComments": true,
    "notifyTeam": true,
    "notifyReminders": true,
    "notifyByEmail": true,
    "defaultReminderMinutes": null,
    "workdayStartMinute": 540,
    "workdayEndMinute": 1080,
    "workingDays": [
      1,
      2,
      3,
      4,
      5
    ],
    "estimateOnCompletion": true,
    "currency": null,
    "timerTaskId": null,
    "timerSourceEntryId": null,
    "timerStartedAt": null
  },
  "tasks": {
    "deletedAt": null,
    "conflictingNotes": [],
    "assigneeId": null,
    "parentId": null,
    "contextId": null,
    "contactId": null,
    "contactRole": null,
    "notes": "",
    "priority": 4,
    "dueDate": null,
    "scheduledStart": null,
    "scheduledEnd": null,
    "percentDone": 0,
    "status": "open",
    "sortOrder": 0,
    "completedAt": null,
    "isCompletedByAssignee": false,
    "declinedAt": null,
    "wasUnanswered": false,
    "deletionStoredAt": null,
    "recurrenceRule": null,
    "repeatFrom": "date",
    "repeatAnchor": null,
    "recentOccurrences": [],
    "timeZone": null,
    "deferUntilDate": null,
    "isSomeday": false,
    "estimatedMinutes": null,
    "reminderAt": null,
    "reminderMinutesBefore": null
  },
  "contexts": {
    "deletedAt": null,
    "hourlyRate": null,
    "monthlyBudgetMinutes": null,
    "statementRoundingMinutes": 1,
    "statementHasNotes": false,
    "statementExcludedEntryIds": [],
    "parentId": null,
    "color": "green",
    "sortOrder": 0
  },
  "events": {
    "deletedAt": null,
    "conflictingNotes": [],
    "allDay": false,
    "contextId": null,
    "contactId": null,
    "taskId": null,
    "subscriptionId": null,
    "isFree": false,
    "location": "",
    "notes": "",
    "recurrenceRule": null,
    "timeZone": null,
    "excludedOccurrenceStarts": [],
    "reminderAt": null,
    "reminderMinutesBefore": null,
    "seriesId": null,
    "movedDays": 0,
    "splitIds": []
  },
  "contacts": {
    "deletedAt": null,
    "conflictingNotes": [],
    "hourlyRate": null,
    "monthlyBudgetMinutes": null,
    "statementRoundingMinutes": 1,
    "statementHasNotes": false,
    "statementExcludedEntryIds": [],
    "phones": [],
    "emails": [],
    "organization": null,
    "notes": ""
  },
  "diaryEntries": {
    "deletedAt": null,
    "conflictingNotes": [],
    "taskId": null,
    "taskTitle": null,
    "assignerId": null,
    "contextId": null,
    "contactId": null,
    "isEstimated": false,
    "note": "",
    "rating": null,
    "source": "manual",
    "progressFrom": null,
    "progressTo": null
  },
  "sharedTimeEntries": {
    "taskId": null,
    "taskTitle": null,
    "contextId": null,
    "contactId": null
  },
  "taskReminders": {
    "deletedAt": null,
    "taskId": null
  },
  "comments": {
    "deletedAt": null,
    "authorId": null,
    "fileIds": [],
    "editedAt": null
  },
  "messages": {
    "topic": null,
    "refId": null,
    "commentId": null,
    "actorId": null,
    "actorName": "",
    "subject": "",
    "text": "",
    "read": false
  },
  "files": {
    "deletedAt": null
  },
  "fileVersions": {
    "extension": null
  },
  "fileLinks": {
    "deletedAt": null
  },
  "teams": {},
  "teamMembers": {
    "userId": null,
    "role": "member",
    "status": "invited",
    "displayName": "",
    "joinedAt": null
  },
  "calendarSubscriptions": {
    "color": "amber",
    "contextId": null,
    "isHidden": false,
    "errorCode": null,
    "lastSuccessAt": null
  }
} satisfies PartialRows;

/** The fields of a row that a change can write, by table. */
export const WRITABLE_FIELDS = {
  "users": [
    "displayName",
    "timeZone",
    "locale",
    "firstDayOfWeek",
    "timeFormat",
    "theme",
    "notifyAssignments",
    "notifyComments",
    "notifyTeam",
    "notifyReminders",
    "notifyByEmail",
    "defaultReminderMinutes",
    "workdayStartMinute",
    "workdayEndMinute",
    "workingDays",
    "estimateOnCompletion",
    "currency",
    "timerTaskId",
    "timerSourceEntryId",
    "timerStartedAt"
  ],
  "tasks": [
    "deletedAt",
    "conflictingNotes",
    "assigneeId",
    "parentId",
    "contextId",
    "contactId",
    "contactRole",
    "title",
    "notes",
    "priority",
    "dueDate",
    "scheduledStart",
    "scheduledEnd",
    "percentDone",
    "status",
    "sortOrder",
    "completedAt",
    "recurrenceRule",
    "repeatFrom",
    "repeatAnchor",
    "recentOccurrences",
    "timeZone",
    "deferUntilDate",
    "isSomeday",
    "estimatedMinutes",
    "reminderAt",
    "reminderMinutesBefore"
  ],
  "contexts": [
    "deletedAt",
    "hourlyRate",
    "monthlyBudgetMinutes",
    "statementRoundingMinutes",
    "statementHasNotes",
    "statementExcludedEntryIds",
    "parentId",
    "name",
    "color",
    "sortOrder"
  ],
  "events": [
    "deletedAt",
    "conflictingNotes",
    "title",
    "start",
    "end",
    "allDay",
    "contextId",
    "contactId",
    "taskId",
    "location",
    "notes",
    "recurrenceRule",
    "timeZone",
    "excludedOccurrenceStarts",
    "reminderAt",
    "reminderMinutesBefore",
    "seriesId",
    "movedDays",
    "splitIds"
  ],
  "contacts": [
    "deletedAt",
    "conflictingNotes",
    "hourlyRate",
    "monthlyBudgetMinutes",
    "statementRoundingMinutes",
    "statementHasNotes",
    "statementExcludedEntryIds",
    "name",
    "phones",
    "emails",
    "organization",
    "notes"
  ],
  "diaryEntries": [
    "deletedAt",
    "conflictingNotes",
    "taskId",
    "taskTitle",
    "contextId",
    "contactId",
    "start",
    "end",
    "isEstimated",
    "note",
    "rating",
    "source",
    "progressFrom",
    "progressTo"
  ],
  "taskReminders": [
    "deletedAt",
    "taskId",
    "reminderAt"
  ],
  "comments": [
    "deletedAt",
    "taskId",
    "body",
    "fileIds"
  ],
  "messages": [
    "read"
  ],
  "files": [
    "deletedAt",
    "name"
  ],
  "fileLinks": [
    "deletedAt",
    "fileId",
    "taskId"
  ],
  "calendarSubscriptions": [
    "name",
    "color",
    "contextId",
    "isHidden"
  ]
};
