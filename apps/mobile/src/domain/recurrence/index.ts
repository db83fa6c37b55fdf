export * from "./advance-task";
export * from "./event-occurrences";
export * from "./repeat-choices";
export * from "./repeat-options";
export * from "./rule";
export * from "./series";
export * from "./shift-rule";
