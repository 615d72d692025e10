import type { ServerCopy } from "@core/api/sync";
import { type EnvSnapshot, type Moment, momentSchema } from "@core/records";
import { canStillBeCompleted, fillGaps } from "@core/snapshot";
import { type Clock, localDay, PACIFIC_ZONE } from "@core/time";
import { isDeepStrictEqual } from "node:util";
import type { Head } from "./ledger";

/** Snapshots hold premium values, so without a limit they would be a way around Pro. */
export const COMPLETIONS_PER_DAY = 200;

export interface SnapshotSource {
  clock: Clock;
  /** What the server knows of each time and place, in the same order. It never rejects. */
  lookUp(moments: readonly Moment[]): Promise<EnvSnapshot[]>;
}

interface Changed {
  copy: ServerCopy;
  previous: ServerCopy | undefined;
}

const momentOf = (copy?: ServerCopy) =>
  copy?.fields?.snapshot ? momentSchema.parse(copy.fields) : null;

/** Fills the gaps in each new or moved snapshot, as far as the day's allowance reaches. */
export async function completeSnapshots(
  { clock, lookUp }: SnapshotSource,
  changed: readonly Changed[],
  used: Head["completions"],
) {
  const now = clock.now();
  const copies = changed.map(({ copy }) => copy);
  const wanting = changed.flatMap(({ copy, previous }, index) => {
    const moment = momentOf(copy);
    const isWanting =
      moment && canStillBeCompleted(moment, now) && !isDeepStrictEqual(moment, momentOf(previous));
    return isWanting ? [{ moment, index }] : [];
  });
  if (wanting.length === 0) return { copies, completions: used };

  const day = localDay(now, PACIFIC_ZONE).start;
  const count = used.day === day ? used.count : 0;
  const granted = wanting.slice(0, COMPLETIONS_PER_DAY - count);
  const known = await lookUp(granted.map(({ moment }) => moment));
  granted.forEach(({ moment, index }, position) => {
    const snapshot = fillGaps(moment.snapshot, known[position]);
    copies[index] = { ...copies[index], fields: { ...copies[index].fields, snapshot } };
  });
  return { copies, completions: { day, count: count + granted.length } };
}
