import { type Bounds, boundsContain } from "@core/geo";
import { DAY_MS, HOUR_MS } from "@core/time";
import { axesOf, axisArray, type NamedArray, writeNetcdf3 } from "./arrays";
import {
  type Answer,
  axisBetween,
  dailyTimes,
  fill,
  isCloudy,
  orFill,
  timesEvery,
  TRUTH,
  type Truth,
} from "./world";

interface Dataset {
  variable: string;
  units?: string;
  truth: Truth;
  step: number;
  times?(now: number): number[];
  hasAltitude?: boolean;
  northFirst?: boolean;
  extent?: Bounds;
  /** A second variable that marks the cloudy cells, which then keep a value. */
  flag?: { name: string; good: number; bad: number };
}

const FILL = -999;
const SINCE_1970 = "seconds since 1970-01-01T00:00:00Z";

const viirs = (variable: string, units: string, truth: Truth, hour: number): Dataset => ({
  variable,
  units,
  truth,
  step: 0.0075,
  hasAltitude: true,
  northFirst: true,
  extent: { south: 0.00375, west: -142.38375, north: 59.99625, east: -52.39125 },
  times: (now) => dailyTimes(now, hour, 12),
});

const modis = (variable: string, units: string, truth: Truth): Dataset => ({
  variable,
  units,
  truth,
  step: 1 / 24,
  northFirst: true,
  times: (now) => dailyTimes(now, 12, 24),
});

const DATASETS: Record<string, Dataset> = {
  goes_west: {
    variable: "sea_surface_temperature",
    units: "degree_C",
    truth: TRUTH.sst,
    step: 0.02,
    northFirst: true,
    flag: { name: "quality_level", good: 5, bad: 3 },
    times: (now) => timesEvery(HOUR_MS, now - 5 * DAY_MS, now - 2 * HOUR_MS),
  },
  goes19SSThourly: {
    variable: "sst",
    units: "degree_C",
    truth: TRUTH.sst,
    step: 0.02,
    times: (now) => timesEvery(HOUR_MS, now - 5 * DAY_MS, now - 5 * HOUR_MS),
  },
  jplMURSST41: {
    variable: "analysed_sst",
    units: "degree_C",
    truth: TRUTH.sst,
    step: 0.01,
    flag: { name: "mask", good: 1, bad: 2 },
    times: (now) => dailyTimes(now, 9, 29),
  },
  noaacwBLENDEDsstDaily: {
    variable: "analysed_sst",
    units: "kelvin",
    step: 0.05,
    truth: (lat, lon) => TRUTH.sst(lat, lon) + 273.15,
    times: (now) => dailyTimes(now, 12, 24),
  },
  noaacwN21VIIRSchlaSectorUSDaily: viirs("chlor_a", "mg m^-3", TRUTH.chlorophyll, 19),
  noaacwN20VIIRSchlaSectorUSDaily: viirs("chlor_a", "mg m^-3", TRUTH.chlorophyll, 19.5),
  noaacwN21VIIRSkd490NSWUSDaily: viirs("kd_490", "m^-1", TRUTH.clarity, 19),
  noaacwN20VIIRSkd490NSWUSDaily: viirs("kd_490", "m^-1", TRUTH.clarity, 19.5),
  noaacwN20VIIRSchlaDaily: {
    ...modis("chlor_a", "mg m^-3", TRUTH.chlorophyll),
    step: 0.0375,
    hasAltitude: true,
  },
  erdMH1chla1day_R2022NRT: modis("chlorophyll", "mg m-3", TRUTH.chlorophyll),
  erdMH1kd4901day_R2022NRT: modis("Kd_490", "m-1", TRUTH.clarity),
  noaacwBLENDEDsshDaily: {
    variable: "sla",
    units: "m",
    truth: TRUTH.seaHeight,
    step: 0.25,
    times: (now) => dailyTimes(now, 0, 30),
  },
  // As on PFEG, `z` has no units.
  ETOPO_2022_v1_15s: {
    variable: "z",
    step: 1 / 240,
    truth: (lat, lon) => -TRUTH.seabed(lat, lon),
  },
};

/** Like the real server, it refuses a request that does not fit the dataset's axes. */
export const erddap =
  (longitudes: "signed" | "eastOnly"): Answer =>
  (address, world) => {
    const [, id, ending, query] = /^\/griddap\/(\w+)\.(\w+)\?(.*)/.exec(address) ?? [];
    const dataset = DATASETS[id];
    if (!dataset) return 404;
    const { variable, units, truth, step, flag, extent } = dataset;
    const stamps = dataset.times?.(world.now).map((t) => new Date(t).toJSON().replace(".000", ""));
    if (ending === "json") return JSON.stringify({ table: { rows: stamps?.map((t) => [t]) } });

    const asked = [...query.split(",")[0].matchAll(/\((.*?)\)/g)].map((match) => match[1]);
    const leading = [
      ...(stamps ? [axisArray("time", [Date.parse(asked[0]) / 1000], SINCE_1970)] : []),
      ...(dataset.hasAltitude ? [axisArray("altitude", [0])] : []),
    ];
    const edges = asked.slice(leading.length).map((edge) => Math.round(+edge / step) * step);
    if (!query.startsWith(`${variable}[`) || edges.length !== 4) return 400;
    if (edges[0] > edges[1] !== Boolean(dataset.northFirst)) return 400;
    if (edges[2] > 0 !== (longitudes === "eastOnly")) return 404;
    const [lat0, lat1, west, east] = asked.slice(leading.length).map(Number);
    const corners = [
      { lat: lat0, lon: west },
      { lat: lat1, lon: east },
    ];
    if (extent && !corners.every((corner) => boundsContain(extent, corner))) return 404;

    const lats = axisBetween(edges[0], edges[1], step);
    const lons = axisBetween(edges[2], edges[3], step);
    const reportedLats = lats.map((lat) => lat + world.shift);
    const axes = [...leading, axisArray("latitude", reportedLats), axisArray("longitude", lons)];
    const values = fill(lats, lons, (lat, lon) =>
      stamps && !flag && isCloudy(lat) ? FILL : orFill(world.distort(truth(lat, lon)), FILL),
    );
    const attributes = { ...(units && { units }), _FillValue: FILL };
    const arrays: NamedArray[] = [
      ...axes,
      { name: variable, type: "Float64", axes: axesOf(...axes), values, attributes },
    ];
    if (flag && query.includes(`,${flag.name}[`)) {
      const flags = fill(lats, lons, (lat) => (isCloudy(lat) ? flag.bad : flag.good));
      arrays.push({ name: flag.name, type: "Byte", axes: axesOf(...axes), values: flags });
    }
    return writeNetcdf3(arrays);
  };
