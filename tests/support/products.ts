import { buildGrid, geometryOver } from "@core/geo/grid";
import { TEST_BOUNDS } from "./ocean";

/** A product of one layer, from one `(center, time) => value` function, or one constant, per band. */
export function productOf(
  layerId,
  sourceTime,
  bands,
  { times = [sourceTime], step = 0.02, bounds = TEST_BOUNDS, source = "Test" } = {},
) {
  const steps = times.map((time) => ({
    time,
    bands: bands.map((band) =>
      buildGrid(geometryOver(bounds, step), (at) =>
        typeof band === "number" ? band : band(at, time),
      ),
    ),
  }));
  return { key: `${source} ${sourceTime}`, source, sourceTime, layers: { [layerId]: steps } };
}

/** A feed that yields each product that is not stored, and throws each error. */
export const feedOf = (id, ...offers) => ({
  id,
  async *read({ stored }) {
    for (const offer of offers) {
      if (offer instanceof Error) throw offer;
      if (!stored.some(({ key }) => key === offer.key)) yield offer;
    }
  },
});
