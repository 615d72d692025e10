import { type Bounds, boundsContain, latLonSchema } from "@core/geo";
import type { Strike } from "@core/ocean/tiles";
import { MINUTE_MS, type Span } from "@core/time";
import { round } from "es-toolkit/math";
import { expectSome, expectTime } from "../checks";
import { FeedError, isHostFailure, logFailure } from "../failure";
import type { LightningProduct, RealFeed, Source } from "../feed";
import { timesOf, valuesOf, type Variable } from "../formats/dataset";
import { readNetcdf4 } from "../formats/netcdf4";
import { timeInName } from "../servers/paths";
import { listKeys } from "../servers/s3";
import type { FeedSettings } from "../settings";

const MAPPERS = {
  west: { id: "glm-west", name: "NOAA GOES-West GLM", hostName: "GOES_BUCKET" },
  east: { id: "glm-east", name: "NOAA GOES-East GLM", hostName: "GOES_EAST_BUCKET" },
} as const;
const REACH_MS = 30 * MINUTE_MS;
const GOOD_QUALITY = 0;
/** About 100 m, where a pixel is 8 km. More digits would only swell a stormy day's tile. */
const POSITION_DECIMALS = 3;

/** One lightning file, which covers twenty seconds of the whole hemisphere. */
interface FlashFile extends Span {
  read(bounds: Bounds): Promise<Strike[]>;
}

export function lightningFeed({ hosts, datasets, region, share }: FeedSettings): RealFeed {
  const { goes, hasLightning } = region.sources;
  // With no product, the region is never taken for watched and quiet.
  if (!goes || !hasLightning) return { id: "lightning", async *read() {}, probes: [] };
  const glm = MAPPERS[goes];
  const host = hosts[glm.hostName];

  function fileAt(key: string): FlashFile {
    const start = timeInName(key, /_s(\d{13})/, "yyyyoooHHmmss");
    const end = timeInName(key, /_e(\d{13})/, "yyyyoooHHmmss");
    async function download() {
      const bytes = await host.bytes(`/${key}`, { format: "NetCDF-4" });
      return readNetcdf4(bytes, (variable) => flashesOf(variable, start));
    }
    const read = async (bounds: Bounds) =>
      (await share(`${glm.id} ${key}`, download)).filter((flash) => boundsContain(bounds, flash));
    return { start, end, read };
  }

  async function filesIn(span: Span): Promise<FlashFile[]> {
    const files = (await listKeys(host, datasets.GLM, span.start)).map(fileAt);
    return expectSome(files.filter(({ start, end }) => start >= span.start && end <= span.end));
  }

  async function probe(bounds: Bounds, now: number) {
    const [newest] = (await filesIn({ start: now - REACH_MS, end: now })).slice(-1);
    return productOf(glm, newest, await newest.read(bounds));
  }

  return {
    id: "lightning",
    async *read({ now, stored }) {
      const start = Math.max(now - REACH_MS, ...stored.map(({ sourceTime }) => sourceTime));
      try {
        yield* await readUnbrokenSpans(glm, await filesIn({ start, end: now }), region.bounds);
      } catch (error) {
        logFailure(glm.id, error);
      }
    },
    probes: [{ sourceId: glm.id, read: probe }],
  };
}

/**
 * Reads files into one product for each unbroken span. A missing or unreadable file ends a span, so
 * that its time is never reported as free of lightning.
 */
async function readUnbrokenSpans(
  glm: Source,
  files: FlashFile[],
  bounds: Bounds,
): Promise<LightningProduct[]> {
  const spans: (Span & { strikes: Strike[] })[] = [];
  for (const { start, end, read } of files) {
    const last = spans.at(-1);
    const isRepeat = last && start < last.end;
    if (isRepeat) continue;
    try {
      const strikes = await read(bounds);
      if (last?.end === start) {
        last.end = end;
        last.strikes.push(...strikes);
      } else {
        spans.push({ start, end, strikes });
      }
    } catch (error) {
      logFailure(glm.id, error);
      if (isHostFailure(error)) break;
    }
  }
  return spans.map((span) => productOf(glm, span, span.strikes));
}

function productOf(glm: Source, { start, end }: Span, strikes: Strike[]): LightningProduct {
  const lightning = { watched: { start, end }, strikes };
  return { key: new Date(end).toISOString(), source: glm.name, sourceTime: end, lightning };
}

function flashesOf(variable: (name: string) => Variable, fileStart: number): Strike[] {
  const qualities = valuesOf(variable("flash_quality_flag"));
  const [lats, lons] = ["flash_lat", "flash_lon"].map((name) =>
    valuesOf(variable(name)).map((value) => round(value, POSITION_DECIMALS)),
  );
  const flashes = timesOf(variable("flash_time_offset_of_first_event"))
    .map((time, index) => ({ lat: lats[index], lon: lons[index], time }))
    .filter((_, index) => qualities[index] === GOOD_QUALITY);
  for (const flash of flashes) {
    expectTime(flash.time, fileStart);
    if (!latLonSchema.safeParse(flash).success)
      throw new FeedError("impossible-values", `a flash at ${flash.lat}, ${flash.lon}`);
  }
  return flashes;
}
