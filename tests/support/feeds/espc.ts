import { HOUR_MS } from "@core/time";
import { axesOf, axisArray, type NamedArray, writeNetcdf3 } from "./arrays";
import { MODEL_DEPTHS, temperatureAt } from "./opendap";
import { type Answer, axisBetween, dailyTimes, fill, timesEvery, TRUTH, type Truth } from "./world";

const DEPTHS = MODEL_DEPTHS.filter((depth) => depth !== 1);
const RUN_HOURS = 192;
const STEP_MS = 3 * HOUR_MS;

const VARIABLES: Record<string, { units: string; clock: string; at(depth: number): Truth }> = {
  water_u: { units: "m/s", clock: "time", at: () => TRUTH.current },
  water_v: { units: "m/s", clock: "time1", at: () => (lat, lon) => -2 * TRUTH.current(lat, lon) },
  water_temp: { units: "degC", clock: "time", at: temperatureAt },
  salinity: {
    units: "psu",
    clock: "time",
    at: (depth) => (lat, lon) => TRUTH.salinity(lat, lon) + depth / 1000,
  },
};

const postedRuns = (now: number) => dailyTimes(now, 12, 22);

export const espcCatalog: Answer = (address, { now }) => {
  const [, , name] = address.split("/");
  const runs = postedRuns(now).map((run) => new Date(run).toJSON().replace(".000", ""));
  return `<catalog>${runs.map((run) => `<dataset urlPath="${name}/runs/${name}_RUN_${run}"/>`).join("")}</catalog>`;
};

/** Like the real service, it answers in longitudes to 360, and sends only the steps that it has. */
export const espcSubsets: Answer = (address, world) => {
  const [, stamp, search] = /_RUN_(.*)\?(.*)/.exec(address) ?? [];
  const query = new URLSearchParams(search);
  const run = Date.parse(stamp);
  const posted = postedRuns(world.now);
  if (!posted.includes(run)) return 404;

  const hours = run === posted.at(-1) ? (world.lastPostedHour ?? RUN_HOURS) : RUN_HOURS;
  const [start, end] = ["time_start", "time_end"].map((name) => Date.parse(query.get(name) ?? ""));
  const times = timesEvery(STEP_MS, Math.max(start, run), Math.min(end, run + hours * HOUR_MS));
  if (times.length === 0)
    return { status: 400, body: "Requested time range does not intersect actual time range" };

  const axisOf = (low: string, high: string, step: number, offset = 0) => {
    const [first, last] = [low, high].map(
      (side) => Math.round((Number(query.get(side)) + offset) / step) * step,
    );
    return axisBetween(first, last, step);
  };
  const lats = axisOf("south", "north", 0.04);
  const lons = axisOf("west", "east", 0.08, 360);
  const depths = query.has("vertCoord") ? [Number(query.get("vertCoord"))] : DEPTHS;
  const space = [
    axisArray("depth", depths, "m"),
    axisArray(
      "lat",
      lats.map((lat) => lat + world.shift),
    ),
    axisArray("lon", lons),
  ];
  const clockNamed = (name: string) =>
    axisArray(
      name,
      times.map((time) => (time - posted[0]) / HOUR_MS),
      `hours since ${new Date(posted[0]).toJSON()}`,
    );

  const fields = query.getAll("var").map((name): NamedArray => {
    const { units, clock, at } = VARIABLES[name];
    const maps = times.flatMap((time) =>
      depths.map((depth) => {
        const isFilled = time <= run + (world.lastFilledHour ?? Infinity) * HOUR_MS;
        const truth = at(depth);
        return fill(lats, lons, (lat, lon) =>
          isFilled && depth < TRUTH.seabed(lat, lon) ? world.distort(truth(lat, lon)) : NaN,
        );
      }),
    );
    const values = new Float32Array(maps.length * maps[0].length);
    maps.forEach((map, index) => values.set(map, index * map.length));
    return {
      name,
      type: "Float32",
      axes: axesOf(clockNamed(clock), ...space),
      values,
      attributes: { units },
    };
  });
  return writeNetcdf3([...fields, clockNamed("time"), clockNamed("time1"), ...space]);
};
