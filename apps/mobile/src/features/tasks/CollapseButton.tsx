import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { IconButton } from "@/components/buttons/IconButton";
import { useTranslate } from "@/i18n";
import { sizes } from "@/theme";

type CollapseButtonProps = {
  title: string;
  isCollapsed: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
};

/** Hides or shows the subtasks of the task with `title`. */
export function CollapseButton({
  title,
  isCollapsed,
  onPress,
  style,
}: CollapseButtonProps): ReactElement {
  const translate = useTranslate();
  return (
    <IconButton
      icon={isCollapsed ? "chevron-forward" : "chevron-down"}
      label={translate(isCollapsed ? "taskList.expand" : "taskList.collapse", { title })}
      color="textSecondary"
      size={sizes.iconMedium}
      onPress={onPress}
      style={style}
    />
  );
}
