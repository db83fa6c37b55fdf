export * from "./actions";
export * from "./draft";
export type { EventEdit } from "./series-edits";
export * from "./reminder";
