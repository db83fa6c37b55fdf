import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { Sheet } from "@/components/overlays/Sheet";
import { Text } from "@/components/primitives/Text";
import { TintedCircle } from "@/components/primitives/TintedCircle";
import { useTranslate } from "@/i18n";
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from "@/theme";

import type { ImportSourceKey } from "./import-sources";

type SourceStepsSheetProps = {
  sourceKey: ImportSourceKey | null;
  onClose: () => void;
  onChooseFile: () => void;
};

const STEP_NUMBERS = [1, 2, 3] as const;

/** Explains how to get an importable file out of another app. */
export function SourceStepsSheet({
  sourceKey,
  onClose,
  onChooseFile,
}: SourceStepsSheetProps): ReactElement {
  const translate = useTranslate();
  const title = sourceKey ? translate(`importSources.${sourceKey}.name`) : "";

  return (
    <Sheet isOpen={sourceKey !== null} onClose={onClose} title={title}>
      <View style={styles.content}>
        {sourceKey &&
          STEP_NUMBERS.map((stepNumber) => (
            <View key={stepNumber} style={styles.step}>
              <TintedCircle color="primary" size={sizes.iconLarge}>
                <Text
                  variant="label"
                  weight="semibold"
                  color="primary"
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                  {stepNumber}
                </Text>
              </TintedCircle>
              <Text style={styles.stepText}>
                {translate(`importSources.${sourceKey}.step${stepNumber}`)}
              </Text>
            </View>
          ))}
        <Button label={translate("imports.chooseFile")} onPress={onChooseFile} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  step: { flexDirection: "row", gap: spacing.md },
  stepText: { flex: 1, paddingTop: spacing.xxs },
});
