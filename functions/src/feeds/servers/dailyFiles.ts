import type { Bounds } from "@core/geo";
import type { Grid } from "@core/geo/grid";
import { DAY_MS, HOUR_MS, hoursIn } from "@core/time";
import type { GridSource } from "../observations";
import { fillPattern } from "./paths";

interface DailyFiles {
  pattern: string;
  /** The hour, in UTC, that a day's file stands for. */
  hour: number;
  /** How many hours after that it is usually there. */
  postedAfter: number;
  read(path: string, bounds: Bounds, time: number): Promise<Grid>;
}

/** Lists the daily files that should be posted by now, for a server that has no listing. */
export function dailyFiles({ pattern, hour, postedAfter, read }: DailyFiles): GridSource["list"] {
  return async ({ start, end }) =>
    hoursIn({ start, end: end - postedAfter * HOUR_MS })
      .filter((time) => time % DAY_MS === hour * HOUR_MS)
      .map((time) => {
        const path = fillPattern(pattern, time);
        return { key: path, time, read: (bounds) => read(path, bounds, time) };
      });
}
