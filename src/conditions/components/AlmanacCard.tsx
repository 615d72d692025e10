import type { Day } from "@/conditions/place";
import { Card, Divider } from "@/ui/Card";
import { FigureGrid } from "@/ui/FigureGrid";
import { ListRow } from "@/ui/ListRow";
import { usePalette, useThemeName } from "@/ui/theme";
import type { MoonPhase } from "@core/conditions/almanac";
import { moonEvents, moonPhase, solunarPeriods, sunTimes } from "@core/conditions/almanac";
import { MISSING } from "@core/format/units";
import type { LatLon } from "@core/geo";
import { formatClock, formatSpan, localTime, type Span } from "@core/time";
import { memo } from "react";
import { Circle, Path, Svg } from "react-native-svg";

/** A dot between thin spaces, so that two times fit in half the width of a small phone. */
const TIGHT_DOT = "\u2009·\u2009";
const PHASE_NAMES = { major: "Major", minor: "Minor" };

const MOON_SIZE = 38;

interface Props extends LatLon {
  zone: string;
  day: Day;
}

// Memoized, because the astronomy is too slow to repeat at every tick of the clock.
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

/** The moon as it looks from the northern hemisphere. */
function MoonDisk({ lit, isWaxing }: MoonPhase) {
  const { text, background, outline } = usePalette();
  const [dark, light] = useThemeName() === "day" ? [text, background] : [background, text];
  // Down the lit limb, and back up the terminator: half an ellipse that bulges toward the smaller part.
  const limb = `A 1 1 0 0 ${Number(isWaxing)} 0 1`;
  const terminator = `A ${Math.abs(2 * lit - 1).toFixed(3)} 1 0 0 ${Number(isWaxing === lit > 0.5)} 0 -1`;
  return (
    <Svg width={MOON_SIZE} height={MOON_SIZE} viewBox="-1.05 -1.05 2.1 2.1" aria-hidden>
      <Circle r={1} fill={dark} />
      <Path d={`M 0 -1 ${limb} ${terminator}`} fill={light} />
      <Circle r={1} fill="none" stroke={outline} strokeWidth={0.06} />
    </Svg>
  );
}
