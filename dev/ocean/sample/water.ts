import type { LatLon } from "@core/geo";
import type { Region } from "@core/geo/regions";
import { lerp, ramp } from "@core/util/math";
import { memoize } from "es-toolkit/function";
import { awayFromWestCoast, usual } from "./climate";
import { eddyHeightM } from "./eddies";
import { streamHeightM } from "./gulfStream";
import { edge, interpolate } from "./shapes";
import { isNorthwest, regionOf, type Sheet, sheetOf, widen } from "./sheets";
import { survey } from "./survey";
import { stirredWaterAt } from "./waterMasses";

/** In the order of `propertiesAt`. */
const PROPERTIES = { celsius: 0, chlorophyll: 1, salinity: 2, upwelled: 3 };

function propertiesAt(point: LatLon, sheet: Sheet): number[] {
  const { celsius, logChlorophyll, salinity, upwelled } = stirredWaterAt(point, sheet);
  return [celsius, Math.exp(Math.LN10 * logChlorophyll), salinity, upwelled];
}

/** A region's water at the start, with a few cells to spare for the slide wherever its sheet has them. */
const surfaceOf = memoize((region: Region) => {
  const sheet = sheetOf(region);
  const spare = widen(region.bounds, 3 * sheet.step);
  const { north, west } = isNorthwest(region) ? sheet.bounds : spare;
  return survey({ ...spare, north, west }, sheet.step, (point) => propertiesAt(point, sheet));
});

/** A property of the surface water, so many hours after the start. The pattern slides slowly south. */
export function waterAt(property: keyof typeof PROPERTIES, point: LatLon, hours: number): number {
  const region = regionOf(point);
  const index = PROPERTIES[property];
  const from = { lat: point.lat + 0.0008 * hours, lon: point.lon };
  const slid = interpolate(surfaceOf(region)[index], from);
  return Number.isNaN(slid) ? propertiesAt(point, sheetOf(region))[index] : slid;
}

/**
 * The temperature by depth. Below a mixed layer that upwelling thins, the water cools to that of
 * the deep. Where the sea stands high, the warmth reaches deeper.
 */
export function celsiusByDepth(point: LatLon, hours: number): (meters: number) => number {
  const atSurface = waterAt("celsius", point, hours);
  const away = awayFromWestCoast(point);
  const raisedM = streamHeightM(point) + eddyHeightM(point);
  const westMixedM = lerp(38, 26, waterAt("upwelled", point, hours));
  const westWarmth = lerp(8.2, 4.7, ramp(point.lat, 33, 44));
  const mixedLayerM = lerp(westMixedM, usual("mixedLayerM", point), away) + 35 * raisedM;
  const deepWarmth = lerp(westWarmth, usual("deepWarmth", point), away) + 9 * raisedM;
  return (meters) =>
    lerp(atSurface, 3.6 + deepWarmth * Math.exp(-meters / 520), edge(meters, mixedLayerM, 20));
}
