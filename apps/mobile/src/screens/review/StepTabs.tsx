import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import type { Task } from "@/domain/tables/rows";
import { useTranslate } from "@/i18n";
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, radius, sizes, spacing } from "@/theme";

import { REVIEW_STEPS, type ReviewStep, STEP_ICONS } from "./review-steps";

type StepTabsProps = {
  currentStep: ReviewStep;
  tasksByList: Partial<Record<ReviewStep, readonly Task[]>>;
  onSelect: (step: ReviewStep) => void;
};

const MAX_VISIBLE_COUNT = 99;

/** Shows the progress through the steps and the tasks left in each. */
export function StepTabs({ currentStep, tasksByList, onSelect }: StepTabsProps): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  const currentIndex = REVIEW_STEPS.indexOf(currentStep);

  return (
    <View role="tablist" style={styles.tabs}>
      {REVIEW_STEPS.map((step, index) => {
        const count = tasksByList[step]?.length ?? null;
        const color = step === currentStep ? "primary" : "textSecondary";
        const nameParts = [
          translate(`review.steps.${step}`),
          count !== null && translate("review.remaining", { count }),
        ];
        return (
          <Touchable
            key={step}
            role="tab"
            aria-label={compact(nameParts).join(", ")}
            aria-selected={step === currentStep}
            onPress={() => onSelect(step)}
            style={styles.tab}
          >
            <View style={styles.label}>
              <Icon name={STEP_ICONS[step]} size={sizes.iconMedium} color={color} />
              {count === 0 && <Icon name="checkmark" size={sizes.iconTiny} color={color} />}
              {count !== null && count > 0 && (
                <Text
                  variant="caption"
                  weight="semibold"
                  color={color}
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                  {count > MAX_VISIBLE_COUNT ? `${MAX_VISIBLE_COUNT}+` : count}
                </Text>
              )}
            </View>
            <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // In a narrow window, the tabs keep their minimum width by overflowing into the padding.
  tabs: {
    flexDirection: "row",
    justifyContent: "center",
    paddingHorizontal: spacing.screen - spacing.xxs,
  },
  tab: {
    flex: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xxs,
  },
  label: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
  bar: { height: spacing.xs, borderRadius: radius.full, backgroundColor: colors.separator },
  reachedBar: { backgroundColor: colors.primary },
}));
