import { account } from "./account/account";
import { auth } from "./account/auth";
import { importSources } from "./account/import-sources";
import { importWarnings } from "./account/import-warnings";
import { imports } from "./account/imports";
import { plan } from "./account/plan";
import { restore } from "./account/restore";
import { settings } from "./account/settings";
import { sync } from "./account/sync";
import { team } from "./account/team";
import { transfer } from "./account/transfer";
import { common } from "./common";
import { contacts } from "./contacts";
import { device } from "./device";
import { diary } from "./diary/diary";
import { estimates } from "./diary/estimates";
import { rates } from "./diary/rates";
import { reports } from "./diary/reports";
import { statement } from "./diary/statement";
import { errors } from "./errors";
import { files } from "./files";
import { formats } from "./formats";
import { links } from "./links";
import { messages } from "./messages";
import { more } from "./more";
import { notifications } from "./notifications";
import { onboarding } from "./onboarding";
import { pickers } from "./pickers";
import { calendar } from "./schedule/calendar";
import { calendars } from "./schedule/calendars";
import { closeDay } from "./schedule/close-day";
import { eventSheet } from "./schedule/event-sheet";
import { events } from "./schedule/events";
import { planDay } from "./schedule/plan-day";
import { recurrence } from "./schedule/recurrence";
import { reminders } from "./schedule/reminders";
import { schedule } from "./schedule/schedule";
import { upcoming } from "./schedule/upcoming";
import { workingDay } from "./schedule/working-day";
import { search } from "./search";
import { shell } from "./shell";
import { assignment } from "./tasks/assignment";
import { comments } from "./tasks/comments";
import { contexts } from "./tasks/contexts";
import { filters } from "./tasks/filters";
import { notesConflicts } from "./tasks/notes-conflicts";
import { quickAdd } from "./tasks/quick-add";
import { review } from "./tasks/review";
import { taskDetail } from "./tasks/task-detail";
import { taskList } from "./tasks/task-list";
import { taskMenu } from "./tasks/task-menu";
import { tasks } from "./tasks/tasks";
import { trash } from "./tasks/trash";
import { tips } from "./tips";
import { uploads } from "./uploads";
import { web } from "./web";
import { widgets } from "./widgets";

export const messagesByArea = {
  account,
  assignment,
  auth,
  calendar,
  calendars,
  eventSheet,
  closeDay,
  comments,
  common,
  contacts,
  contexts,
  device,
  diary,
  errors,
  estimates,
  events,
  files,
  filters,
  formats,
  imports,
  importSources,
  importWarnings,
  links,
  messages,
  more,
  notesConflicts,
  notifications,
  onboarding,
  pickers,
  plan,
  planDay,
  quickAdd,
  rates,
  recurrence,
  reminders,
  reports,
  restore,
  review,
  schedule,
  search,
  settings,
  shell,
  statement,
  sync,
  taskDetail,
  taskList,
  taskMenu,
  tasks,
  team,
  tips,
  transfer,
  trash,
  upcoming,
  uploads,
  web,
  widgets,
  workingDay,
};
