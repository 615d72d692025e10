import { moonPhase, solunarPeriods, sunTimes } from "../../../conditions/almanac";
import { extremesIn, tideAt, type TideExtreme } from "../../../conditions/tides";
import type { Run } from "../../../records";
import { formatClock, formatSpan, localDay } from "../../../time";
import { barWord, listOf, tripDaylight } from "../../planner";
import type { Evidence } from "../evidence";
import { amount, figures, type Finding, gap, words } from "../facts";

export function tideFindings({ trip, port, tides, units }: Evidence): Finding[] {
  const day = localDay(tripDaylight(port, trip.departure).start, port.timeZone);
  const extremes = tides ? extremesIn(tides, day) : [];
  if (!tides || (extremes.length === 0 && !tideAt(tides, day.start))) return gap("Tides");

  const level = (heightM: number, time: number) =>
    `${amount("tideM", heightM, units)} at ${formatClock(time, port.timeZone)}`;
  const levelsOf = (wanted: TideExtreme["kind"]) =>
    extremes.filter(({ kind }) => kind === wanted).map(({ heightM, time }) => level(heightM, time));
  const onPassing = ({ crossing: { time } }: Run) => {
    const tide = tideAt(tides, time);
    const estimated = tide?.isEstimated ? "an estimated " : "";
    return tide && `${tide.phase} (${estimated}${level(tide.heightM, time)})`;
  };
  const [out, home] = [trip.runOut, trip.runHome].map(onPassing);
  const passing = `The tide as the boat passes the ${port.hasBar ? barWord(port) : "harbor entrance"}`;
  return [
    ...figures("high_tides", "The day's high water", listOf(levelsOf("high"), "and")),
    ...figures("low_tides", "The day's low water", listOf(levelsOf("low"), "and")),
    ...figures("tide_out", `${passing}, outbound`, out),
    ...figures("tide_home", `${passing}, inbound`, home),
    ...(out && home ? [] : gap("Tides for part of the trip")),
  ];
}

export function skyFindings({ trip, port }: Evidence): Finding[] {
  const zone = port.timeZone;
  const clock = (time: number | null) => (time === null ? null : formatClock(time, zone));
  const day = localDay(tripDaylight(port, trip.departure).start, zone);
  const { firstLight, sunrise, sunset } = sunTimes(port, day.start, zone);
  const periods = solunarPeriods(trip.stops[0], { start: trip.departure, end: trip.runHome.end });
  const spansOf = (wanted: string) =>
    periods.filter(({ phase }) => phase === wanted).map((period) => formatSpan(period, zone));
  const moon = moonPhase(day);
  return [
    ...figures("first_light", "First light", clock(firstLight)),
    ...figures("sunrise", "Sunrise", clock(sunrise)),
    ...figures("sunset", "Sunset", clock(sunset)),
    ...words("moon", "The moon's phase", moon.name.toLowerCase()),
    ...["major", "minor"].flatMap((phase) =>
      figures(
        `${phase}_feeding`,
        `The ${phase} solunar feeding periods during the trip`,
        listOf(spansOf(phase), "and"),
      ),
    ),
  ];
}
