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

const step = fc.record({
  action: fc.constantFrom(
    ...Object.entries(WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name)),
  ),
  side: fc.nat(1),
  pick: fc.nat(1000),
});

test("1,000 histories of two phones lose, double and bring back nothing", async () => {
  const played = { histories: 0, faults: 0, writes: 0, deletions: 0 };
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
      },
    ),
    { seed: 2027, numRuns: 1000 },
  );
  expect(played.histories).toBe(1000);
  expect(Math.min(played.faults, played.writes, played.deletions)).toBeGreaterThan(1000);
}, 180_000);
