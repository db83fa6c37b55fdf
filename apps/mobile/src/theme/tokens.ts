import type { TextStyle } from "react-native";

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  screen: 16,
} as const;

export const radius = { block: 8, control: 12, card: 14, sheet: 20, full: 999 } as const;

export const sizes = {
  hairline: 1,
  touchTarget: 44,
  row: 52,
  button: 48,
  chip: 32,
  segmentHeight: 34,
  minSegmentWidth: 58,
  hour: 64,
  checkbox: 22,
  dot: 8,
  iconTiny: 13,
  iconSmall: 16,
  iconMedium: 18,
  icon: 22,
  iconLarge: 24,
  avatar: 36,
  tabBar: 54,
  floatingButton: 56,
  /** The bottom padding that lets a list's last row scroll clear of the floating button. */
  floatingButtonClearance: 88,
  maxFormWidth: 440,
  maxSheetWidth: 560,
  maxContentWidth: 720,
  regularLayoutMinWidth: 360,
  wideLayoutMinWidth: 900,
} as const;

export const fontWeights = { regular: "400", medium: "500", semibold: "600", bold: "700" } as const;

export const typography = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: fontWeights.bold, letterSpacing: -0.7 },
  largeTitle: { fontSize: 28, lineHeight: 34, fontWeight: fontWeights.bold, letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: fontWeights.bold, letterSpacing: -0.3 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: fontWeights.semibold },
  row: { fontSize: 16, lineHeight: 21 },
  body: { fontSize: 15, lineHeight: 20 },
  label: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 17 },
  micro: { fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

/** The largest font scale of text in a container that cannot grow, such as a calendar cell. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

/** A longer title uses the `headline` size, so that the fields below it stay visible. */
export const MAX_LARGE_TITLE_LENGTH = 60;

/** Rows of a tree that are nested deeper are indented no further. */
export const MAX_INDENT_LEVELS = 5;

export const motion = { enterMs: 260, exitMs: 160 } as const;

export const opacities = {
  hoverShade: 0.04,
  pressShade: 0.08,
  hovered: 0.92,
  pressed: 0.6,
  disabled: 0.45,
  dragged: 0.3,
} as const;

export const shadows = {
  raised: "0 1px 3px rgba(0, 0, 0, 0.16)",
  floating: "0 6px 16px rgba(0, 0, 0, 0.22)",
} as const;

/** The colors around a full-screen image, which are the same in both themes. */
export const viewerColors = { background: "#000000", text: "#FFFFFF" } as const;
