import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/primitives/Text";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import type { ReviewStep } from "./review-steps";

type StepHeadingProps = { step: ReviewStep; subtitle: string };

export function StepHeading({ step, subtitle }: StepHeadingProps): ReactElement {
  const translate = useTranslate();
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="title">
        {translate(`review.steps.${step}`)}
      </Text>
      <Text color="textSecondary">{subtitle}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs, paddingTop: spacing.lg, paddingHorizontal: spacing.screen },
});
