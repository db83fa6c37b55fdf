export * from "./calendar-date";
export * from "./date-order";
export * from "./instant";
export * from "./move-range";
export * from "./time-of-day";
export * from "./time-zone";
export * from "./units";
export * from "./utc-offset";
