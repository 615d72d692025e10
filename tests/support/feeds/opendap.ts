import { HOUR_MS } from "@core/time";
import { timeInName } from "@functions/feeds/servers/paths";
import {
  axesOf,
  axisArray,
  type NamedArray,
  writeDapBinary,
  writeDapText,
  writeDas,
  writeNetcdf4,
} from "./arrays";
import { type Answer, axisBetween, fill, isCloudy, orFill, TRUTH, type Truth } from "./world";

/** The coordinates of the first "[row:1:row][col:1:col]" in an address, or of a 2 × 2 corner. */
function boxIn(address: string, firstLat: number, latStep: number, firstLon: number) {
  const match = /\[(\d+):1:(\d+)\]\[(\d+):1:(\d+)\](?!\[)/.exec(address);
  const [row0, row1, col0, col1] = match?.slice(1).map(Number) ?? [0, 1, 0, 1];
  return {
    lats: axisBetween(row0, row1, 1).map((row) => firstLat + row * latStep),
    lons: axisBetween(col0, col1, 1).map((col) => firstLon + col * Math.abs(latStep)),
  };
}

const shifted = (lats: number[], shift: number) => lats.map((lat) => lat + shift);

export const acspo: Answer = (address, { now, distort, shift }) => {
  const time = timeInName(address, /^\/dodsC\/\w+\/(\d{4}\/\d{3})\//, "yyyy/ooo") + 12 * HOUR_MS;
  if (!(time + 16 * HOUR_MS <= now)) return 404;
  const { lats, lons } = boxIn(address, 89.99, -0.02, -179.99);
  const axes = [
    axisArray("time", [(time - Date.UTC(1981, 0)) / 1000], "seconds since 1981-01-01 00:00:00"),
    axisArray("lat", shifted(lats, shift)),
    axisArray("lon", lons),
  ];
  const arrays: NamedArray[] = [
    {
      name: "sea_surface_temperature",
      type: "Int16",
      axes: axesOf(...axes),
      values: fill(lats, lons, (lat, lon) =>
        orFill(Math.round(100 * distort(TRUTH.sst(lat, lon))), -32768),
      ),
      attributes: { units: "kelvin", scale_factor: 0.01, add_offset: 273.15, _FillValue: -32768 },
    },
    ...axes,
    {
      name: "quality_level",
      type: "Byte",
      axes: axesOf(...axes),
      values: fill(lats, lons, (lat) => (isCloudy(lat) ? 3 : 5)),
    },
  ];
  return address.endsWith(".das") ? writeDas(arrays) : writeDapText(arrays);
};

export const pace: Answer = (address, { now, distort, shift }) => {
  const day = timeInName(address, /PACE_OCI\.(\d{8})\..*\.nc\.dap\.nc4\?dap4\.ce=/, "yyyyMMdd");
  if (!(day + 30 * HOUR_MS <= now)) return 404;
  const { lats, lons } = boxIn(address, 89.979167, -1 / 24, -179.979167);
  const axes = [axisArray("lat", shifted(lats, shift)), axisArray("lon", lons)];
  const values = fill(lats, lons, (lat, lon) =>
    isCloudy(lat) ? -32767 : orFill(distort(TRUTH.wavelength(lat, lon)), -32767),
  );
  const attributes = { units: "nm", _FillValue: -32767 };
  return writeNetcdf4([
    { name: "avw", type: "Float32", axes: axesOf(...axes), values, attributes },
    ...axes,
  ]);
};

export const MODEL_DEPTHS = [
  0, 1, 2, 4, 6, 8, 10, 12, 15, 20, 25, 30, 35, 40, 45, 50, 60, 70, 80, 90, 100, 125, 150, 200, 250,
  300, 350, 400, 500, 600, 700, 800, 900, 1000, 1250, 1500, 2000, 2500, 3000, 4000, 5000,
];
const DRY = -99999;

export const temperatureAt =
  (depth: number): Truth =>
  (lat, lon) =>
    TRUTH.sst(lat, lon) - depth / 100;

export const wcofs: Answer = (address, { now, distort, shift, lastFilledHour = Infinity }) => {
  const [, folder] = /^\/\w+\/(.*)\/[^/]*$/.exec(address) ?? [];
  const run = timeInName(folder, /(\d{4}\/\d\d\/\d\d)$/, "yyyy/MM/dd") + 3 * HOUR_MS;
  const isPosted = run + 2 * HOUR_MS <= now;
  if (address.endsWith("catalog.xml")) {
    const last = `${folder}/wcofs.t03z.${folder.replace(/\D/g, "")}.regulargrid.f072.nc`;
    return `<catalog>${isPosted ? `<dataset urlPath="${last}"/>` : ""}</catalog>`;
  }
  const [, kind, step] = /regulargrid\.([nf])(\d{3})\.nc/.exec(address) ?? [];
  if (!isPosted || step === "000" || +step % 3 !== 0) return 404;

  const time = run + (kind === "f" ? +step : +step - 24) * HOUR_MS;
  const { lats, lons } = boxIn(address, 18.42, 0.04, -145.38);
  const isFilled = time <= run + lastFilledHour * HOUR_MS;
  const map = { ny: lats.length, nx: lons.length };
  const levels = MODEL_DEPTHS.slice(0, 1 + Number(/temp\[0\]\[0:1:(\d+)/.exec(address)?.[1] ?? 0));
  const coordinate = (name: string, truth: Truth): NamedArray => ({
    name,
    type: "Float64",
    axes: map,
    values: fill(lats, lons, truth),
  });
  function field(name: string, units: string, depths: number[], truth: (depth: number) => Truth) {
    const values = new Float32Array(depths.length * map.ny * map.nx);
    for (const [level, depth] of depths.entries()) {
      const wet = truth(depth);
      const cells = fill(lats, lons, (lat, lon) =>
        isFilled && depth < TRUTH.seabed(lat, lon) ? orFill(distort(wet(lat, lon)), DRY) : DRY,
      );
      values.set(cells, level * cells.length);
    }
    const axes = { time: 1, Depth: depths.length, ...map };
    return { name, type: "Float32" as const, axes, values, attributes: { units, _FillValue: DRY } };
  }
  const arrays = [
    axisArray("Depth", MODEL_DEPTHS, "m"),
    coordinate("Latitude", (lat) => lat + shift),
    coordinate("Longitude", (_, lon) => lon),
    axisArray("time", [(time - Date.UTC(2016, 0)) / 1000], "seconds since 2016-01-01 00:00:00"),
    field("u_eastward", "meters second-1", [0], () => TRUTH.current),
    field("v_northward", "meters second-1", [0], () => (lat, lon) => -2 * TRUTH.current(lat, lon)),
    field("temp", "Celsius", levels, temperatureAt),
    field("salt", "PSU", [0], () => TRUTH.salinity),
  ];
  if (address.endsWith(".das")) return writeDas(arrays);
  return writeDapBinary(arrays.filter(({ name }) => new RegExp(`[?,]${name}\\b`).test(address)));
};
