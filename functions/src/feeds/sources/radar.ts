import type { Bounds } from "@core/geo";
import type { Grid } from "@core/geo/grid";
import { NO_ECHO_DBZ } from "@core/ocean/layers";
import { levelGeometry } from "@core/ocean/tiles";
import { HOUR_MS, MINUTE_MS } from "@core/time";
import { mapValues } from "es-toolkit/object";
import { gunzipSync } from "node:zlib";
import { expectGrid, expectTime } from "../checks";
import { decoding } from "../failure";
import type { RealFeed } from "../feed";
import { readGrib } from "../formats/grib";
import { gridOf } from "../formats/plane";
import type { Host } from "../http";
import { type GridSource, observationFeed } from "../observations";
import { expectFewZeros } from "../plausibility";
import { timeInName } from "../servers/paths";
import { listKeys } from "../servers/s3";
import type { FeedSettings } from "../settings";
import { shareCrops } from "../sharing";

const POOLED_STEP = 0.02;
const NO_COVERAGE_DBZ = -999;
const REACH_MS = HOUR_MS;
const PERIOD_MS = 5 * MINUTE_MS;

/** The radar feed: one MRMS scan for every five minutes of the last hour. */
export function radarFeed(settings: FeedSettings): RealFeed {
  const domain = settings.region.sources.radar;
  const sources = domain ? [mrms(domain, settings)] : [];
  return observationFeed({ layerId: "radar", reachMs: REACH_MS, sources });
}

function mrms(domain: string, { hosts, datasets, regions, share }: FeedSettings): GridSource {
  const host = hosts.MRMS_BUCKET;
  const cropOf = shareCrops(
    share,
    regions.filter(({ sources }) => sources.radar === domain),
  );
  return {
    id: `mrms-${domain.toLowerCase()}`,
    name: "NOAA MRMS",
    periodMs: PERIOD_MS,
    isFinal: true,
    list: async ({ start }) =>
      (await listKeys(host, datasets.MRMS.replace("{domain}", domain), start)).map((key) => {
        const time = timeInName(key, /_(\d{8}-\d{6})\.grib2\.gz$/, "yyyyMMdd-HHmmss");
        async function read(bounds: Bounds) {
          const grid = await cropOf(key, bounds, (areas) => readScan(host, key, time, areas));
          return expectGrid(grid, bounds, POOLED_STEP);
        }
        return { key, time, read };
      }),
  };
}

/** Moves an edge to that of a pooled cell, so that the cells of neighboring regions line up. */
const onPooledLattice = (degrees: number) => Math.round(degrees / POOLED_STEP) * POOLED_STEP;

async function readScan(host: Host, key: string, time: number, areas: Bounds[]): Promise<Grid[]> {
  const zipped = await host.bytes(`/${key}`, { format: "gzip" });
  const [scan] = readGrib(decoding("gzip", () => gunzipSync(zipped)));
  expectTime(scan.validTime, time);
  const plane = await scan.unpack();
  return areas.map((area) => {
    const echoes = gridOf(plane, mapValues(area, onPooledLattice));
    // Only here can a zero-filled scan be told from a dry one, which is still −99.
    expectFewZeros(echoes, "radar");
    return strongestEchoes(echoes);
  });
}

/**
 * Pools a scan into our cells by keeping the strongest pixel of each: one of four, or of sixteen in
 * Hawaii. That leaves fewer tiles to write and loses no storm's core.
 */
function strongestEchoes(scan: Grid): Grid {
  const level = Math.max(0, Math.round(Math.log2(POOLED_STEP / scan.latStep)));
  const geometry = levelGeometry(scan, level);
  const values = new Float32Array(geometry.rows * geometry.cols).fill(NaN);
  for (let row = 0; row < scan.rows; row++) {
    for (let col = 0; col < scan.cols; col++) {
      const dbz = scan.values[row * scan.cols + col];
      const cell = (row >> level) * geometry.cols + (col >> level);
      // Covered but empty is −99, and echoes too weak to be rain are negative too.
      if (dbz > NO_COVERAGE_DBZ) values[cell] = Math.max(dbz, values[cell] || NO_ECHO_DBZ);
    }
  }
  return { ...geometry, values };
}
