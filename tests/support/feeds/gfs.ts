import { type Bounds, boundsContain } from "@core/geo";
import { HOUR_MS } from "@core/time";
import { timeInName } from "@functions/feeds/servers/paths";
import { packField, writeGrib } from "./grib";
import type { Packing } from "./gribPacking";
import { type Answer, axisBetween, fill, once, TRUTH, type Truth, type World } from "./world";

type Field = [indexName: string, parameter: string, level: number, truth: Truth];

interface Model {
  packing: Packing;
  step: number;
  extent: Bounds;
  /** The part of a full-size grid that has values: about as many as in a real file. */
  sea?: Bounds;
  fields: Field[];
}

const WIND: Model = {
  packing: "differences",
  step: 0.25,
  extent: { south: -90, north: 90, west: -360, east: -0.25 },
  fields: [
    ["GUST:surface", "0.2.22", 0, TRUTH.gust],
    ["UGRD:100 m above ground", "0.2.2", 100, TRUTH.gust],
    ["UGRD:10 m above ground", "0.2.2", 10, TRUTH.east],
    ["VGRD:10 m above ground", "0.2.3", 10, TRUTH.north],
  ],
};

/** Each train has a share of the total sea's height, period and direction, and none on land. */
const train = (numbers: Record<string, number>, level: number, share: number) =>
  Object.entries(numbers).map(([name, number], band): Field => {
    const truth = [TRUTH.height, TRUTH.period, TRUTH.direction][band];
    return [
      `${name}:surface`,
      `10.0.${number}`,
      level,
      (lat, lon) => (TRUTH.seabed(lat, lon) > 0 ? share * truth(lat, lon) : NaN),
    ];
  });

export const WAVE_SHARES = { waves: 1, windWaves: 0.5, swell: 0.8 };

const waves = (extent: Bounds, sea?: Bounds): Model => ({
  packing: "jpeg2000",
  step: 1 / 6,
  extent,
  sea,
  fields: [
    ...train({ HTSGW: 3, PERPW: 11, DIRPW: 10 }, 1, WAVE_SHARES.waves),
    ...train({ WVHGT: 5, WVPER: 6, WVDIR: 4 }, 1, WAVE_SHARES.windWaves),
    ...train({ SWELL: 8, SWPER: 9, SWDIR: 7 }, 2, 0.2),
    ...train({ SWELL: 8, SWPER: 9, SWDIR: 7 }, 1, WAVE_SHARES.swell),
  ],
});

/** The models by the name of their grid in a file's name. */
const MODELS: Record<string, Model> = {
  "pgrb2.0p25": WIND,
  "global.0p25": { ...waves(WIND.extent), step: 0.25 },
  "wcoast.0p16": waves(
    { south: 25, north: 50, west: -150, east: -110 },
    { south: 28, north: 51, west: -131, east: -115 },
  ),
  "atlocn.0p16": waves(
    { south: 0, north: 55, west: -100, east: -50 },
    { south: 22, north: 46, west: -98.5, east: -64.5 },
  ),
  "epacif.0p16": waves(
    { south: -20, north: 30, west: -230, east: -145 },
    { south: 10, north: 30, west: -177, east: -145 },
  ),
};

const modelAt = (address: string) => MODELS[/\.t\d\dz\.(\w+\.\w+)/.exec(address)?.[1] ?? ""];

function packModel({ packing, step, extent, sea, fields }: Model, world: World) {
  const { south, north, west, east } = extent;
  // Only the NOMADS filter, which repacks simply, puts the south first.
  const lats = axisBetween(north, south, step);
  if (packing === "simple") lats.reverse();
  const lons = axisBetween(west + 360, east + 360, step);
  const reportedLats = lats.map((lat) => lat + world.shift);
  const packed = fields.map(([, , , truth]) => {
    const values = fill(lats, lons, (lat, lon) =>
      !sea || boundsContain(sea, { lat, lon }) ? truth(lat, lon) : NaN,
    );
    return packField(packing, reportedLats, lons, values.map(world.distort));
  });
  return Promise.all(packed);
}

async function recordsAt(address: string, model: Model, world: World) {
  const run = timeInName(address, /gfs\.(\d{8}\/\d\d)\//, "yyyyMMdd/HH");
  const hour = Number(/\.f(\d{3})\b/.exec(address)?.[1]);
  if (!(run + 4.5 * HOUR_MS <= world.now)) return null;
  if (hour > 120 && hour % 3 !== 0) return null;
  const isFilled = hour <= (world.lastFilledHour ?? Infinity);
  const packed = await once(world, JSON.stringify([model, isFilled]), () =>
    packModel(model, isFilled ? world : { ...world, distort: () => NaN }),
  );
  return model.fields.map(([, parameter, level], index) =>
    writeGrib(packed[index], { parameter, level, run, hour }),
  );
}

export const gfsFiles: Answer = async (address, world) => {
  const cut = world.extent && { extent: world.extent, sea: undefined };
  const records = await recordsAt(address, { ...modelAt(address), ...cut }, world);
  if (!records) return 404;
  if (!address.endsWith(".idx")) return Buffer.concat(records);
  let offset = 0;
  const lines = records.map(({ length }, index) => {
    offset += length;
    return `${index + 1}:${offset - length}:d=2027010100:${WIND.fields[index][0]}:anl:\n`;
  });
  return lines.join("");
};

export const nomadsFilter: Answer = async (address, world) => {
  const query = new URLSearchParams(address);
  const [south, north, left, right] = ["bottomlat", "toplat", "leftlon", "rightlon"].map((name) =>
    Number(query.get(name)),
  );
  const extent = { south, north, west: left - 360, east: right - 360 };
  const model: Model = { ...modelAt(address), extent, packing: "simple" };
  const records = await recordsAt(address, model, world);
  if (!records) return "<html><body>Data file is not present</body></html>";
  const isAsked = ([indexName]: Field) => {
    const [name, level] = indexName.replaceAll(" ", "_").split(":");
    return query.has(`var_${name}`) && (query.has("all_lev") || query.has(`lev_${level}`));
  };
  return Buffer.concat(records.filter((_, index) => isAsked(model.fields[index])));
};
