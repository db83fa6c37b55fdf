import type { ReactElement } from "react";

import { sizes, type ThemeColor } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { TintedCircle } from "./TintedCircle";

type IconCircleProps = { icon: IconName; color?: ThemeColor; size?: number };

export function IconCircle({
  icon,
  color = "primary",
  size = sizes.avatar,
}: IconCircleProps): ReactElement {
  return (
    <TintedCircle color={color} size={size}>
      <Icon name={icon} size={Math.round(size / 2)} color={color} />
    </TintedCircle>
  );
}
