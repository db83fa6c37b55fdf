// public/color-scheme.js applies the stored value before the app has loaded.
const STORAGE_KEY = "daybranch:color-scheme";

/** Makes the page's background, scroll bars and form controls follow the app's theme. */
export function setSystemColorScheme(scheme: "system" | "light" | "dark"): void {
  document.documentElement.style.colorScheme = scheme === "system" ? "light dark" : scheme;
  try {
    if (scheme === "system") {
      localStorage.removeItem(STORAGE_KEY);
    } else {
      localStorage.setItem(STORAGE_KEY, scheme);
    }
  } catch {
    // With full storage, the next start shows the system's scheme until the app has loaded.
  }
}
