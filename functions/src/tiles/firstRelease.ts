import { joinBreaks } from "@core/breaks/join";
import {
  type Features,
  type Frame,
  packFeatures,
  parseTileId,
  type Tile,
  tileId,
  unpackFeatures,
} from "@core/ocean/tiles";
import { groupBy, partition } from "es-toolkit/array";
import type { Firestore } from "firebase-admin/firestore";
import { listedFrames } from "./listings";
import { openTile } from "./tileStore";

// The app's first release knows one California, which has since become two regions. It reads any
// region's grids, but looks for breaks and lightning under the old id alone, and would take the
// southern half for quiet. So it is given one frame whose version names both halves.

const HALF_IDS = ["california", "socal"];
const HALF_VERSION_LENGTH = 16;
/** The northern grids' name for it. Under the old id they would hide its packs of the whole. */
const NORTHERN_ALIAS = "northcal";
/** The layers that it knows. One frame of any other makes it refuse a manifest. */
const LAYER_IDS = `sst sstAnalysis temperatureBreaks breakDistance temperature10 temperature30
  temperature50 temperature100 temperature200 seabedTemperature chlorophyll colorBreaks clarity
  hyperspectral wind waves windWaves swell currents salinity depth radar lightning`.split(/\s+/);

/** The manifest's frames for the first release. */
export async function firstReleaseFrames(db: Firestore): Promise<Frame[]> {
  const listed = await listedFrames(db, "manifests", ["pnw", ...HALF_IDS]);
  const known = listed.filter(({ layerId }) => LAYER_IDS.includes(layerId));
  const [halves, others] = partition(
    known,
    ({ form, regionId }) => form === "features" && HALF_IDS.includes(regionId),
  );
  return [
    ...others.map((frame) =>
      frame.regionId === HALF_IDS[0] ? { ...frame, regionId: NORTHERN_ALIAS } : frame,
    ),
    ...Object.values(groupBy(halves, ({ layerId }) => layerId)).flatMap(joinFrames),
  ];
}

/** One layer's frame for all California. Half of its breaks are of use, but half a watch misleads. */
function joinFrames(halves: Frame[]): Frame[] {
  if (halves[0].layerId === "lightning" && halves.length < HALF_IDS.length) return [];
  const versions = HALF_IDS.map(
    (id) => halves.find(({ regionId }) => regionId === id)?.version ?? "",
  );
  const version = versions.map((half) => half.padStart(HALF_VERSION_LENGTH, "0")).join("");
  return [{ ...halves[0], regionId: HALF_IDS[0], version }];
}

/** The ids of the stored tiles behind an id: itself, unless it is one of the first release's. */
export function storedIdsOf(id: string): string[] {
  const tile = parseTileId(id);
  if (tile?.regionId === NORTHERN_ALIAS) return [tileId({ ...tile, regionId: HALF_IDS[0] }, tile)];
  if (tile?.version.length !== 2 * HALF_VERSION_LENGTH || !(tile.layerId in JOINERS)) return [id];
  const halves = HALF_IDS.flatMap((regionId, half) => {
    const padded = tile.version.slice(half * HALF_VERSION_LENGTH, (half + 1) * HALF_VERSION_LENGTH);
    const version = padded.replace(/^0+/, "");
    return version ? tileId({ ...tile, regionId, version }, tile) : [];
  });
  return halves.length > 0 ? halves : [id];
}

/** The tiles that were asked for, in order, each built from the stored tiles behind it. */
export function assembleTiles(ids: readonly string[], stored: ReadonlyMap<string, Uint8Array>) {
  const tiles = new Map<string, Uint8Array>();
  const open = (id: string) => openTile(id, stored.get(id)!);
  for (const id of ids) {
    const parts = storedIdsOf(id);
    if (!parts.every((part) => stored.has(part))) continue;
    tiles.set(id, parts.length > 1 ? packWhole(id, parts.map(open)) : stored.get(parts[0])!);
  }
  return tiles;
}

function packWhole(id: string, halves: Tile[]): Uint8Array {
  const layerId = parseTileId(id)!.layerId as keyof Features;
  const label = { layerId, regionId: HALF_IDS[0], source: "", sourceTime: 0 };
  const [bytes] = packFeatures(label, JOINERS[layerId](halves)).tiles.values();
  return bytes;
}

function joinLines(halves: Tile[]) {
  const lines = halves.map((tile) => unpackFeatures<"colorBreaks">(tile));
  return [...joinBreaks(HALF_IDS.map((regionId, half) => ({ regionId, lines: lines[half] })))];
}

/** Only the time for which both halves were watched counts as watched. */
function joinWatches(halves: Tile[]) {
  const reports = halves.map((tile) => unpackFeatures<"lightning">(tile));
  const end = Math.min(...reports.map(({ watched }) => watched.end));
  const start = Math.min(end, Math.max(...reports.map(({ watched }) => watched.start)));
  const strikes = reports.flatMap((report) => report.strikes).sort((a, b) => a.time - b.time);
  return { watched: { start, end }, strikes };
}

const JOINERS = { temperatureBreaks: joinLines, colorBreaks: joinLines, lightning: joinWatches };
