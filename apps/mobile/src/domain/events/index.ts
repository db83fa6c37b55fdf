export * from "./actions";
export { type EventEdit, getOccurrenceTimes } from "./series-edits";
