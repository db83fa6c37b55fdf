import type { ReactElement } from "react";
import { PixelRatio, View } from "react-native";

import { Dot } from "@/components/primitives/Dot";
import { Icon, type IconName } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useTranslate } from "@/i18n";
import { createThemedStyles, radius, sizes, spacing, type ThemeColor } from "@/theme";

export type ChipProps = {
  label: string;
  "aria-label"?: string;
  icon?: IconName;
  iconColor?: ThemeColor;
  dotColor?: ThemeColor;
  isSelected?: boolean;
  /** Tints the likeliest of several actions, without announcing it as selected. */
  isSuggested?: boolean;
  /** Draws a dashed outline, for an attribute that is not set yet. */
  isPlaceholder?: boolean;
  /** Shows only `icon`; `label` remains the accessible name. */
  isLabelHidden?: boolean;
  /** Wraps a long `label` instead of truncating it. */
  isMultiline?: boolean;
  hasMenu?: boolean;
  onPress?: () => void;
  onRemove?: () => void;
};

const ICON_SIZE = 14;
const MAX_WIDTH = 280;

export function Chip({
  label,
  "aria-label": accessibleName,
  icon,
  iconColor,
  dotColor,
  isSelected,
  isSuggested,
  isPlaceholder,
  isLabelHidden,
  isMultiline,
  hasMenu,
  onPress,
  onRemove,
}: ChipProps): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  const unselectedColor = isPlaceholder ? "textSecondary" : "textPrimary";
  const isTinted = isSelected || isSuggested;
  const color = isTinted ? "primary" : unselectedColor;
  const bodyStyle = [styles.body, onRemove && styles.removableBody];

  const content = (
    <>
      {dotColor && <Dot color={dotColor} />}
      {icon && <Icon name={icon} size={ICON_SIZE} color={iconColor ?? color} />}
      {!isLabelHidden && (
        <Text
          variant="label"
          weight={isTinted ? "semibold" : "medium"}
          color={color}
          numberOfLines={isMultiline ? undefined : 1}
          style={[styles.label, isMultiline && styles.multilineLabel]}
        >
          {label}
        </Text>
      )}
      {hasMenu && !onRemove && <Icon name="chevron-down" size={ICON_SIZE} color={color} />}
    </>
  );

  return (
    <View style={styles.chip}>
      <View
        style={[styles.pill, isTinted && styles.selected, isPlaceholder && styles.placeholder]}
      />
      {onPress ? (
        <Touchable
          aria-label={accessibleName ?? label}
          isSelected={isSelected}
          onPress={onPress}
          style={bodyStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {onRemove && (
        <Touchable
          aria-label={translate("common.removeItem", { name: label })}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <Icon name="close" size={ICON_SIZE} color={color} />
        </Touchable>
      )}
    </View>
  );
}

const PILL_INSET = (sizes.touchTarget - sizes.chip) / 2;

const useStyles = createThemedStyles(({ colors }) => ({
  chip: { flexDirection: "row", flexShrink: 1, maxWidth: MAX_WIDTH * PixelRatio.getFontScale() },
  // The pill is drawn behind the buttons, which are taller so that they meet the touch target size.
  pill: {
    position: "absolute",
    top: PILL_INSET,
    bottom: PILL_INSET,
    left: 0,
    right: 0,
    borderRadius: sizes.chip / 2,
    backgroundColor: colors.controlBackground,
  },
  selected: { backgroundColor: colors.primaryTint },
  placeholder: {
    backgroundColor: "transparent",
    borderWidth: sizes.hairline,
    borderStyle: "dashed",
    borderColor: colors.outline,
  },
  body: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: PILL_INSET,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.md,
    borderRadius: radius.full,
  },
  removableBody: { paddingRight: 0 },
  label: { flexShrink: 1 },
  multilineLabel: { marginVertical: spacing.md },
  // The target extends past the pill, into the gap before the next chip.
  removeButton: {
    width: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    marginLeft: -PILL_INSET,
    marginRight: -spacing.sm,
    paddingRight: PILL_INSET,
    borderRadius: radius.full,
  },
}));
