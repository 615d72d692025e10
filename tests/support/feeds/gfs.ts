import type { Bounds } from "@core/geo";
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
const train = (numbers: number[], level: number, share: number) =>
  [TRUTH.height, TRUTH.period, TRUTH.direction].map((truth, band): Field => [
    "",
    `10.0.${numbers[band]}`,
    level,
    (lat, lon) => (lon > -136 && TRUTH.seabed(lat, lon) > 0 ? share * truth(lat, lon) : NaN),
  ]);

export const WAVE_SHARES = { waves: 1, windWaves: 0.5, swell: 0.8 };

const WAVES: Model = {
  packing: "jpeg2000",
  step: 1 / 6,
  extent: { south: 25, north: 50, west: -150, east: -110 },
  fields: [
    ...train([3, 11, 10], 1, WAVE_SHARES.waves),
    ...train([5, 6, 4], 1, WAVE_SHARES.windWaves),
    ...train([8, 9, 7], 2, 0.2),
    ...train([8, 9, 7], 1, WAVE_SHARES.swell),
  ],
};

function packModel({ packing, step, extent, fields }: Model, world: World) {
  const { south, north, west, east } = world.extent ?? extent;
  // Only the NOMADS filter, which repacks simply, puts the south first.
  const lats = axisBetween(north, south, step);
  if (packing === "simple") lats.reverse();
  const lons = axisBetween(west + 360, east + 360, step);
  const reportedLats = lats.map((lat) => lat + world.shift);
  const packed = fields.map(([, , , truth]) =>
    packField(packing, reportedLats, lons, fill(lats, lons, truth).map(world.distort)),
  );
  return Promise.all(packed);
}

async function recordsAt(address: string, model: Model, world: World) {
  const run = timeInName(address, /gfs\.(\d{8}\/\d\d)\//, "yyyyMMdd/HH");
  const hour = Number(/\.f(\d{3})\b/.exec(address)?.[1]);
  if (!(run + 4.5 * HOUR_MS <= world.now)) return null;
  if (hour > 120 && hour % 3 !== 0) return null;
  const isFilled = hour <= (world.lastFilledHour ?? Infinity);
  const packed = await once(world, `${model.packing} ${isFilled}`, () =>
    packModel(model, isFilled ? world : { ...world, distort: () => NaN }),
  );
  return model.fields.map(([, parameter, level], index) =>
    writeGrib(packed[index], { parameter, level, run, hour }),
  );
}

export const gfsFiles: Answer = async (address, world) => {
  const records = await recordsAt(address, address.includes("/wave/") ? WAVES : WIND, world);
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
  const records = await recordsAt(address, { ...WIND, packing: "simple" }, world);
  if (!records) return "<html><body>Data file is not present</body></html>";
  const isAsked = ([indexName]: Field) => {
    const [name, level] = indexName.replaceAll(" ", "_").split(":");
    return address.includes(`var_${name}=on`) && address.includes(`lev_${level}=on`);
  };
  return Buffer.concat(records.filter((_, index) => isAsked(WIND.fields[index])));
};
