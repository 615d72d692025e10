import { z } from "zod";
import { type TrackPoint, trackPointSchema, trackSchema } from "../records";
import { FORMAT_VERSION } from "../records/formatVersion";

// A recording is one file of JSON lines: a head, the points, and at last a stop. Each line begins
// with its line break, so one that a crash cut short spoils no other.
export const STOP_LINE = '\n"stopped"';

const headSchema = trackSchema.pick({ id: true, name: true, startedAt: true, tripId: true });
const headLineSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), head: headSchema });
export type JournalHead = z.infer<typeof headSchema>;

export interface Journal {
  head: JournalHead;
  points: readonly TrackPoint[];
  distanceNm: number;
  isStopped: boolean;
}

export function headLine(head: JournalHead): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, head });
}

export function pointLines(points: readonly TrackPoint[]): string {
  return points.map((point) => `\n${JSON.stringify(point)}`).join("");
}

/** Parses a recording's journal. Null if its head cannot be read. */
export function readJournal(text: string): Omit<Journal, "distanceNm"> | null {
  const [first, ...rest] = text.split("\n");
  const head = readLine(first, headLineSchema)?.head;
  if (!head) return null;
  const points = rest.flatMap((line) => readLine(line, trackPointSchema) ?? []);
  return { head, points, isStopped: text.includes(STOP_LINE) };
}

function readLine<Value>(line: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(line));
  } catch {
    return null;
  }
}
