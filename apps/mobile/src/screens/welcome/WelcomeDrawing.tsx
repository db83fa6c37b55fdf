import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/primitives/Card";
import { Text, type TextProps } from "@/components/primitives/Text";
import { TaskCheckbox } from "@/features/tasks/TaskCheckbox";
import { useFormatters, useTranslate } from "@/i18n";
import { createThemedStyles, lightColors, radius, shadows, sizes, spacing } from "@/theme";

const HOURS = [9, 10, 11, 12];
const EVENT_HOUR = 9;
const DROP_HOUR = 11;
const MIN_HOUR_HEIGHT = 44;
const MAX_HOUR_HEIGHT = 56;
const GUTTER_WIDTH = 52;

/** A decorative timeline with a task that is being dragged onto a free hour. */
export function WelcomeDrawing(): ReactElement {
  const translate = useTranslate();
  const { formatHour } = useFormatters();
  const styles = useStyles();
  const taskTitle = translate("onboarding.welcome.sampleTask");
  const formatHourRange = (hour: number): string => `${formatHour(hour)} – ${formatHour(hour + 1)}`;

  return (
    <Card aria-hidden style={styles.card}>
      {HOURS.map((hour) => (
        <View key={hour} style={styles.hour}>
          <Label variant="micro" weight="regular" color="textSecondary" style={styles.time}>
            {formatHour(hour)}
          </Label>
          <View style={styles.slot}>
            {hour === EVENT_HOUR && (
              <View style={[styles.block, styles.event]}>
                <Label color={lightColors.onPrimary}>
                  {translate("onboarding.welcome.sampleEvent")}
                </Label>
                <Label variant="micro" weight="regular" color={lightColors.onPrimary}>
                  {formatHourRange(hour)}
                </Label>
              </View>
            )}
            {hour === DROP_HOUR && (
              <View style={[styles.block, styles.dropPreview]}>
                <Label color="primary">{formatHourRange(hour)}</Label>
              </View>
            )}
          </View>
        </View>
      ))}
      <View style={styles.task}>
        <TaskCheckbox task={{ title: taskTitle, priority: 2, status: "open" }} />
        <Label variant="body" weight="medium">
          {taskTitle}
        </Label>
      </View>
    </Card>
  );
}

/** Text of the drawing, which keeps its size. */
function Label(props: TextProps): ReactElement {
  return (
    <Text variant="label" weight="semibold" allowFontScaling={false} numberOfLines={1} {...props} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    maxHeight: spacing.xl + HOURS.length * MAX_HOUR_HEIGHT,
    gap: 0,
    paddingTop: spacing.xl,
    paddingBottom: 0,
    paddingLeft: 0,
  },
  hour: {
    flexDirection: "row",
    flexGrow: 1,
    flexBasis: MIN_HOUR_HEIGHT,
    minHeight: MIN_HOUR_HEIGHT,
  },
  time: { width: GUTTER_WIDTH, marginTop: -spacing.sm, textAlign: "center" },
  slot: { flex: 1, borderTopWidth: sizes.hairline, borderTopColor: colors.separator },
  block: {
    flex: 1,
    marginVertical: sizes.hairline,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.block,
  },
  // The dark theme's violet would glare as a solid fill.
  event: { backgroundColor: lightColors.violet },
  dropPreview: {
    borderWidth: sizes.hairline,
    borderStyle: "dashed",
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  task: {
    position: "absolute",
    right: spacing.lg,
    bottom: "12%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.selectedSegment,
    boxShadow: shadows.floating,
    transform: [{ rotate: "-3deg" }],
  },
}));
