import { boundsAround } from "@core/geo";
import { openSampler } from "@core/ocean/sampling";
import { packFrames, packTileIds, portsInReach, portsServing } from "@core/offline";
import { frameOf, NOW, oceanOf } from "@tests/support/ocean";

const namesOf = (ports) => ports.map(({ name }) => name);

test("one port stands for each entrance, and none that is near only overland", () => {
  expect(namesOf(portsInReach({ lat: 46.9, lon: -124.3 }))).toEqual([
    "Westport",
    "Tokeland",
    "Ilwaco",
    "La Push",
    "Nehalem Bay",
  ]);
  expect(namesOf(portsInReach({ lat: 48, lon: -125 }))).toContain("Neah Bay");
});

test("a pack far offshore holds the wind all the way to each harbor that serves it", async () => {
  const area = boundsAround([{ lat: 46.6, lon: -125.6 }], 15);
  // The tiles' edge runs between the area and the coast.
  const bounds = { south: 40, west: -141, north: 50, east: -120 };
  const ocean = oceanOf(frameOf("wind", [3, 4, 9], { step: 0.25, bounds }));
  const frames = packFrames(ocean.frames, area, NOW);
  const aboard: any = { frames, loadTiles: () => ocean.loadTiles(packTileIds(frames, area)) };
  const span = { start: NOW, end: NOW };
  const sampler = await openSampler(aboard, {
    fields: ["windSpeed"],
    area: bounds,
    span,
    now: NOW,
  });

  const ports = portsServing(area);
  expect(namesOf(ports)).toEqual(expect.arrayContaining(["La Push", "Westport", "Garibaldi"]));
  for (const { entrance } of ports)
    expect(sampler.sample("windSpeed", entrance, NOW).value).toBeCloseTo(5);
});
