import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { Icon, type IconName } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { createThemedStyles, sizes, spacing, type ThemeColor } from "@/theme";

import { RowSeparator } from "./RowSeparator";

export type ListRowProps = {
  title: ReactNode;
  /** A string is shown as a caption; an element is shown as it is. */
  subtitle?: ReactNode;
  "aria-label"?: string;
  icon?: IconName;
  iconColor?: ThemeColor;
  leading?: ReactNode;
  value?: string;
  /** Static content at the end of the row, such as a badge. */
  accessory?: ReactNode;
  /** A control at the end of the row. It is a sibling of the row's button, not nested in it. */
  trailing?: ReactNode;
  /** The maximum number of title lines; 0 for no limit. */
  titleLineCount?: number;
  hasChevron?: boolean;
  hasSeparator?: boolean;
  isSelected?: boolean;
  /** Tints the row whose item is open beside the list. */
  isMarked?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  onLongPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  "aria-label": accessibleName,
  icon,
  iconColor,
  leading,
  value,
  accessory,
  trailing,
  titleLineCount = 2,
  hasChevron,
  hasSeparator = true,
  isSelected,
  isMarked,
  isDestructive,
  disabled,
  style,
  onPress,
  onLongPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const bodyStyle = [styles.body, trailing ? styles.bodyBeforeTrailing : null, style];

  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={isDestructive ? "error" : iconColor} />}
      <View style={styles.texts}>
        <Text
          variant="row"
          color={isDestructive ? "error" : "textPrimary"}
          numberOfLines={titleLineCount || undefined}
        >
          {title}
        </Text>
        {typeof subtitle === "string" ? <Subtitle text={subtitle} /> : subtitle}
      </View>
      {value !== undefined && (
        <Text color="textSecondary" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {accessory}
      {isSelected && <Icon name="checkmark" color="primary" />}
      {hasChevron && <Icon name="chevron-forward" size={sizes.iconSmall} style={styles.chevron} />}
    </>
  );

  return (
    <View style={[styles.row, isMarked && styles.marked]}>
      {onPress ? (
        <Touchable
          aria-label={accessibleName}
          feedback="highlight"
          isSelected={isMarked || isSelected}
          disabled={disabled}
          onPress={onPress}
          onLongPress={onLongPress}
          style={bodyStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
      {hasSeparator && <RowSeparator />}
    </View>
  );
}

function Subtitle({ text }: { text: string }): ReactElement | null {
  if (text === "") {
    return null;
  }
  return (
    <Text variant="caption" color="textSecondary" numberOfLines={3}>
      {text}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row" },
  marked: { backgroundColor: colors.primaryTint },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.screen,
    paddingRight: spacing.screen,
  },
  bodyBeforeTrailing: { paddingRight: spacing.xs },
  texts: { flex: 1, gap: spacing.xxs },
  value: { maxWidth: "45%" },
  chevron: { marginLeft: -spacing.xs },
  trailing: { flexDirection: "row", alignItems: "center", paddingRight: spacing.sm },
}));
