import { type Bounds, joinBounds } from "@core/geo";
import { posix } from "node:path";
import type { Host } from "../http";

/**
 * Downloads part of a GRIB file through a NOMADS filter. `switches` choose its records, such as
 * "var_GUST". One box holds all the areas, because NOMADS wants ten seconds between requests.
 */
export function downloadFiltered(
  host: Host,
  path: string,
  areas: Bounds[],
  switches: string[],
): Promise<Buffer> {
  const { south, west, north, east } = joinBounds(areas);
  const query = new URLSearchParams({
    dir: `/${posix.dirname(path)}`,
    file: posix.basename(path),
    subregion: "",
    toplat: String(north),
    bottomlat: String(south),
    leftlon: String((west + 360) % 360),
    rightlon: String((east + 360) % 360),
  });
  for (const name of switches) query.set(name, "on");
  return host.bytes(`?${query}`, { format: "GRIB" });
}
