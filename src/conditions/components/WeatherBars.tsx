import { useUnits } from "@/account/preferences";
import { WAVE_LINES, WAVE_STROKE, WIND_BARS } from "@/conditions/weatherMarks";
import { usePalette } from "@/ui/theme";
import { peakOf, type Weather, type WeatherField, windLimitReached } from "@core/conditions";
import { formatMeasure } from "@core/units";
import { scaleLinear } from "d3-scale";
import { curveMonotoneX, line } from "d3-shape";
import { Defs, Line, Path, Pattern, Rect } from "react-native-svg";
import { ChartLabel, type Scale } from "./DayChart";

export const WEATHER_HEIGHT = 184;
const WIND = { top: 20, bottom: 96 };
const WAVES = { top: 122, bottom: WEATHER_HEIGHT - 2 };
/** The scales reach at least this high, so that a calm day looks calm. */
const LEAST_TOP = { knots: 20, meters: 2 };
const BAR_SHARE = 0.74;
const LABEL_LIFT = 6;

interface Props {
  x: Scale;
  hours: readonly Weather[];
  cursorTime: number;
}

/** Wind as bars, amber where it reaches advisory limits, above waves as lines. Gaps are hatched. */
export function WeatherBars({ x, hours, cursorTime }: Props) {
  const palette = usePalette();
  const units = useUnits();
  const [, width] = x.range();
  const slot = width / hours.length;
  const highest = (field: WeatherField) => peakOf(hours, field)?.[field] ?? 0;
  const topKt = Math.max(LEAST_TOP.knots, ...WIND_BARS.map(({ field }) => highest(field)));
  const topM = Math.max(LEAST_TOP.meters, ...WAVE_LINES.map(({ field }) => highest(field)));
  const windY = scaleLinear([0, topKt], [WIND.bottom, WIND.top]);
  const waveY = scaleLinear([0, topM], [WAVES.bottom, WAVES.top]);
  const windiest = peakOf(hours, "windSpeed");
  const roughest = peakOf(hours, "waveHeight");

  const column = (time: number, { top, bottom }: typeof WIND, share = 1) => ({
    x: x(time) - (slot * share) / 2,
    y: top,
    width: slot * share,
    height: bottom - top,
  });
  const gaps = (field: WeatherField, panel: typeof WIND) =>
    hours
      .filter((hour) => hour[field] === null)
      .map(({ time }) => <Rect key={time} {...column(time, panel)} fill="url(#weather-gap)" />);

  return (
    <>
      <Defs>
        <Pattern id="weather-gap" width={8} height={8} patternUnits="userSpaceOnUse">
          <Path d="M -2 2 L 2 -2 M 0 8 L 8 0 M 6 10 L 10 6" stroke={palette.gapHatch} />
        </Pattern>
      </Defs>
      <Rect
        {...column(cursorTime, { top: 0, bottom: WEATHER_HEIGHT })}
        rx={4}
        fill={palette.line}
      />
      {[WIND, WAVES].map(({ bottom }) => (
        <Line key={bottom} x2={width} y1={bottom} y2={bottom} stroke={palette.line} />
      ))}
      {gaps("windSpeed", WIND)}
      {gaps("waveHeight", WAVES)}
      {WIND_BARS.map(({ field, opacity }) =>
        hours.map(({ time, windSpeed, [field]: knots }) => (
          <Rect
            key={time}
            {...column(time, { top: windY(knots ?? 0), bottom: WIND.bottom }, BAR_SHARE)}
            rx={2}
            fill={windLimitReached(windSpeed) ? palette.cautionMark : palette.accent}
            opacity={opacity}
          />
        )),
      )}
      {WAVE_LINES.map(({ field, color, dashes }) => {
        const trace = line<Weather>(
          ({ time }) => x(time),
          (hour) => waveY(hour[field] ?? 0),
        )
          .defined((hour) => hour[field] !== null)
          .curve(curveMonotoneX);
        return (
          <Path
            key={field}
            d={trace(hours) ?? ""}
            {...WAVE_STROKE}
            stroke={palette[color]}
            strokeDasharray={dashes}
          />
        );
      })}
      {windiest && (
        <ChartLabel
          x={x(windiest.time)}
          y={windY(Math.max(highest("windSpeed"), windiest.gust ?? 0)) - LABEL_LIFT}
          width={width}
          color={windLimitReached(windiest.windSpeed) ? "caution" : "text"}
          text={formatMeasure("speedKt", windiest.windSpeed, units)}
        />
      )}
      {roughest && (
        <ChartLabel
          x={x(roughest.time)}
          y={waveY(highest("waveHeight")) - LABEL_LIFT}
          width={width}
          color="text"
          text={formatMeasure("waveM", roughest.waveHeight, units)}
        />
      )}
    </>
  );
}
