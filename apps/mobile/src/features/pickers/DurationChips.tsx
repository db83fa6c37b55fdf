import type { ReactElement } from "react";

import { Chip } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { useFormatters } from "@/i18n";
import { MS_PER_MINUTE, type TimeRange } from "@/lib/time";

type DurationChipsProps = { range: TimeRange; onChange: (range: TimeRange) => void };

const DURATION_OPTIONS_MINUTES = [15, 30, 60, 90, 120];

/** Common durations, each of which moves the end of `range`. */
export function DurationChips({ range, onChange }: DurationChipsProps): ReactElement {
  const { formatDuration } = useFormatters();
  return (
    <ChipRow>
      {DURATION_OPTIONS_MINUTES.map((minutes) => {
        const endMs = range.startMs + minutes * MS_PER_MINUTE;
        return (
          <Chip
            key={minutes}
            label={formatDuration(minutes)}
            isSelected={endMs === range.endMs}
            onPress={() => onChange({ ...range, endMs })}
          />
        );
      })}
    </ChipRow>
  );
}
