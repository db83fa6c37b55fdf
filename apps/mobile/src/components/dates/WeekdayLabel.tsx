import type { ReactElement } from "react";

import { Text } from "@/components/primitives/Text";
import { useFormatters } from "@/i18n";
import { type CalendarDate, getWeekday } from "@/lib/time";
import { MAX_COMPACT_FONT_SCALE } from "@/theme";

export function WeekdayLabel({ date }: { date: CalendarDate }): ReactElement {
  const { formatShortWeekday } = useFormatters();
  return (
    <Text
      variant="micro"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {formatShortWeekday(getWeekday(date))}
    </Text>
  );
}
