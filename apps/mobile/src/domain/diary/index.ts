export * from "./automatic-entries";
export * from "./entries";
export * from "./timer";
