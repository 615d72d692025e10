import { HOUR_MS, MINUTE_MS } from "@core/time";
import { timeInName } from "@functions/feeds/servers/paths";
import { DateTime } from "luxon";
import { gzipSync } from "node:zlib";
import { type NamedArray, writeNetcdf4 } from "./arrays";
import { packField, writeGrib } from "./grib";
import {
  type Answer,
  axisBetween,
  dailyTimes,
  fill,
  isCloudy,
  once,
  timesEvery,
  TRUTH,
  type Truth,
  type World,
} from "./world";

/** Far fewer than the real thousand, so that lists run to several pages. */
const KEYS_PER_PAGE = 100;

const format = (time: number, pattern: string) =>
  DateTime.fromMillis(time, { zone: "utc" }).toFormat(pattern);

const bucket =
  (keysAt: (now: number) => string[], file: Answer): Answer =>
  (address, world) => {
    const keys = once(world, keysAt, () => keysAt(world.now));
    if (!address.startsWith("/?"))
      return keys.includes(address.slice(1)) ? file(address, world) : 404;
    const query = Object.fromEntries(new URLSearchParams(address.slice(1)));
    const found = keys.filter((key) => key.startsWith(query.prefix) && key > query["start-after"]);
    const page = found
      .slice(0, KEYS_PER_PAGE)
      .map((key) => `<Contents><Key>${key}</Key></Contents>`);
    const isTruncated = `<IsTruncated>${found.length > page.length}</IsTruncated>`;
    return `<?xml version="1.0"?><ListBucketResult>${isTruncated}${page.join("")}</ListBucketResult>`;
  };

const RADAR_DOMAINS = {
  ALASKA: { south: 50, north: 72, west: -176, east: -126, step: 0.01 },
  CONUS: { south: 20, north: 55, west: -130, east: -60, step: 0.01 },
  HAWAII: { south: 15, north: 26, west: -164, east: -151, step: 0.005 },
};
type RadarDomain = keyof typeof RADAR_DOMAINS;
const SCAN_KEY =
  "'MergedBaseReflectivityQC_00.50/'yyyyMMdd'/MRMS_00.50_'yyyyMMdd-HHmmss'.grib2.gz'";

const scanKeys = (now: number) =>
  timesEvery(2 * MINUTE_MS, now - 4 * HOUR_MS, now - 3 * MINUTE_MS)
    .map((time) => format(time + 20_000, SCAN_KEY))
    .flatMap((key) => Object.keys(RADAR_DOMAINS).map((domain) => `${domain}/${key}`));

/** No coverage in the west, rain in the north, and a single strong pixel in the clear air. */
export const STORM_CORE = { lat: 46.205, lon: -124.495, dbz: 60 };

function packScan(domain: RadarDomain, { extent, distort, shift }: World) {
  const { south, north, west, east, step } = { ...RADAR_DOMAINS[domain], ...extent };
  const lats = axisBetween(north - step / 2, south + step / 2, step);
  const lons = axisBetween(west + 360 + step / 2, east + 360 - step / 2, step);
  const values = fill(lats, lons, (lat, lon) => {
    if (lon < -124.9 && lon > -135) return -999;
    if (lat > 46.4 && lat < 48) return distort(TRUTH.dbz(lat, lon));
    const isCore = Math.abs(lat - STORM_CORE.lat) + Math.abs(lon - STORM_CORE.lon) < 0.001;
    return isCore ? STORM_CORE.dbz : lat < 46.1 && lat > 46 ? -12 : -99;
  });
  const reportedLats = lats.map((lat) => lat + shift);
  return packField("png", reportedLats, lons, values);
}

export const mrms = bucket(scanKeys, async (address, world) => {
  const run = timeInName(address, /_(\d{8}-\d{6})/, "yyyyMMdd-HHmmss");
  const domain = address.split("/")[1] as RadarDomain;
  const scan = await once(world, domain, () => packScan(domain, world));
  return gzipSync(writeGrib(scan, { parameter: "209.11.0", level: 500, run, hour: 0 }));
});

const FLASH_FILE_MS = 20_000;

const flashKeys = (now: number) =>
  timesEvery(FLASH_FILE_MS, now - HOUR_MS, now - MINUTE_MS).map((start) => {
    const [from, to] = [start, start + FLASH_FILE_MS].map((t) => format(t, "yyyyoooHHmmss'0'"));
    return `GLM-L2-LCFA/${format(start, "yyyy/ooo/HH")}/OR_GLM-L2-LCFA_G18_s${from}_e${to}_c${to}.nc`;
  });

/** Late enough in its file that the offset overflows a signed 16-bit number. */
export const FLASH = { lat: 46.5, lon: -124.5, second: 15 };

/** The first file of each minute has FLASH, a doubtful flash and a far one. The others are empty. */
export const glm = bucket(flashKeys, (address, { distort }) => {
  const start = timeInName(address, /_s(\d{13})/, "yyyyoooHHmmss");
  const count = start % MINUTE_MS === 0 ? 3 : 0;
  const column = (name: string, type: NamedArray["type"], values: number[], attributes = {}) => ({
    name,
    type,
    attributes,
    axes: { number_of_flashes: count },
    values: values.slice(0, count),
  });
  const scale = 0.0003814756;
  return writeNetcdf4([
    column("flash_lat", "Float32", [distort(FLASH.lat), 46.25, 10]),
    column("flash_lon", "Float32", [FLASH.lon, -124.25, -84]),
    column("flash_quality_flag", "Int16", [0, 3, 0]),
    column("flash_time_offset_of_first_event", "Int16", [(FLASH.second + 5) / scale, 0, 0], {
      _Unsigned: "true",
      scale_factor: scale,
      add_offset: -5,
      units: `seconds since ${format(start, "yyyy-MM-dd HH:mm:ss.SSS")}`,
    }),
  ]);
});

const granuleKeys = (now: number) =>
  dailyTimes(now, 21, 10)
    .flatMap((time) => [time, time + 85_000, time + 170_000])
    .map((time) =>
      format(time, "'VR2UCW_WC05_chlora_nc/'yyyy/MM/dd'/OC_n21_s'yyyyMMddHHmmss'0_e0_c0.nc'"),
    );

const FLAGS = "ATMFAIL LAND HIGLINT TURBIDW CLOUD CHLFAIL CLDSHDSTL NAVFAIL".split(" ");
const bitOf = (flag: string) => 1 << FLAGS.indexOf(flag);

function writeGranule({ extent, distort, shift }: World, degreesSouth: number) {
  const { south, north, west, east } = extent ?? { south: 36, north: 47, west: -140, east: -115 };
  const lats = [north - degreesSouth];
  for (let lat = lats[0]; lat > south - degreesSouth; lats.push(lat))
    lat -= 0.00749 * Math.cos((lat * Math.PI) / 180);
  const lons = axisBetween(west, east, 0.00749);
  const axes = { rows: lats.length, cols: lons.length };
  const layer = (name: string, type: NamedArray["type"], truth: Truth, attributes?: object) => ({
    name,
    type,
    attributes: { ...attributes },
    axes: attributes ? { time: 1, altitude: 1, ...axes } : axes,
    values: fill(lats, lons, truth),
  });
  return writeNetcdf4([
    layer("latitude", "Float32", (lat, lon) => lat + shift * (lon - west)),
    layer("longitude", "Float32", (_, lon) => lon),
    layer("chlor_a", "Float32", (lat, lon) => distort(TRUTH.chlorophyll(lat, lon)), {
      units: "mg m^-3",
    }),
    layer("l2_flags", "Int32", (lat) => bitOf(isCloudy(lat) ? "CLOUD" : "TURBIDW"), {
      flag_meanings: FLAGS.join(" "),
      flag_masks: Int32Array.from(FLAGS, bitOf),
    }),
  ]);
}

/** The last of each day's three granules lies far to the south. */
export const granules = bucket(granuleKeys, (address, world) => {
  const degreesSouth = address.includes("210250") ? 30 : 0;
  return once(world, `granule ${degreesSouth}`, () => writeGranule(world, degreesSouth));
});
