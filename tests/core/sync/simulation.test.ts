import fc from "fast-check";
import { History } from "./history";

const WEIGHTS = {
  create: 4,
  import: 1,
  edit: 12,
  delete: 2,
  record: 2,
  sync: 7,
  "lose request": 3,
  "lose reply": 3,
  "delay reply": 3,
  repeat: 5,
  crash: 2,
  "fill disk": 1,
  "free disk": 4,
  restart: 3,
  load: 2,
};

/** Plays seeded histories, each checked at its end, and counts what happened in them. */
async function playHistories(count: number, weights: Record<string, number>) {
  const step = fc.record({
    action: fc.constantFrom(
      ...Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)),
    ),
    side: fc.nat(1),
    pick: fc.nat(1000),
  });
  const played = { histories: 0, faults: 0, writes: 0, deletions: 0, restores: 0 };
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.array(step, { minLength: 20, maxLength: 80, size: "max" })),
      async (steps) => {
        const history = new History();
        for (const one of steps) await history.play(one);
        await history.settleAndCheck();
        played.histories++;
        played.faults += history.faults;
        played.writes += history.winners.size;
        played.deletions += history.deleted.size;
        played.restores += history.restores;
      },
    ),
    { seed: 2027, numRuns: count },
  );
  expect(played.histories).toBe(count);
  return played;
}

test("1,000 histories of two phones lose, double and bring back nothing", async () => {
  const { faults, writes, deletions } = await playHistories(1000, WEIGHTS);
  expect(Math.min(faults, writes, deletions)).toBeGreaterThan(1000);
}, 180_000);

test("restored backup: 500 histories with restores lose, double and bring back nothing", async () => {
  const weights = { ...WEIGHTS, sync: 14, "back up": 2, restore: 3 };
  const { writes, deletions, restores } = await playHistories(500, weights);
  expect(Math.min(writes, deletions, restores)).toBeGreaterThan(400);
}, 180_000);
