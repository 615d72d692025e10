import { colAt, type Geometry, rowAt } from "@core/geo/grid";
import { codeCount, dequantize, type FieldId, FIELDS, LAYERS } from "@core/ocean/layers";
import { forecastWindow, framesAt, framesOver, type OceanSource } from "@core/ocean/sampling";
import { cellsOver } from "@core/ocean/sampling/temperatureGrid";
import { type GridFrame, gridsOver, isOwnedBy, ownBoundsOf } from "@core/ocean/tiles";
import { boundsOfSquare, type Square } from "@core/offline";
import {
  blendSteps,
  cellWindow,
  createGridOpener,
  type RasterView,
  readGrids,
} from "@core/render/raster";
import { hoursIn, startOfHour } from "@core/time";
import { uniq, uniqBy } from "es-toolkit/array";

/** A field over a square. Many cells share one series, which is its values through the hours. */
export interface SquareField {
  seriesCount: number;
  seriesOfCell: Uint16Array | Uint32Array;
  /** A value for each hour, or a single one for all. NaN is a gap. */
  valuesOf(series: number): Float64Array;
}

/**
 * Opens a square degree for each hour ahead, on rows and columns that are cut wherever a cell of any
 * of the fields ends. Its cells run from the south row, and hold just what the sampler would read.
 */
export function openSquare(ocean: OceanSource, square: Square, fields: FieldId[], now: number) {
  const bounds = boundsOfSquare(square);
  const span = { ...forecastWindow(now), start: startOfHour(now) };
  const hours = hoursIn(span);
  const layerIds = fields.map((field) => FIELDS[field].layerId);
  const frames = gridsOver(framesOver(ocean.frames, layerIds, span, now), bounds);
  const lattices = latticesOf(frames);
  const lats = cellStarts(lattices, rowAt, square.south);
  const lons = cellStarts(lattices, colAt, square.west);
  const view: RasterView = {
    bounds,
    width: lons.length,
    height: lats.length,
    isHalfSize: false,
    // So that every layer is read at its finest level.
    fullWidth: Infinity,
    latitudes: Float64Array.from(lats),
    longitudes: Float64Array.from(lons),
  };
  const openGrids = createGridOpener(lats.length * lons.length * Uint16Array.BYTES_PER_ELEMENT);

  async function readSteady(field: FieldId): Promise<SquareField> {
    const scope = { ocean, view, now, isOffline: false };
    const [{ band, codes }] = await readGrids(openGrids, scope, [{ field }]);
    return {
      seriesCount: codeCount(band),
      seriesOfCell: codes,
      valuesOf: (code) => Float64Array.of(dequantize(band, code)),
    };
  }

  /** Reads a forecast once in each of its own cells, which span many of the square's. */
  async function readForecast(field: FieldId): Promise<SquareField> {
    const { layerId } = FIELDS[field];
    const runs = frames.filter((frame) => frame.layerId === layerId);
    const rows = groupByCell(lats, latticesOf(runs), rowAt);
    const cols = groupByCell(lons, latticesOf(runs), colAt);
    const windows = runs.map((run) => cellWindow(run, 0, view));
    const tiles = await ocean.loadTiles(
      windows.flatMap((window) => window.tiles.map(({ id }) => id)),
    );
    const places = windows.map((window) =>
      rows.starts.flatMap((lat) =>
        cols.starts.map((lon) => {
          const row = rowAt(window.lattice, lat) - window.firstRow;
          const col = colAt(window.lattice, lon) - window.firstCol;
          const isInside = row >= 0 && row < window.rows && col >= 0 && col < window.cols;
          const isOwn = isOwnedBy(window.frame.regionId, { lat, lon });
          return { cell: isInside ? row * window.cols + col : -1, isOwn };
        }),
      ),
    );

    const seriesCount = rows.starts.length * cols.starts.length;
    const values = new Float64Array(seriesCount * hours.length).fill(NaN);
    hours.forEach((time, hour) => {
      for (const run of framesAt(runs, layerId, time, now)) {
        const window = windows[runs.indexOf(run)];
        const cells = new Float64Array(window.rows * window.cols).fill(NaN);
        blendSteps(window, tiles, field, time, cells);
        places[runs.indexOf(run)].forEach(({ cell, isOwn }, series) => {
          const at = series * hours.length + hour;
          if (cell < 0 || Number.isNaN(cells[cell])) return;
          if (isOwn || Number.isNaN(values[at])) values[at] = cells[cell];
        });
      }
    });

    const seriesOfCell = new Uint32Array(lats.length * lons.length);
    for (let row = 0, cell = 0; row < lats.length; row++) {
      const first = rows.groupOf[row] * cols.starts.length;
      for (let col = 0; col < lons.length; col++) seriesOfCell[cell++] = first + cols.groupOf[col];
    }
    return {
      seriesCount,
      seriesOfCell,
      valuesOf: (series) => values.subarray(series * hours.length, (series + 1) * hours.length),
    };
  }

  const readField = (field: FieldId) =>
    LAYERS[FIELDS[field].layerId].kind === "forecast" ? readForecast(field) : readSteady(field);
  return { rows: lats.length, cols: lons.length, hours, lattices, readField };
}

/** The frames' lattices. Where regions meet, each is also one cell, since its edge cuts others. */
function latticesOf(frames: GridFrame[]): Geometry[] {
  const regions = uniq(frames.flatMap(({ regionId }) => ownBoundsOf(regionId) ?? []));
  const edges =
    regions.length > 1 ? regions.map((own) => cellsOver(own, { rows: 1, cols: 1 })) : [];
  return uniqBy([...frames.map(({ geometry }) => geometry), ...edges], (lattice) =>
    JSON.stringify(lattice),
  );
}

/**
 * The sorted coordinates within one degree at which a cell of any lattice starts, with the degree
 * itself first.
 */
function cellStarts(lattices: Geometry[], cellAt: typeof rowAt, degree: number): number[] {
  const starts = [degree];
  for (const lattice of lattices) {
    for (let cell = cellAt(lattice, degree); cell < cellAt(lattice, degree + 1); cell++) {
      // Bisected to the last bit, because a typed position often lies right on an edge.
      let [before, within] = [degree, degree + 1];
      for (let step = 0; step < 64; step++) {
        const middle = (before + within) / 2;
        if (cellAt(lattice, middle) > cell) within = middle;
        else before = middle;
      }
      starts.push(within);
    }
  }
  return starts.sort((a, b) => a - b);
}

/** Groups sorted latitudes or longitudes by the cell of the lattices that they lie in. */
function groupByCell(degrees: number[], lattices: Geometry[], cellAt: typeof rowAt) {
  const starts: number[] = [];
  const groupOf = degrees.map((at, index) => {
    const isInNextCell = (lattice: Geometry) =>
      cellAt(lattice, at) > cellAt(lattice, degrees[index - 1]);
    if (index === 0 || lattices.some(isInNextCell)) starts.push(at);
    return starts.length - 1;
  });
  return { starts, groupOf };
}
