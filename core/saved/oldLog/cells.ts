import type { BeforeStep } from "../../util/steps";

export const CELLS_PER_STEP = 250;

/** The first of a column's cells that passes a test, looked for in steps. */
export async function findCell(
  cells: readonly string[],
  beforeStep: BeforeStep,
  test: (cell: string) => unknown,
): Promise<string | undefined> {
  for (let start = 0; start < cells.length; start += CELLS_PER_STEP) {
    await beforeStep(start / cells.length);
    const found = cells.slice(start, start + CELLS_PER_STEP).find(test);
    if (found !== undefined) return found;
  }
}
