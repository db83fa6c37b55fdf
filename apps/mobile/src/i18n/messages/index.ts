import { account } from "./account";
import { assignment } from "./assignment";
import { auth } from "./auth";
import { calendar } from "./calendar";
import { calendars } from "./calendars";
import { closeDay } from "./close-day";
import { comments } from "./comments";
import { common } from "./common";
import { contacts } from "./contacts";
import { contexts } from "./contexts";
import { device } from "./device";
import { diary } from "./diary";
import { errors } from "./errors";
import { estimates } from "./estimates";
import { eventSheet } from "./event-sheet";
import { events } from "./events";
import { files } from "./files";
import { filters } from "./filters";
import { formats } from "./formats";
import { importSources } from "./import-sources";
import { importWarnings } from "./import-warnings";
import { imports } from "./imports";
import { links } from "./links";
import { messages } from "./messages";
import { more } from "./more";
import { notesConflicts } from "./notes-conflicts";
import { notifications } from "./notifications";
import { onboarding } from "./onboarding";
import { pickers } from "./pickers";
import { plan } from "./plan";
import { planDay } from "./plan-day";
import { quickAdd } from "./quick-add";
import { rates } from "./rates";
import { recurrence } from "./recurrence";
import { reminders } from "./reminders";
import { reports } from "./reports";
import { restore } from "./restore";
import { review } from "./review";
import { schedule } from "./schedule";
import { search } from "./search";
import { settings } from "./settings";
import { shell } from "./shell";
import { statement } from "./statement";
import { sync } from "./sync";
import { taskDetail } from "./task-detail";
import { taskList } from "./task-list";
import { taskMenu } from "./task-menu";
import { tasks } from "./tasks";
import { team } from "./team";
import { tips } from "./tips";
import { transfer } from "./transfer";
import { trash } from "./trash";
import { upcoming } from "./upcoming";
import { uploads } from "./uploads";
import { web } from "./web";
import { widgets } from "./widgets";
import { workingDay } from "./working-day";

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
