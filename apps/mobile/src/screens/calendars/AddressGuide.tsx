import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SegmentedSwitch } from "@/components/inputs/SegmentedSwitch";
import { NumberedSteps } from "@/components/lists/NumberedSteps";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

const PROVIDERS = ["google", "outlook", "icloud", "nextcloud"] as const;
const STEP_NUMBERS = [1, 2, 3] as const;

/** Explains where each provider shows a calendar's address. */
export function AddressGuide(): ReactElement {
  const translate = useTranslate();
  const [provider, setProvider] = useState<(typeof PROVIDERS)[number]>("google");
  return (
    <View style={styles.guide}>
      <SegmentedSwitch
        options={PROVIDERS.map((value) => ({
          value,
          label: translate(`calendars.guides.${value}.name`),
        }))}
        value={provider}
        onChange={setProvider}
      />
      <NumberedSteps
        steps={STEP_NUMBERS.map((step) => translate(`calendars.guides.${provider}.step${step}`))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ guide: { gap: spacing.md, marginTop: -spacing.sm } });
