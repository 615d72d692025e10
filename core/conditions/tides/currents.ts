import { z } from "zod";
import { instantSchema, type Span } from "../../time";
import { lerp } from "../../util/math";

/** A slack or a maximum. The flood is positive, the ebb negative, and a slack exactly zero. */
const currentEventSchema = z.object({ time: instantSchema, knots: z.number() });
export type CurrentEvent = z.infer<typeof currentEventSchema>;

/** One station's predictions of the tidal current. */
export const currentTableSchema = z.object({
  source: z.string(),
  stationName: z.string(),
  /** In order of time. */
  events: z.array(currentEventSchema),
});
export type CurrentTable = z.infer<typeof currentTableSchema>;

const QUARTER_TURN = Math.PI / 2;

/**
 * The stretch of a sine wave that the current follows between two events: steepest at a slack, and
 * level at a maximum. Most stations publish no curve.
 */
function arcBetween(before: CurrentEvent, after: CurrentEvent) {
  const from = before.knots === 0 ? 0 : -QUARTER_TURN;
  const to = after.knots === 0 && before.knots !== 0 ? 0 : QUARTER_TURN;
  return { from, to, low: Math.sin(from), high: Math.sin(to) };
}

/** The current at a time, in knots. Null before the table's first event and after its last. */
export function tidalCurrentAt({ events }: CurrentTable, time: number): number | null {
  const next = events.findIndex((event, index) => index > 0 && event.time >= time);
  if (next < 0 || time < events[0].time) return null;
  const [before, after] = [events[next - 1], events[next]];
  const { from, to, low, high } = arcBetween(before, after);
  const angle = lerp(from, to, (time - before.time) / (after.time - before.time));
  return lerp(before.knots, after.knots, (Math.sin(angle) - low) / (high - low));
}

/** The spans in which the ebb runs faster than a speed. */
export function spansEbbingOver(events: readonly CurrentEvent[], speedKt: number): Span[] {
  const isOver = (event?: CurrentEvent) => event !== undefined && event.knots < -speedKt;
  const spans: Span[] = [];
  let start = 0;
  events.forEach((event, index) => {
    if (!isOver(event)) return;
    const [before, after] = [events[index - 1], events[index + 1]];
    if (!isOver(before)) start = before ? timeOfSpeed(before, event, -speedKt) : event.time;
    if (!isOver(after))
      spans.push({ start, end: after ? timeOfSpeed(event, after, -speedKt) : event.time });
  });
  return spans;
}

function timeOfSpeed(before: CurrentEvent, after: CurrentEvent, knots: number): number {
  const { from, to, low, high } = arcBetween(before, after);
  const angle = Math.asin(lerp(low, high, (knots - before.knots) / (after.knots - before.knots)));
  return Math.round(lerp(before.time, after.time, (angle - from) / (to - from)));
}
