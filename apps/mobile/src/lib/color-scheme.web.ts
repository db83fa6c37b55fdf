/** Makes the browser's scroll bars and form controls follow the app's theme. */
export function setSystemColorScheme(scheme: "system" | "light" | "dark"): void {
  document.documentElement.style.colorScheme = scheme === "system" ? "light dark" : scheme;
}
