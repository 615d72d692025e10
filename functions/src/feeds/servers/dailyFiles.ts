import type { Bounds } from "@core/geo";
import type { Grid } from "@core/geo/grid";
import { DAY_MS, HOUR_MS, hoursIn } from "@core/time";
import type { GridSource } from "../observations";
import { fillPattern } from "./paths";

interface DailyFiles {
  pattern: string;
  /** The hour that a day's file stands for, counted from the start of that day in UTC. */
  hour: number;
  /** The hour, counted the same way, by which it is usually there. */
  postedHour: number;
  read(path: string, bounds: Bounds, time: number): Promise<Grid>;
}

/** Lists the daily files that should be posted by now, for a server that has no listing. */
export function dailyFiles({ pattern, hour, postedHour, read }: DailyFiles): GridSource["list"] {
  return async ({ start, end }) =>
    hoursIn({ start: start - hour * HOUR_MS, end: end - postedHour * HOUR_MS })
      .filter((day) => day % DAY_MS === 0)
      .map((day) => {
        const path = fillPattern(pattern, day);
        const time = day + hour * HOUR_MS;
        return { key: path, time, read: (bounds) => read(path, bounds, time) };
      });
}
