// Long work on the phone runs in steps of a few milliseconds, so that taps are never kept waiting.

/** Called before each step with the share done. It may let the screen draw, or throw to stop the work. */
export type BeforeStep = (share: number) => Promise<void>;

/** How long work may go on before the screen gets its turn. Each turn given up costs about a frame. */
const TURN_MS = 20;
let turnStart = 0;

/** Lets the screen draw and take taps, unless it has only just done so. */
export async function yieldToScreen(): Promise<void> {
  if (Math.abs(Date.now() - turnStart) < TURN_MS) return;
  await new Promise<void>((resolve) => setTimeout(resolve));
  turnStart = Date.now();
}

/** For work that no screen waits on. */
export const NONSTOP: BeforeStep = async () => {};

/** Reports one phase of a job as the shares from `start` to `end` of the whole. */
export function phaseOf(beforeStep: BeforeStep, start: number, end: number): BeforeStep {
  return (share) => beforeStep(start + share * (end - start));
}

/** Reports one of a job's equal parts. */
export function partOf(beforeStep: BeforeStep, index: number, count: number): BeforeStep {
  return phaseOf(beforeStep, index / count, (index + 1) / count);
}

/** Goes through a list, `perStep` items at a time. */
export async function forEachInSteps<Item>(
  items: readonly Item[],
  perStep: number,
  beforeStep: BeforeStep,
  work: (item: Item, index: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += perStep) {
    await beforeStep(start / items.length);
    items.slice(start, start + perStep).forEach((item, index) => work(item, start + index));
  }
}

export async function mapInSteps<Item, Result>(
  items: readonly Item[],
  perStep: number,
  beforeStep: BeforeStep,
  convert: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachInSteps(items, perStep, beforeStep, (item, index) =>
    results.push(convert(item, index)),
  );
  return results;
}
