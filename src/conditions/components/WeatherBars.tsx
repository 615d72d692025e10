import { useUnits } from "@/preferences";
import type { ColorRole } from "@/ui/palettes";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { usePalette } from "@/ui/theme";
import { peakOf, type Weather, type WeatherField, windLimitReached } from "@core/conditions";
import { formatMeasure } from "@core/format/units";
import type { Region } from "@core/geo/regions";
import type { Handling } from "@core/records/boat";
import { scaleLinear } from "d3-scale";
import { curveMonotoneX, line } from "d3-shape";
import type { ReactNode } from "react";
import { Defs, Line, Path, Pattern, Rect, Svg } from "react-native-svg";
import { AxisLabel, type TimeScale } from "./DayChart";
import { DirectionArrow } from "./DirectionArrow";

export const WEATHER_HEIGHT = 240;
const WIND = { top: 20, bottom: 100 };
const WAVES = { top: 146, bottom: 218 };
/** How far under each panel its arrows lie, and how many hours apart. */
const ARROWS = { drop: 11, everyHours: 2 };
const LIMIT_STROKE = { strokeWidth: 1.5, strokeDasharray: "5 4" };
const BAR_SHARE = 0.74;
const LABEL = { lift: 6, height: 14 };

/** The wind's bars, back to front. */
const WIND_BARS = [
  { field: "gust", name: "Gusts", opacity: 0.22 },
  { field: "windSpeed", name: "Wind", opacity: 0.6 },
] satisfies { field: WeatherField; name: string; opacity: number }[];

const WAVE_LINES = [
  { field: "waveHeight", name: "Seas", color: "text", dashes: undefined },
  { field: "swellHeight", name: "Swell", color: "accent", dashes: undefined },
  { field: "windWaveHeight", name: "Wind waves", color: "muted", dashes: "1 5" },
] satisfies { field: WeatherField; name: string; color: ColorRole; dashes?: string }[];

const WAVE_STROKE = { fill: "none", strokeWidth: 2.5, strokeLinecap: "round" } as const;

interface Props {
  x: TimeScale;
  hours: readonly Weather[];
  cursorTime: number;
  handling: Handling;
  advisory: Region["advisory"];
}

/**
 * Wind as bars above waves as lines, each with its direction and the boat's limit. A bar is amber past
 * that limit or an advisory's. Gaps are hatched.
 */
export function WeatherBars({ x, hours, cursorTime, handling, advisory }: Props) {
  const { windLimitKt, seaLimitM } = handling;
  const palette = usePalette();
  const units = useUnits();
  const [, width] = x.range();
  const slot = width / hours.length;
  const highest = (field: WeatherField) => peakOf(hours, field)?.[field] ?? 0;
  const topKt = Math.max(windLimitKt, ...WIND_BARS.map(({ field }) => highest(field)));
  const topM = Math.max(seaLimitM, ...WAVE_LINES.map(({ field }) => highest(field)));
  const windY = scaleLinear([0, topKt], [WIND.bottom, WIND.top]);
  const waveY = scaleLinear([0, topM], [WAVES.bottom, WAVES.top]);
  const windiest = peakOf(hours, "windSpeed");
  const roughest = peakOf(hours, "waveHeight");
  const isWindy = (knots: number | null) =>
    (knots ?? 0) > windLimitKt || windLimitReached(knots, advisory);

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
  const arrows = (field: WeatherField, { bottom }: typeof WIND) =>
    hours
      .filter((_, index) => index % ARROWS.everyHours === 0)
      .map((hour) => (
        <DirectionArrow
          key={hour.time}
          x={x(hour.time)}
          y={bottom + ARROWS.drop}
          from={hour[field]}
          color="muted"
        />
      ));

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
        hours.map((hour) => (
          <Rect
            key={hour.time}
            {...column(hour.time, { top: windY(hour[field] ?? 0), bottom: WIND.bottom }, BAR_SHARE)}
            rx={2}
            fill={isWindy(hour.windSpeed) ? palette.cautionMark : palette.accent}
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
      {[windY(windLimitKt), waveY(seaLimitM)].map((y) => (
        <Line key={y} x2={width} y1={y} y2={y} stroke={palette.cautionMark} {...LIMIT_STROKE} />
      ))}
      {arrows("windDirection", WIND)}
      {arrows("waveDirection", WAVES)}
      {windiest && (
        <AxisLabel
          x={x(windiest.time)}
          y={placeLabel(
            windY(Math.max(highest("windSpeed"), windiest.gust ?? 0)),
            windY(windLimitKt),
          )}
          width={width}
          color={isWindy(windiest.windSpeed) ? "caution" : "text"}
          text={formatMeasure("speedKt", windiest.windSpeed, units)}
        />
      )}
      {roughest && (
        <AxisLabel
          x={x(roughest.time)}
          y={placeLabel(waveY(highest("waveHeight")), waveY(seaLimitM))}
          width={width}
          color={(roughest.waveHeight ?? 0) > seaLimitM ? "caution" : "text"}
          text={formatMeasure("waveM", roughest.waveHeight, units)}
        />
      )}
    </>
  );
}

/** The baseline of a peak's label: just over the peak, or over the limit's line where that would cross it. */
function placeLabel(peakY: number, limitY: number): number {
  const isCrossed = limitY < peakY && peakY - limitY < LABEL.lift + LABEL.height;
  return (isCrossed ? limitY : peakY) - LABEL.lift;
}

export function WeatherKey({ limits }: { limits: string }) {
  const palette = usePalette();
  return (
    <Row wrap gap="md" style={{ rowGap: 0 }} aria-hidden>
      {[...WIND_BARS].reverse().map(({ name, opacity }) => (
        <Entry key={name} name={name}>
          <Rect x={4} width={10} height={14} rx={2} fill={palette.accent} opacity={opacity} />
        </Entry>
      ))}
      {WAVE_LINES.map(({ name, color, dashes }) => (
        <Entry key={name} name={name}>
          <Path d="M 2 7 H 16" {...WAVE_STROKE} stroke={palette[color]} strokeDasharray={dashes} />
        </Entry>
      ))}
      <Entry name={limits}>
        <Path d="M 2 7 H 16" stroke={palette.cautionMark} {...LIMIT_STROKE} />
      </Entry>
    </Row>
  );
}

function Entry({ name, children }: { name: string; children: ReactNode }) {
  return (
    <Row gap="xs">
      <Svg width={18} height={14}>
        {children}
      </Svg>
      <Text variant="small" color="muted">
        {name}
      </Text>
    </Row>
  );
}
