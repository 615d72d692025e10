import type { Day } from "@/conditions/place";
import { Card, Divider } from "@/ui/Card";
import { FigureGrid } from "@/ui/FigureGrid";
import { ListRow } from "@/ui/ListRow";
import { moonEvents, moonPhase, solunarPeriods, sunTimes } from "@core/almanac";
import type { LatLon } from "@core/geo";
import { formatClock, formatSpan, localTime, type Span } from "@core/time";
import { MISSING } from "@core/units";
import { memo } from "react";
import { MoonDisk } from "./MoonDisk";

/** Between thin spaces, so that two times fit half of a small phone. */
const TIGHT_DOT = "\u2009·\u2009";
const PHASE_NAMES = { major: "Major", minor: "Minor" };

interface Props extends LatLon {
  zone: string;
  day: Day;
}

// The astronomy is too slow to repeat at every tick of the clock.
export const AlmanacCard = memo(function AlmanacCard({ zone, day, ...position }: Props) {
  const sun = sunTimes(position, day.start, zone);
  const moon = moonPhase(day);
  const clocks = (...times: (number | null)[]) =>
    times.map((time) => (time === null ? MISSING : formatClock(time, zone))).join(TIGHT_DOT);
  const startingDay = ({ start }: Span) =>
    start < day.start ? `, from ${localTime(start, zone).toFormat("ccc")}` : "";
  const risesAndSets = moonEvents(position, day)
    .filter(({ kind }) => kind === "rise" || kind === "set")
    .map(({ kind, time }) => `${kind}s\u00A0${clocks(time)}`);

  return (
    <Card title="Sun and feeding periods">
      <FigureGrid
        figures={solunarPeriods(position, { ...day, end: day.end - 1 }).map((period) => ({
          label: PHASE_NAMES[period.phase] + startingDay(period),
          figure: formatSpan(period, zone),
        }))}
      />
      <Divider />
      <FigureGrid
        figures={[
          { label: "First · last light", figure: clocks(sun.firstLight, sun.lastLight) },
          { label: "Sunrise · sunset", figure: clocks(sun.sunrise, sun.sunset) },
          ...sun.goldenHours.map((span) => ({
            label: "Golden hour",
            figure: formatSpan(span, zone),
          })),
        ]}
      />
      <Divider />
      <ListRow
        leading={<MoonDisk {...moon} />}
        title={moon.name}
        detail={[`${Math.round(moon.lit * 100)}% lit`, ...risesAndSets].join(" · ")}
      />
    </Card>
  );
});
