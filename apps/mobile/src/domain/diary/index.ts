export * from "./automatic-entries";
export * from "./day";
export * from "./entries";
export * from "./entry-actions";
export * from "./logged-time";
export * from "./period";
export * from "./timer";
export * from "./totals";
