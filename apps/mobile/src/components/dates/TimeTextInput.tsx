import { type ReactElement, useState } from "react";

import { TextInput } from "@/components/inputs/TextInput";
import { useToast } from "@/components/toasts/use-toast";
import { useFormatters, useLocaleSettings, useTranslate } from "@/i18n";
import { parseMinuteOfDay } from "@/lib/time";
import { createThemedStyles, radius, sizes } from "@/theme";

type TimeTextInputProps = {
  label: string;
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
};

const INPUT_WIDTHS = { "12h": 100, "24h": 72 };

/** A typed time. It calls `onChange` on Enter or blur, since a prefix of a time is another time. */
export function TimeTextInput({ label, minuteOfDay, onChange }: TimeTextInputProps): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  const { timeFormat } = useLocaleSettings();
  const { formatMinuteOfDay } = useFormatters();
  const { showToast } = useToast();
  const [draftText, setDraftText] = useState<string | null>(null);
  const valueText = formatMinuteOfDay(minuteOfDay);

  function commitDraft(): void {
    setDraftText(null);
    if (!draftText || draftText === valueText) {
      return;
    }
    const draftMinute = parseMinuteOfDay(draftText, timeFormat);
    if (draftMinute === null) {
      showToast({ message: translate("web.invalidTime", { text: draftText, time: valueText }) });
    } else {
      onChange(draftMinute);
    }
  }

  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      selectTextOnFocus
      value={draftText ?? valueText}
      onFocus={() => setDraftText(valueText)}
      onChangeText={setDraftText}
      onBlur={commitDraft}
      style={[
        styles.input,
        draftText !== null && styles.focused,
        { width: INPUT_WIDTHS[timeFormat] },
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    height: sizes.touchTarget,
    borderRadius: radius.control,
    backgroundColor: colors.controlBackground,
    textAlign: "center",
    fontVariant: ["tabular-nums"],
  },
  focused: { outlineWidth: 2, outlineOffset: -2, outlineColor: colors.primary },
}));
