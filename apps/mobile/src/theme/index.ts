export * from "./colors";
export * from "./themed-styles";
export * from "./ThemeProvider";
export * from "./tokens";
