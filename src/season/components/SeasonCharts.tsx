import { useUnits } from "@/preferences";
import { formatFish, formatYield } from "@/season/wording";
import { Chips, type Choice } from "@/ui/Chips";
import { Text } from "@/ui/Text";
import {
  type Breakdown,
  breakDown,
  CIRCUMSTANCE_NAMES,
  CIRCUMSTANCES,
  sumYields,
} from "@core/logbook/effort";
import type { Season, Totals } from "@core/logbook/season";
import { WATER_COLORS } from "@core/ocean/waterColors";
import { compact, partition } from "es-toolkit/array";
import { useState } from "react";
import { BreakdownCard } from "./BreakdownCard";

const BASES: Choice<Breakdown["basis"]>[] = [
  { value: "rate", label: "Per hour" },
  { value: "count", label: "All fish" },
];
const COLOR_KEY = `Chlorophyll: blue under ${WATER_COLORS.blue.high}, green over ${WATER_COLORS.green.low}.`;
/** Less time than this shows as 0.0 h. */
const LEAST_SHOWN_HOURS = 0.05;

/** The season's bar charts. Among rates, only a pattern's bars stand out. */
export function SeasonCharts(season: Season) {
  const { catches, totals, patterns, lures, hookDepths } = season;
  const units = useUnits();
  const [chosen, setChosen] = useState<Breakdown["basis"]>("rate");
  // A first track must not hide what years of catches with none can show.
  const hasChoice = totals.tracked.hours > 0 && totals.fish > totals.tracked.fish;
  const breakdowns =
    hasChoice && chosen === "count"
      ? CIRCUMSTANCES.map((one) => breakDown(one, { stints: [], catches }, units))
      : season.breakdowns;
  const [known, unknown] = partition(breakdowns, ({ bins }) => bins.length > 0);
  return (
    <>
      {hasChoice && <Chips label="Charts" choices={BASES} value={chosen} onChange={setChosen} />}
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
          tracked.hours > 0 && "Counts, with no hours behind them.",
          fish > shown.fish && `No reading for ${formatFish(fish - shown.fish)}.`,
        ];
  return compact([circumstance === "chlorophyll" && COLOR_KEY, ...notes]).join(" ");
}
