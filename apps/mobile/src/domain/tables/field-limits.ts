// The server enforces the same limits. Forms apply them first, so that no queued change is rejected.

export const MAX_TASK_TITLE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 20_000;
export const MAX_COMMENT_LENGTH = 4000;
export const MAX_CONTEXT_NAME_LENGTH = 80;
export const MAX_EVENT_TITLE_LENGTH = 200;
export const MAX_LOCATION_LENGTH = 500;
export const MAX_CONTACT_NAME_LENGTH = 120;
export const MAX_CONTACT_DETAIL_LENGTH = 320;
export const MAX_CONTACT_DETAIL_COUNT = 50;
export const MAX_FILE_NAME_LENGTH = 255;
export const MAX_TEAM_NAME_LENGTH = 80;
export const MAX_DISPLAY_NAME_LENGTH = 80;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
