/** The symbols and abbreviations that every language shares. */
export const COMMON_WORDS = {
  dash: "-",
  slash: "/",
  dot: ".",
  possessive: "'s",
  shortMinutes: "m",
  /** "9a" and "3p", by the first hour of their half of the day. */
  shortMeridiems: { 0: "a", 12: "p" },
  timeZones: {
    "America/New_York": "et, est, edt, eastern [time]",
    "America/Chicago": "cst, cdt, central time",
    "America/Denver": "mst, mdt, mountain time",
    "America/Los_Angeles": "pt, pst, pdt, pacific [time]",
    "Europe/London": "bst, uk time",
    "Europe/Berlin": "cet, cest, mez, mesz",
    UTC: "utc, gmt",
  },
};
