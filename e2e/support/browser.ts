import which from "which";

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: "en-GB",
  timezoneId: "UTC",
};

export const DESKTOP_OPTIONS = {
  viewport: { width: 1280, height: 800 },
  hasTouch: false,
  isMobile: false,
};

/** Finds Chromium. If `preferredCommand` is not installed, falls back to the full browser. */
export function getLaunchOptions(preferredCommand?: string) {
  const executablePath = [
    process.env.CHROMIUM_PATH,
    preferredCommand,
    "chromium",
    "chromium-browser",
  ]
    .map((command) => command && which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
  }
  return { executablePath, args: ["--disable-gpu", "--disable-quic"] };
}
