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
import type { Firestore } from "firebase-admin/firestore";
import { listedFrames } from "./listings";
import { openTile } from "./tileStore";

// The app's first release knows one California, which has since become two regions. It reads any
// region's grids, but looks for breaks and lightning under the old id alone, and would take the
// southern half for quiet. So it is given one frame whose version names both halves.

const HALF_IDS = ["california", "socal"];
const HALF_VERSION_LENGTH = 16;
/** The layers that it knows. One frame of any other makes it refuse a manifest. */
const LAYER_IDS = `sst sstAnalysis temperatureBreaks breakDistance temperature10 temperature30
  temperature50 temperature100 temperature200 seabedTemperature chlorophyll colorBreaks clarity
  hyperspectral wind waves windWaves swell currents salinity depth radar lightning`.split(/\s+/);

/** The manifest's frames for the first release. */
export async function firstReleaseFrames(db: Firestore): Promise<Frame[]> {
  const listed = await listedFrames(db, "manifests", ["pnw", ...HALF_IDS]);
  const known = listed.filter(({ layerId }) => LAYER_IDS.includes(layerId));
  const [northern, southern] = HALF_IDS.map((id) =>
    known.filter(({ form, regionId }) => form === "features" && regionId === id),
  );
  const joined = northern.flatMap((north) => {
    const south = southern.find(({ layerId }) => layerId === north.layerId);
    const padded = ({ version }: Frame) => version.padStart(HALF_VERSION_LENGTH, "0");
    return south ? { ...north, version: padded(north) + padded(south) } : [];
  });
  return [...known.filter((frame) => ![...northern, ...southern].includes(frame)), ...joined];
}

/** The ids of the two stored tiles that a tile of all California joins. Null for any other. */
export function halvesOf(id: string): string[] | null {
  const tile = parseTileId(id);
  if (tile?.version.length !== 2 * HALF_VERSION_LENGTH || !(tile.layerId in JOINERS)) return null;
  return HALF_IDS.map((regionId, half) => {
    const padded = tile.version.slice(half * HALF_VERSION_LENGTH, (half + 1) * HALF_VERSION_LENGTH);
    return tileId({ ...tile, regionId, version: padded.replace(/^0+(?=.)/, "") }, tile);
  });
}

/** The tiles that were asked for, in order, with each of all California built from its halves. */
export function joinHalves(ids: readonly string[], stored: ReadonlyMap<string, Uint8Array>) {
  const tiles = new Map<string, Uint8Array>();
  for (const id of ids) {
    const halves = halvesOf(id);
    if (!(halves ?? [id]).every((part) => stored.has(part))) continue;
    const opened = halves?.map((half) => openTile(half, stored.get(half)!));
    tiles.set(id, opened ? packWhole(id, opened) : stored.get(id)!);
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
