import { uniq } from "es-toolkit/array";
import { z } from "zod";
import { type Bounds, type LatLon, latLonSchema } from "../../geo";
import { cellAt } from "../../geo/grid";
import { hoursIn, instantSchema, type Span } from "../../time";
import { fieldTile } from "../bottom";
import {
  type Field,
  type FieldId,
  FIELDS,
  type LayerId,
  layerIdSchema,
  LAYERS,
  RATING_BAND,
} from "../layers";
import {
  type Frame,
  type GridFrame,
  isOwnedBy,
  MAX_GRID_SIDE,
  MOSAIC_PASS_PLANE,
  type Tile,
  tileId,
  tilesCovering,
  tileSize,
} from "../tiles";
import { blendCodes, framesAt, isPassCurrent, stepsAround } from "./validity";

/** One value at a place and time. A gap has no value, source or source time. */
export const gridSampleSchema = latLonSchema.extend({
  layerId: layerIdSchema,
  validTime: instantSchema,
  value: z.number().nullable(),
  sourceTime: instantSchema.nullable(),
  source: z.string().nullable(),
});
export type GridSample = z.infer<typeof gridSampleSchema>;

/** Where tiles come from: Firestore on the server, the file cache on a phone. */
export interface OceanSource {
  frames: readonly Frame[];
  /** Other frame sets, from which a view fills in where tiles of `frames` are missing. */
  spares?: readonly (readonly Frame[])[];
  /** Loads tiles by id. An unavailable tile is left out, and reads as a gap. */
  loadTiles(ids: readonly string[]): Promise<ReadonlyMap<string, Tile>>;
}

export interface SamplerScope {
  fields: readonly FieldId[];
  area: Bounds;
  span: Span;
  now: number;
}

export interface Sampler {
  sample(field: FieldId, point: LatLon, time: number): GridSample;
  /** Layers that have data in this scope which could not be loaded. */
  unloaded: LayerId[];
}

/** Every frame that answers for one of the layers at some time in the span. */
export function framesOver(
  frames: readonly Frame[],
  layerIds: readonly LayerId[],
  span: Span,
  now: number,
): GridFrame[] {
  const times = [span.start, ...hoursIn(span), span.end];
  return uniq(layerIds).flatMap((layerId) => {
    const ofLayer = frames.filter((frame) => frame.layerId === layerId);
    return uniq(times.flatMap((time) => framesAt(ofLayer, layerId, time, now)));
  });
}

/** A scope's frames, and the tiles of each that it needs. */
function tilesOf(all: readonly Frame[], { fields, area, span, now }: SamplerScope) {
  const layerIds = fields.map((field) => FIELDS[field].layerId);
  const frames = framesOver(all, layerIds, span, now);
  const wanted = frames.map((frame) =>
    tilesCovering(frame, 0, area).map((address) => ({ ...address, id: tileId(frame, address) })),
  );
  return { frames, wanted, ids: wanted.flat().map(({ id }) => id) };
}

export function scopeTileIds(frames: readonly Frame[], scope: SamplerScope): string[] {
  return tilesOf(frames, scope).ids;
}

/** Loads what the scope needs, after which any value inside it reads at once. */
export async function openSampler(ocean: OceanSource, scope: SamplerScope): Promise<Sampler> {
  const { now } = scope;
  const { frames, wanted, ids } = tilesOf(ocean.frames, scope);
  const loaded = await ocean.loadTiles(ids);
  const incomplete = frames.filter((_, at) => !wanted[at].every(({ id }) => loaded.has(id)));
  const tiles = wanted.map(
    (ofFrame) => new Map(ofFrame.map(({ row, col, id }) => [placeOf(row, col), loaded.get(id)])),
  );

  // A survey asks for thousands of points at the same time.
  const lastChosen = new Map<LayerId, { time: number; frames: GridFrame[] }>();
  function framesFor(layerId: LayerId, time: number): GridFrame[] {
    const last = lastChosen.get(layerId);
    if (last?.time === time) return last.frames;
    const chosen = framesAt(frames, layerId, time, now);
    lastChosen.set(layerId, { time, frames: chosen });
    return chosen;
  }

  function sample(fieldId: FieldId, point: LatLon, time: number): GridSample {
    const field = FIELDS[fieldId];
    let reading: Reading | null = null;
    // Grids overlap where regions meet. The point's own region answers if it can.
    for (const frame of framesFor(field.layerId, time)) {
      const found = readCell(frame, tiles[frames.indexOf(frame)], field, point, time, now);
      if (found && isOwnedBy(frame.regionId, point)) {
        reading = found;
        break;
      }
      reading ??= found;
    }
    return {
      layerId: field.layerId,
      lat: point.lat,
      lon: point.lon,
      validTime: time,
      value: reading?.value ?? null,
      sourceTime: reading?.time ?? null,
      source: reading?.source ?? null,
    };
  }

  return { sample, unloaded: uniq(incomplete.map(({ layerId }) => layerId)) };
}

interface Reading {
  value: number;
  time: number;
  source: string;
}

const placeOf = (row: number, col: number) => row * MAX_GRID_SIDE + col;

function readCell(
  frame: GridFrame,
  tilesByPlace: ReadonlyMap<number, Tile | undefined>,
  field: Field,
  point: LatLon,
  time: number,
  now: number,
): Reading | null {
  const cell = cellAt(frame.geometry, point);
  if (!cell) return null;
  const size = tileSize(frame.layerId);
  const address = { level: 0, row: Math.floor(cell.row / size), col: Math.floor(cell.col / size) };
  const stored = tilesByPlace.get(placeOf(address.row, address.col));
  if (!stored) return null;

  const tile = fieldTile(field, frame, address, stored);
  const codeIn = (plane: number) => tile.codeAt(plane, cell.row % size, cell.col % size);
  const { bands } = LAYERS[frame.layerId];
  const { before, after, share } = stepsAround(frame, time);
  function read(band: number) {
    const code = codeIn(before * bands.length + band);
    const next = share === 0 ? code : codeIn(after * bands.length + band);
    return blendCodes(field.ratedFor ? RATING_BAND : bands[band], code, next, share);
  }
  const first = read(field.bands[0]);
  const value = field.derive(first, field.bands.length > 1 ? read(field.bands[1]) : NaN);
  if (Number.isNaN(value)) return null;

  if (frame.form === "steps") return { value, time: frame.sourceTime, source: frame.source };
  const pass = frame.passes[codeIn(MOSAIC_PASS_PLANE) - 1];
  return isPassCurrent(pass.time, now) ? { value, time: pass.time, source: pass.source } : null;
}

/** The same ocean as someone without Pro may see it. */
export function freeLayersOf(ocean: OceanSource): OceanSource {
  return { ...ocean, frames: ocean.frames.filter(({ layerId }) => !LAYERS[layerId].isPremium) };
}
