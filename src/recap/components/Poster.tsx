import { SeaDrawing } from "@/picture/components/SeaDrawing";
import { SvgLabel } from "@/picture/components/SvgLabel";
import { PICTURE_ASPECT, pictureView } from "@/picture/view";
import { type DayMap, drawDayMap } from "@/recap/dayMap";
import { describeCatch, headlineFigures, labelHour, listHighlights } from "@/recap/wording";
import { PALETTES } from "@/ui/palettes";
import { formatDay } from "@core/format/typedTime";
import { MISSING, type Units } from "@core/format/units";
import type { Recap } from "@core/logbook/recap";
import { G, Rect } from "react-native-svg";

export const POSTER_WIDTH = 360;
const MARGIN = 20;
const INNER_WIDTH = POSTER_WIDTH - 2 * MARGIN;
const HEIGHTS = {
  title: 104,
  map: POSTER_WIDTH / PICTURE_ASPECT,
  figures: 64,
  bites: 136,
  line: 22,
};
const TALLEST_BAR = 60;
/** About how many letters fit across the poster, times their size. */
const LETTER_ROOM = 560;

const { strong, onStrong, surface, accent, muted } = PALETTES.day;

interface Props {
  day: string;
  recap: Recap;
  units: Units;
  /** The only part that tells a position. Names of places, tracks and crew, and notes, are never drawn. */
  map: DayMap | null;
}

/** Where each part of the poster begins. A part with nothing to show takes no room. */
export function layOutPoster({ recap, units, map }: Props) {
  const figures = headlineFigures(recap, units)
    .slice(1)
    .filter(({ figure }) => figure !== MISSING);
  const lines = listHighlights(recap);
  const figuresTop = HEIGHTS.title + (map ? HEIGHTS.map : 0);
  const bitesTop = figuresTop + (figures.length > 0 ? HEIGHTS.figures : 0);
  const linesTop = bitesTop + (recap.bites.length > 0 ? HEIGHTS.bites : 0);
  const height = linesTop + lines.length * HEIGHTS.line + 2 * MARGIN - 8;
  return { figures, lines, figuresTop, bitesTop, linesTop, height };
}

/** A day as a picture to share, always in daylight colors. */
export function Poster(props: Props) {
  const { day, recap, map } = props;
  const { figures, lines, figuresTop, bitesTop, linesTop, height } = layOutPoster(props);
  const title = describeCatch(recap);
  const fitted = (text: string, size: number) => Math.min(size, LETTER_ROOM / text.length);
  return (
    <>
      {/* The map comes first, so that the parts above and below cover what runs over its edges. */}
      {map && (
        <G transform={`translate(0 ${HEIGHTS.title})`}>
          <SeaDrawing
            view={pictureView(map.area, POSTER_WIDTH)}
            theme="day"
            {...drawDayMap(map, "day")}
          />
        </G>
      )}
      <Rect width={POSTER_WIDTH} height={HEIGHTS.title} fill={strong} />
      <Rect y={figuresTop} width={POSTER_WIDTH} height={height - figuresTop} fill={surface} />
      <SvgLabel
        x={MARGIN}
        y={34}
        color={PALETTES.dusk.muted}
        text={formatDay(day, "cccc, LLL d, yyyy")}
      />
      <SvgLabel
        x={POSTER_WIDTH - MARGIN}
        y={34}
        anchor="end"
        weight="bold"
        color={PALETTES.dusk.accent}
        text="Blueseam"
      />
      <SvgLabel
        x={MARGIN}
        y={80}
        size={fitted(title, 38)}
        weight="bold"
        color={onStrong}
        text={title}
      />
      {figures.map(({ label, figure, unit }, index) => (
        <G key={label} transform={`translate(${MARGIN + (index * INNER_WIDTH) / 3} ${figuresTop})`}>
          <SvgLabel x={0} y={30} color={muted} text={label} />
          <SvgLabel x={0} y={56} size={22} weight="bold" text={`${figure} ${unit}`} />
        </G>
      ))}
      {recap.bites.length > 0 && <BiteColumns top={bitesTop} bites={recap.bites} />}
      {lines.map((line, index) => (
        <SvgLabel
          key={index}
          x={MARGIN}
          y={linesTop + 30 + index * HEIGHTS.line}
          size={fitted(line, 14)}
          text={line}
        />
      ))}
    </>
  );
}

function BiteColumns({ top, bites }: Pick<Recap, "bites"> & { top: number }) {
  const most = Math.max(...bites.map(({ fish }) => fish));
  const step = Math.min(80, INNER_WIDTH / bites.length);
  const label = { x: 0.42 * step, anchor: "middle", size: Math.min(13, 0.6 * step) } as const;
  const base = HEIGHTS.bites - 20;
  return (
    <G transform={`translate(${MARGIN} ${top})`}>
      <SvgLabel x={0} y={28} size={16} weight="bold" text="When they bit" />
      {bites.map(({ hour, fish }, index) => {
        const height = Math.max(2, (TALLEST_BAR * fish) / most);
        return (
          <G key={hour} transform={`translate(${index * step} ${base})`}>
            {fish > 0 && <SvgLabel {...label} y={-height - 5} weight="bold" text={`${fish}`} />}
            <Rect
              y={-height}
              width={0.84 * step}
              height={height}
              rx={4}
              fill={accent}
              opacity={fish < most ? 0.45 : 1}
            />
            <SvgLabel {...label} y={16} color={muted} text={labelHour(hour)} />
          </G>
        );
      })}
    </G>
  );
}
