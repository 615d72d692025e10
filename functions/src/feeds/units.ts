import { KNOTS_PER_MPS } from "@core/geo";
import type { Grid } from "@core/geo/grid";
import { type LayerId, LAYERS } from "@core/ocean/layers";
import { FeedError } from "./failure";
import { mapGrid } from "./formats/plane";

/** Unit conversions. Each `from` matches a feed's spelling without case, spaces, "_" and "^". */
const CONVERSIONS = [
  { from: /^(degrees?|deg)?c(elsius)?$/, to: "°C" },
  { from: /^(degrees?)?k(elvin)?$/, to: "°C", offset: -273.15 },
  { from: /^m(eters?)?(s(econd)?-1|\/s(econd)?)$/, to: "kt", scale: KNOTS_PER_MPS },
  { from: /^mg(m-3|\/m3)$/, to: "mg/m³" },
  { from: /^(m-1|1\/m)$/, to: "1/m" },
  { from: /^(nm|nanometers?)$/, to: "nm" },
  { from: /^(psu|1e-3)$/, to: "PSU" },
  { from: /^m(eters?)?$/, to: "m" },
];

export function inLayerUnits(layerId: LayerId, { grid, units }: { grid: Grid; units: string }) {
  const { unit } = LAYERS[layerId];
  const spelling = units.toLowerCase().replace(/[\s_^]/g, "");
  const conversion = CONVERSIONS.find(({ from, to }) => to === unit && from.test(spelling));
  if (!conversion) throw new FeedError("changed-contract", `"${units}" is no measure of ${unit}`);
  const { scale = 1, offset = 0 } = conversion;
  return mapGrid(grid, (value) => value * scale + offset);
}
