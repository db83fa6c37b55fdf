export * from "./calendar-date";
export * from "./instant";
export * from "./move-range";
export * from "./time-of-day";
export * from "./time-zone";
export * from "./units";
export * from "./utc-offset";
