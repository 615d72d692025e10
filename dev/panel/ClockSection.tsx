import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { Chips } from "@/ui/Chips";
import { DAY_MS, formatDayAndClock, HOUR_MS, PACIFIC_ZONE } from "@core/time";
import { clockState, setClockOffset } from "@dev/device/clock";
import { Section } from "./Section";

const OFFSETS = [
  { label: "Real", value: 0 },
  { label: "+12 h", value: 12 * HOUR_MS },
  { label: "+4 days", value: 4 * DAY_MS },
  { label: "+15 days", value: 15 * DAY_MS },
];

export function ClockSection() {
  return (
    <Section title={`Clock: ${formatDayAndClock(useNow(), PACIFIC_ZONE)} Pacific`}>
      <Chips
        label="Clock"
        choices={OFFSETS}
        value={useStore(clockState).offsetMs}
        onChange={setClockOffset}
      />
    </Section>
  );
}
