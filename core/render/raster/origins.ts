import { isPassCurrent } from "../../ocean/sampling";
import { MOSAIC_PASS_PLANE, type Tile } from "../../ocean/tiles";
import { type BeforeStep, forEachInSteps } from "../../util/steps";
import { BLOCKS_PER_STEP } from "./cells";
import { areaOf, cutOut, overlapOf } from "./patches";
import { oncePer } from "./table";
import { blocksOf, type CellWindow } from "./window";

/** A pass, scan or forecast run that cells came from. */
export interface Origin {
  time: number;
  source: string;
}

/** Where a window's cells came from. Of a mosaic's passes, these are the current ones that show. */
export async function originsOf(
  window: CellWindow,
  tiles: ReadonlyMap<string, Tile>,
  now: number,
  beforeStep: BeforeStep,
): Promise<Origin[]> {
  const { frame } = window;
  if (frame.form !== "mosaic") return [{ time: frame.sourceTime, source: frame.source }];
  const current = frame.passes.filter(({ time }) => isPassCurrent(time, now));
  const unseen = new Set(current);
  const passOf = (code: number) => frame.passes[code - 1];
  await forEachInSteps(
    blocksOf(window, tiles),
    BLOCKS_PER_STEP,
    beforeStep,
    ({ tile, patch, block }) => {
      if (unseen.size === 0) return;
      const codes = tile.codesOf(block, MOSAIC_PASS_PLANE);
      if (!distinctCodes(codes).some((code) => unseen.has(passOf(code)))) return;
      const inView = overlapOf(block, patch);
      const shown = areaOf(inView) < codes.length ? cutOut(block, codes, inView) : codes;
      for (const code of distinctCodes(shown)) unseen.delete(passOf(code));
    },
  );
  return current.filter((pass) => !unseen.has(pass));
}

const distinctCodes = oncePer((codes: Uint16Array) => {
  const found = new Set<number>();
  for (let cell = 0, count = codes.length | 0, code = 0; cell < count; cell++) {
    if (codes[cell] !== code) found.add((code = codes[cell]));
  }
  return [...found];
});
