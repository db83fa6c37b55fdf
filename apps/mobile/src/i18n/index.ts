export * from "./device-locale";
export * from "./formatters";
export * from "./I18nProvider";
export * from "./locale-settings";
export * from "./translator";
