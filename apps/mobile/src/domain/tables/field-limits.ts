// Names for the server's limits. Forms validate against them, so that no queued change is rejected.
import { FIELD_LIMITS } from "@/api/field-limits.generated";

export const MAX_TASK_TITLE_LENGTH = FIELD_LIMITS.TaskPayload.title.maxLength;
export const MAX_NOTES_LENGTH = FIELD_LIMITS.TaskPayload.notes.maxLength;
export const MAX_COMMENT_LENGTH = FIELD_LIMITS.CommentPayload.body.maxLength;
export const MAX_ATTACHMENT_COUNT = FIELD_LIMITS.CommentPayload.fileIds.maxItems;
export const MAX_CONTEXT_NAME_LENGTH = FIELD_LIMITS.ContextPayload.name.maxLength;
export const MAX_EVENT_TITLE_LENGTH = FIELD_LIMITS.EventPayload.title.maxLength;
export const MAX_LOCATION_LENGTH = FIELD_LIMITS.EventPayload.location.maxLength;
export const MAX_REMINDER_MINUTES = FIELD_LIMITS.EventPayload.reminderMinutesBefore.maximum;
export const MAX_CONTACT_NAME_LENGTH = FIELD_LIMITS.ContactPayload.name.maxLength;
export const MAX_CONTACT_DETAIL_LENGTH = FIELD_LIMITS.ContactPayload.emails.items.maxLength;
export const MAX_CONTACT_DETAIL_COUNT = FIELD_LIMITS.ContactPayload.emails.maxItems;
export const MAX_FILE_NAME_LENGTH = FIELD_LIMITS.FilePayload.name.maxLength;
export const MAX_TEAM_NAME_LENGTH = FIELD_LIMITS.TeamNameRequest.name.maxLength;
export const MAX_DISPLAY_NAME_LENGTH = FIELD_LIMITS.UserPayload.displayName.maxLength;
export const MIN_PASSWORD_LENGTH = FIELD_LIMITS.SignUpRequest.password.minLength;
export const MAX_PASSWORD_LENGTH = FIELD_LIMITS.SignUpRequest.password.maxLength;
export const MAX_HOURLY_RATE = FIELD_LIMITS.ContextPayload.hourlyRate.maximum;
export const MAX_EXCLUDED_ENTRY_COUNT =
  FIELD_LIMITS.ContextPayload.statementExcludedEntryIds.maxItems;
export const MAX_CALENDAR_NAME_LENGTH = FIELD_LIMITS.SubscriptionRequest.name.maxLength;
export const MAX_CALENDAR_URL_LENGTH = FIELD_LIMITS.SubscriptionRequest.url.maxLength;
