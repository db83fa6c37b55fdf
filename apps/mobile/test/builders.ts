import { ROW_DEFAULTS } from "@/api/row-defaults.generated";
import { createTables, EMPTY_ROWS } from "@/data/cache/server-rows";
import { applyChanges } from "@/domain/changes/apply-changes";
import type { Action, ActionContext } from "@/domain/changes/changes";
import { getRowDefaults } from "@/domain/changes/row-defaults";
import { addRepeatAnchors } from "@/domain/recurrence/task-anchor";
import type { Row, Schemas, TableName, Task, User } from "@/domain/tables/rows";

export const USER_ID = "user-1";
/** Tuesday, 12 January 2027, 11:20 in the default user's time zone, which is UTC. */
export const NOW_MS = Date.parse("2027-01-12T11:20:00.000Z");
export const TODAY = "2027-01-12";

const CREATED_AT = "2027-01-04T08:00:00.000Z";
const CREATE_DEFAULTS = getRowDefaults({ id: USER_ID, displayName: "Ana Novak" }, CREATED_AT);
const TIMESTAMPS = { updatedAt: CREATED_AT, deletedAt: null };
const MORNING_HOUR = { start: `${TODAY}T09:00:00.000Z`, end: `${TODAY}T10:00:00.000Z` };

let idCount = 0;

/** Returns ids that sort in creation order. */
export function createTestId() {
  idCount += 1;
  return `id-${String(idCount).padStart(7, "0")}`;
}

function createBuilder<Name extends TableName>(defaults: Omit<Row<Name>, "id">) {
  return (overrides: Partial<Row<Name>> = {}) =>
    ({ id: createTestId(), ...defaults, ...overrides }) as Row<Name>;
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    ...ROW_DEFAULTS.users,
    id: USER_ID,
    email: "user@example.com",
    emailConfirmed: true,
    displayName: "Ana Novak",
    openTaskLimit: 30,
    storageLimitBytes: 100 * 1024 ** 2,
    maxFileBytes: 50 * 1024 ** 2,
    rowLimit: 200_000,
    textLimitBytes: 50 * 1024 ** 2,
    maxExportBytes: 250 * 1024 ** 2,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export const buildTask = createBuilder<"tasks">({
  ...CREATE_DEFAULTS.tasks,
  ...TIMESTAMPS,
  title: "Task",
});
export const buildContext = createBuilder<"contexts">({
  ...CREATE_DEFAULTS.contexts,
  ...TIMESTAMPS,
  name: "Work",
});
export const buildEvent = createBuilder<"events">({
  ...CREATE_DEFAULTS.events,
  ...TIMESTAMPS,
  ...MORNING_HOUR,
  title: "Event",
});
export const buildSubscription = createBuilder<"calendarSubscriptions">({
  ...ROW_DEFAULTS.calendarSubscriptions,
  updatedAt: CREATED_AT,
  ownerId: USER_ID,
  name: "Work calendar",
  host: "calendar.example.com",
});
export const buildContact = createBuilder<"contacts">({
  ...CREATE_DEFAULTS.contacts,
  ...TIMESTAMPS,
  name: "Marta Klein",
});
export const buildDiaryEntry = createBuilder<"diaryEntries">({
  ...CREATE_DEFAULTS.diaryEntries,
  ...TIMESTAMPS,
  ...MORNING_HOUR,
});
export const buildSharedTimeEntry = createBuilder<"sharedTimeEntries">({
  ...ROW_DEFAULTS.sharedTimeEntries,
  ...MORNING_HOUR,
  personId: "user-2",
  personName: "Jonas Berg",
  isEstimated: false,
});
export const buildComment = createBuilder<"comments">({
  ...CREATE_DEFAULTS.comments,
  ...TIMESTAMPS,
  taskId: "task-1",
  body: "Comment",
});
export const buildFileLink = createBuilder<"fileLinks">({
  ...CREATE_DEFAULTS.fileLinks,
  ...TIMESTAMPS,
  fileId: "file-1",
  taskId: "task-1",
});
export const buildFile = createBuilder<"files">({
  ...ROW_DEFAULTS.files,
  ...TIMESTAMPS,
  ownerId: USER_ID,
  name: "Proposal.pdf",
  currentVersion: 1,
});
export const buildFileVersion = createBuilder<"fileVersions">({
  ...ROW_DEFAULTS.fileVersions,
  fileId: "file-1",
  version: 1,
  sizeBytes: 1024,
  mimeType: "application/pdf",
  uploadedAt: CREATED_AT,
});
export const buildMessage = createBuilder<"messages">({
  ...ROW_DEFAULTS.messages,
  recipientId: USER_ID,
  kind: "comment",
  actorId: "user-2",
  actorName: "Jonas Berg",
  subject: "Task",
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
});
export const buildTeam = createBuilder<"teams">({
  ...ROW_DEFAULTS.teams,
  name: "Studio North",
  ownerId: USER_ID,
});
export const buildTeamMember = createBuilder<"teamMembers">({
  ...ROW_DEFAULTS.teamMembers,
  teamId: "team-1",
  userId: "user-2",
  status: "active",
  invitedEmail: "teammate@example.com",
  displayName: "Jonas Berg",
  invitedAt: CREATED_AT,
  joinedAt: CREATED_AT,
});

/** Returns tasks titled "Task 1" to "Task <count>", in that order. */
export function buildTasks(count: number, overrides: Partial<Task> = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildTask({ title: `Task ${index + 1}`, sortOrder: (index + 1) * 1024, ...overrides }),
  );
}

/** Rows by table, and the fields in which the signed-in user differs from the default. */
export type TestData = Partial<Schemas["PulledRows"]> & { user?: Partial<User> };

export function buildTables({ user, ...rows }: TestData = {}) {
  return createTables({ ...EMPTY_ROWS, users: [buildUser(user)], ...rows });
}

export function buildActionContext(options: TestData & { nowMs?: number } = {}): ActionContext {
  const { nowMs = NOW_MS, ...data } = options;
  return { tables: buildTables(data), user: buildUser(data.user), nowMs, createId: createTestId };
}

/** Returns the context as it is after `action`. */
export function applyAction(context: ActionContext, action: Action): ActionContext {
  const tables = applyChanges(context, addRepeatAnchors(context, action(context)));
  return { ...context, tables, user: tables.users.get(context.user.id)! };
}
