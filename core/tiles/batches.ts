import { inBatches } from "../collections";
import { LAYERS } from "../layers";
import { parseTileId } from "./pyramid";

/** Free tiles travel apart, so that their replies can be shared and a lapsed plan cannot refuse them. */
export function requestBatches(ids: readonly string[], size: number): string[][] {
  const isPremium = (id: string) => LAYERS[parseTileId(id)!.layerId].isPremium;
  return [false, true].flatMap((premium) =>
    inBatches(ids.filter((id) => isPremium(id) === premium).sort(), size),
  );
}
