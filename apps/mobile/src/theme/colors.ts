export const lightColors = {
  background: "#FBFCFA",
  surface: "#FFFFFF",
  controlBackground: "#F0F3EE",
  selectedSegment: "#FFFFFF",
  textPrimary: "#151A17",
  textSecondary: "#5F6A62",
  separator: "#E1E6DF",
  /** For icons and outlines only: its contrast is 3:1, which is too low for text. */
  outline: "#7F8A82",
  primary: "#245C43",
  onPrimary: "#FFFFFF",
  primaryTint: "#E4F0E8",
  error: "#BE3227",
  warning: "#A85A00",
  info: "#2B62BF",
  green: "#245C43",
  blue: "#2B5CAB",
  amber: "#8F5400",
  violet: "#6A47B0",
  rose: "#AD3160",
  teal: "#0E6B73",
  backdrop: "#0A0E0C6B",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: "#101412",
  surface: "#181D1A",
  controlBackground: "#212824",
  selectedSegment: "#3B463F",
  textPrimary: "#ECF1ED",
  textSecondary: "#9EAAA2",
  separator: "#2A322D",
  outline: "#7F8A82",
  primary: "#7CC9A0",
  onPrimary: "#0B1F15",
  primaryTint: "#1B3126",
  error: "#F28B82",
  warning: "#F0B35E",
  info: "#8AB4F8",
  green: "#7CC9A0",
  blue: "#8AB4F8",
  amber: "#F0B35E",
  violet: "#BBA3F2",
  rose: "#F29AB9",
  teal: "#6FCBD2",
  backdrop: "#000000A3",
};

/** The logo's colors, which are the same in both themes. */
export const brandColors = { tile: lightColors.primary, mark: "#FFFFFF", sun: "#F0B35E" };

type ContextColorName = "green" | "blue" | "amber" | "violet" | "rose" | "teal";

/** A theme color's name, or a value already taken from the theme. */
export type ThemeColor = ColorName | (string & {});

/** The opacity of a color behind text of the same color, as in task blocks and badges. */
export const TINT_OPACITY = 0.13;

/** In the dark theme, a solid event would glare and a block at `TINT_OPACITY` would vanish. */
export const DARK_BLOCK_OPACITIES = { event: 0.38, task: 0.18 };

const PRIORITY_COLOR_NAMES: Record<number, ColorName> = { 1: "error", 2: "warning", 3: "info" };

export function resolveColor(colors: Colors, color: ThemeColor): string {
  return color in colors ? colors[color as ColorName] : color;
}

export function getPriorityColorName(priority: number): ColorName {
  return PRIORITY_COLOR_NAMES[priority] ?? "outline";
}

export function getPriorityColor(colors: Colors, priority: number): string {
  return colors[getPriorityColorName(priority)];
}

/** An item without a context takes the primary color. */
export function getContextColor(colors: Colors, colorName?: ContextColorName | null): string {
  return colors[colorName ?? "primary"];
}

/** Returns `hexColor` (`#RRGGBB`) with an alpha channel of `opacity`, from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor.slice(0, 7) + alpha.toString(16).padStart(2, "0");
}
