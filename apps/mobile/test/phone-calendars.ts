const SOURCE = { name: "iCloud" };

/** A mock of expo-calendar/legacy. Like the native modules, it rejects reads without permission. */
export const phoneCalendars = {
  permission: { granted: false, canAskAgain: true },
  /** The user's answer to the system's prompt. */
  grantsAccess: true,
  events: [] as Record<string, unknown>[],

  resetState() {
    this.permission = { granted: false, canAskAgain: true };
    this.grantsAccess = true;
    this.events = [];
  },

  module: {
    Availability: { FREE: "free" },
    EntityTypes: { EVENT: "event" },
    getCalendarPermissionsAsync: async () => phoneCalendars.permission,
    async requestCalendarPermissionsAsync() {
      const granted = phoneCalendars.grantsAccess;
      phoneCalendars.permission = { granted, canAskAgain: granted };
      return phoneCalendars.permission;
    },
    async getCalendarsAsync() {
      checkPermission();
      return [
        { id: "family", title: "Family", source: SOURCE },
        { id: "sport", title: "Sport", source: SOURCE },
      ];
    },
    async getEventsAsync(calendarIds: string[]) {
      checkPermission();
      if (calendarIds.length === 0) {
        throw new Error("calendarIds must not be empty");
      }
      return phoneCalendars.events.filter((event) => calendarIds.includes(`${event.calendarId}`));
    },
  },
};

function checkPermission() {
  if (!phoneCalendars.permission.granted) {
    throw new Error("The calendar permission is missing");
  }
}

export function buildPhoneEvent(overrides: Record<string, unknown> = {}) {
  return {
    id: "dentist",
    calendarId: "family",
    title: "Dentist",
    startDate: "2027-01-12T14:00:00.000Z",
    endDate: "2027-01-12T15:00:00.000Z",
    allDay: false,
    availability: "busy",
    ...overrides,
  };
}
