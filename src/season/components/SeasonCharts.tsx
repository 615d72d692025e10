import { formatFish, formatYield } from "@/season/wording";
import { Text } from "@/ui/Text";
import { type Breakdown, CIRCUMSTANCE_NAMES, sumYields } from "@core/logbook/effort";
import type { Season, Totals } from "@core/logbook/season";
import { WATER_COLORS } from "@core/ocean/waterColors";
import { compact, partition } from "es-toolkit/array";
import { BreakdownCard } from "./BreakdownCard";

const COLOR_KEY = `Chlorophyll: blue under ${WATER_COLORS.blue.high}, green over ${WATER_COLORS.green.low}.`;
/** Less time than this shows as 0.0 h. */
const LEAST_SHOWN_HOURS = 0.05;

/** The season's bar charts. Among rates, only a pattern's bars stand out. */
export function SeasonCharts({ totals, breakdowns, patterns, lures, hookDepths }: Season) {
  const [known, unknown] = partition(breakdowns, ({ bins }) => bins.length > 0);
  return (
    <>
      {known.map((breakdown) => {
        const { circumstance, basis } = breakdown;
        const pattern = patterns.find((one) => one.circumstance === circumstance);
        const { first = 0, last = -1 } = pattern ?? {};
        return (
          <BreakdownCard
            key={circumstance}
            title={CIRCUMSTANCE_NAMES[circumstance]}
            breakdown={breakdown}
            standsOut={
              basis === "rate" ? ({ index }) => index >= first && index <= last : undefined
            }
          >
            {smallPrintOf(breakdown, totals)}
          </BreakdownCard>
        );
      })}
      {lures.length > 0 && (
        <BreakdownCard title="Lure" breakdown={{ basis: "count", bins: lures }} />
      )}
      {hookDepths.length > 0 && (
        <BreakdownCard title="Hooked at" breakdown={{ basis: "count", bins: hookDepths }} />
      )}
      {unknown.length > 0 && (
        <Text variant="small" color="muted">
          Not recorded:{" "}
          {unknown
            .map(({ circumstance }) => CIRCUMSTANCE_NAMES[circumstance].toLowerCase())
            .join(", ")}
          .
        </Text>
      )}
    </>
  );
}

function smallPrintOf({ circumstance, basis, bins }: Breakdown, { fish, tracked }: Totals): string {
  const shown = sumYields(bins);
  const gap = { fish: tracked.fish - shown.fish, hours: tracked.hours - shown.hours };
  const notes =
    basis === "rate"
      ? [gap.hours >= LEAST_SHOWN_HOURS && `No reading for ${formatYield(gap)}.`]
      : [
          tracked.hours > 0 && "Counts only: no track has this reading.",
          fish > shown.fish && `No reading for ${formatFish(fish - shown.fish)}.`,
        ];
  return compact([circumstance === "chlorophyll" && COLOR_KEY, ...notes]).join(" ");
}
