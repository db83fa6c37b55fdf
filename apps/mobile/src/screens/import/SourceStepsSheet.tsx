import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { NumberedSteps } from "@/components/lists/NumberedSteps";
import { Sheet } from "@/components/overlays/Sheet";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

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
        {sourceKey && (
          <NumberedSteps
            steps={STEP_NUMBERS.map((step) => translate(`importSources.${sourceKey}.step${step}`))}
          />
        )}
        <Button label={translate("imports.chooseFile")} onPress={onChooseFile} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
