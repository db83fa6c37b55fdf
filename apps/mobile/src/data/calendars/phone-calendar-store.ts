import { Mutex } from "async-mutex";
import { isEqual, pick } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { ROW_DEFAULTS } from "@/api/row-defaults.generated";
import type { PreferenceStore } from "@/data/storage/preference-store";
import type { LocalStore } from "@/data/store/local-store";
import {
  type CalendarSettings,
  PHONE_ID_PREFIX,
  getDefaultCalendarColor,
} from "@/domain/calendars/calendars";
import type { CalendarEvent, OutsideCalendar } from "@/domain/tables/rows";
import { formatInstant, MS_PER_DAY, serializeTimeRange } from "@/lib/time";
import type {
  CalendarPermission,
  CalendarReader,
  PhoneCalendar,
  PhoneEvent,
} from "@/platform/phone-calendars/types";

/** `permission` is null until it has been read. */
export type PhoneCalendarState = { permission: CalendarPermission | null; hasFailed: boolean };

type PhoneCalendarOptions = {
  userId: string;
  reader: CalendarReader;
  store: LocalStore;
  preferences: PreferenceStore;
};

type SettingsByRowId = Record<string, Partial<CalendarSettings> | undefined>;

const SETTINGS_KEY = "phoneCalendars";
const PAST_DAY_COUNT = 92;
const FUTURE_DAY_COUNT = 366;
/** The rows are never merged, so they need no real `updatedAt`. */
const UPDATED_AT = formatInstant(0);

/** Reads the phone's calendars into `store`. Neither they nor their settings leave the device. */
export class PhoneCalendarStore {
  readonly state = createStore<PhoneCalendarState>(() => ({ permission: null, hasFailed: false }));
  private readonly readMutex = new Mutex();
  private calendars: PhoneCalendar[] = [];
  private events: CalendarEvent[] = [];

  constructor(private readonly options: PhoneCalendarOptions) {}

  async requestPermission(): Promise<void> {
    await this.options.reader.requestPermission();
    await this.readCalendars();
  }

  /** Does nothing until the user has chosen a calendar. */
  async readChosenCalendars(): Promise<void> {
    if (Object.values(this.getSettings()).some((settings) => settings?.isHidden === false)) {
      await this.readCalendars();
    }
  }

  /** Lists all calendars and reads the events of those shown. A failure keeps the earlier rows. */
  readCalendars(): Promise<void> {
    return this.readMutex.runExclusive(async () => {
      const { reader } = this.options;
      try {
        const permission = await reader.getPermission();
        const calendars = permission === "granted" ? await reader.listCalendars() : [];
        const events = await this.readEvents(calendars);
        if (!isEqual([calendars, events], [this.calendars, this.events])) {
          this.calendars = calendars;
          this.events = events;
          this.publishRows();
        }
        this.state.setState({ permission, hasFailed: false });
      } catch {
        this.state.setState({ hasFailed: true });
      }
    });
  }

  async updateSettings(rowId: string, fields: Partial<CalendarSettings>): Promise<void> {
    const settings = this.getSettings();
    const nextSettings = { ...settings, [rowId]: { ...settings[rowId], ...fields } };
    await this.options.preferences.setValue(SETTINGS_KEY, nextSettings);
    this.publishRows();
    if (fields.isHidden === false) {
      await this.readCalendars();
    }
  }

  private getSettings(): SettingsByRowId {
    return (this.options.preferences.state.getState()[SETTINGS_KEY] ?? {}) as SettingsByRowId;
  }

  private async readEvents(calendars: PhoneCalendar[]): Promise<CalendarEvent[]> {
    const { reader, store } = this.options;
    const settings = this.getSettings();
    const shownIds = calendars
      .map(({ id }) => id)
      .filter((id) => settings[PHONE_ID_PREFIX + id]?.isHidden === false);
    const events = await reader.listEvents(shownIds, {
      startMs: store.getNowMs() - PAST_DAY_COUNT * MS_PER_DAY,
      endMs: store.getNowMs() + FUTURE_DAY_COUNT * MS_PER_DAY,
    });
    const namesById = new Map(calendars.map(({ id, name }) => [id, name]));
    return events.map((event) => this.buildEventRow(event, namesById.get(event.calendarId)));
  }

  private buildEventRow(event: PhoneEvent, calendarName = ""): CalendarEvent {
    return {
      ...ROW_DEFAULTS.events,
      ...pick(event, ["location", "notes", "allDay", "isFree"]),
      ...serializeTimeRange(event),
      id: `${PHONE_ID_PREFIX}${event.id}-${event.startMs}`,
      ownerId: this.options.userId,
      updatedAt: UPDATED_AT,
      // A calendar that is shared as free/busy has no titles.
      title: event.title || calendarName,
      subscriptionId: PHONE_ID_PREFIX + event.calendarId,
      seriesId: event.isRepeating ? PHONE_ID_PREFIX + event.id : null,
    };
  }

  private publishRows(): void {
    const settings = this.getSettings();
    const calendars = this.calendars.map(({ id, name, accountName }, index): OutsideCalendar => ({
      ...ROW_DEFAULTS.calendarSubscriptions,
      id: PHONE_ID_PREFIX + id,
      ownerId: this.options.userId,
      updatedAt: UPDATED_AT,
      name,
      host: accountName,
      color: getDefaultCalendarColor(index),
      isHidden: true,
      ...settings[PHONE_ID_PREFIX + id],
    }));
    this.options.store.setPhoneRows({ calendars, events: this.events });
  }
}
