import { sumBy } from "es-toolkit";
import type { ReactElement } from "react";

import { type ColorName, sizes, type ThemeColor } from "@/theme";

import { Text } from "./Text";
import { TintedCircle } from "./TintedCircle";

type AvatarProps = { name: string; size?: number; color?: ThemeColor };

const AVATAR_COLORS: ColorName[] = ["green", "blue", "amber", "violet", "rose", "teal"];
const FONT_SIZE_RATIO = 0.38;

/** A person's initials. Without `color`, the same `name` always has the same color. */
export function Avatar({ name, size = sizes.avatar, color }: AvatarProps): ReactElement {
  const initialsColor = color ?? getNameColor(name);
  return (
    <TintedCircle color={initialsColor} size={size}>
      <Text
        weight="semibold"
        color={initialsColor}
        allowFontScaling={false}
        style={{ fontSize: Math.round(size * FONT_SIZE_RATIO), lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </Text>
    </TintedCircle>
  );
}

function getInitials(name: string): string {
  // Destructuring reads a whole code point, where indexing would split a surrogate pair.
  const [firstInitial = "", ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map(([initial]) => initial);
  return (firstInitial + (otherInitials.at(-1) ?? "")).toUpperCase();
}

function getNameColor(name: string): ColorName {
  const checksum = sumBy([...name], (character) => character.charCodeAt(0));
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length] ?? "primary";
}
