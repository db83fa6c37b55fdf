import { sum } from "es-toolkit";

import { applyOpacity, type ColorName, darkColors, lightColors, TINT_OPACITY } from "./colors";

const MIN_TEXT_CONTRAST = 4.5;
// `warning` is never drawn on its own tint; Badge uses `amber` in its place.
const TEXT_COLOR_NAMES: ColorName[] = [
  "textPrimary",
  "textSecondary",
  "primary",
  "error",
  "info",
  "green",
  "blue",
  "amber",
  "violet",
  "rose",
  "teal",
];

function parseChannels(hexColor: string) {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255);
}

/** The relative luminance of WCAG 2. */
function getLuminance(channels: number[]) {
  const weights = [0.2126, 0.7152, 0.0722];
  const linearChannels = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return sum(linearChannels.map((value, index) => value * weights[index]!));
}

function getContrastOnTint(textColor: string, backgroundColor: string) {
  const text = parseChannels(textColor);
  const tint = parseChannels(backgroundColor).map(
    (value, index) => value + (text[index]! - value) * TINT_OPACITY,
  );
  const ratio = (getLuminance(text) + 0.05) / (getLuminance(tint) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test.each([
  ["light background", lightColors, lightColors.background],
  ["light surface", lightColors, lightColors.surface],
  ["dark background", darkColors, darkColors.background],
  ["dark surface", darkColors, darkColors.surface],
])("every text color is readable on its own tint over the %s", (_, colors, backgroundColor) => {
  const unreadableNames = TEXT_COLOR_NAMES.filter(
    (name) => getContrastOnTint(colors[name], backgroundColor) < MIN_TEXT_CONTRAST,
  );

  expect(unreadableNames).toEqual([]);
});

test("applyOpacity appends a two-digit alpha channel", () => {
  expect(applyOpacity("#245C43", 0.04)).toBe("#245C430a");
});
