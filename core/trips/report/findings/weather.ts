import { type Buoy, peakOf, type Weather, type WeatherField } from "../../../conditions";
import { compassPoint } from "../../../format/navigation";
import type { Units } from "../../../format/units";
import { formatClock, formatDayAndClock } from "../../../time";
import { listOf } from "../../planner";
import { type Evidence, hoursAfloat } from "../evidence";
import { amount, detailed, figures, type Finding, gap, phrase, words } from "../facts";

type Value = number | null | undefined;

const from = (bearing: Value) =>
  typeof bearing === "number" ? `from the ${compassPoint(bearing)}` : null;

const wind = (units: Units, knots: Value, bearing?: Value) =>
  detailed(amount("speedKt", knots, units), from(bearing));

const waves = (units: Units, meters: Value, seconds: Value, bearing?: Value) =>
  detailed(
    amount("waveM", meters, units),
    phrase`at ${amount("periodS", seconds, units)}`,
    from(bearing),
  );

interface Series {
  name: string;
  subject: string;
  field: WeatherField;
  describe(hour: Weather, units: Units): string | null;
}

const SERIES: Series[] = [
  {
    name: "wind",
    subject: "Wind",
    field: "windSpeed",
    describe: (hour, units) => wind(units, hour.windSpeed, hour.windDirection),
  },
  {
    name: "gusts",
    subject: "Gusts",
    field: "gust",
    describe: (hour, units) => wind(units, hour.gust),
  },
  {
    name: "seas",
    subject: "Seas",
    field: "waveHeight",
    describe: (hour, units) => waves(units, hour.waveHeight, hour.wavePeriod),
  },
  {
    name: "swell",
    subject: "Swell",
    field: "swellHeight",
    describe: (hour, units) =>
      waves(units, hour.swellHeight, hour.swellPeriod, hour.swellDirection),
  },
  {
    name: "wind_waves",
    subject: "Wind waves",
    field: "windWaveHeight",
    describe: (hour, units) => waves(units, hour.windWaveHeight, hour.windWavePeriod),
  },
];

export function forecastFindings(evidence: Evidence): Finding[] {
  const { port, units } = evidence;
  const hours = hoursAfloat(evidence);
  const [first, last] = [hours[0], hours[hours.length - 1]];
  const findings = SERIES.flatMap(({ name, subject, field, describe }) => {
    const peak = peakOf(hours, field);
    if (!peak) return gap(subject);
    const highest = `${describe(peak, units)} around ${formatClock(peak.time, port.timeZone)}`;
    // With an hour missing, the highest that is known may not be the day's.
    const isWhole = hours.every((hour) => hour[field] !== null);
    return [
      ...figures(`${name}_start`, `${subject} on the route at departure`, describe(first, units)),
      ...figures(`${name}_end`, `${subject} on the route at the return`, describe(last, units)),
      ...(isWhole
        ? figures(`${name}_peak`, `${subject} at the trip's highest, and when`, highest)
        : gap(`${subject} for part of the trip`)),
    ];
  });
  const isPartial = hours.some((hour) => hour.partialFields);
  return isPartial ? [...findings, ...gap("Forecast for part of the route")] : findings;
}

export function buoyFindings({ marineReport: { buoys }, port, units }: Evidence): Finding[] {
  const [buoy] = buoys.flatMap((part) => (part.status === "unavailable" ? [] : part.data));
  const readings = buoy ? describeReadings(buoy, units) : [];
  if (readings.length === 0) return gap("Buoy readings");
  const when = formatDayAndClock(Math.min(...readings.map(({ time }) => time)), port.timeZone);
  const texts = readings.map(({ text }) => text);
  return [
    ...words("buoy", "The nearest buoy", `buoy ${buoy.station}`),
    ...figures(
      "buoy_readings",
      "What it last measured, and when. Not a forecast",
      `${listOf(texts, "and")} as of ${when}`,
    ),
  ];
}

function describeReadings({ readings }: Buoy, units: Units) {
  const { windKt, windDirection, waveM, wavePeriodS, waterC } = readings;
  return [
    windKt && { ...windKt, text: `wind ${wind(units, windKt.value, windDirection?.value)}` },
    waveM && { ...waveM, text: `seas ${waves(units, waveM.value, wavePeriodS?.value)}` },
    waterC && { ...waterC, text: `water ${amount("temperatureC", waterC.value, units)}` },
  ].filter((reading) => reading !== null);
}
