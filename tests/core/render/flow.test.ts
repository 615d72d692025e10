import { isAtSea } from "@core/chart";
import { boundsContain } from "@core/geo";
import { fromScreen } from "@core/geo/viewport";
import {
  advanceSwarm,
  arrowsOver,
  createSwarm,
  FLOW_IDS,
  FLOWS,
  flowView,
  MAX_PARTICLES,
  particleCount,
  PLACES_PER_POINT,
  readFlowField,
} from "@core/render/flow";
import { createGridOpener } from "@core/render/raster";
import { HOUR_MS } from "@core/time";
import { degreesApart, headingOf, lengthOf, marksOf } from "@tests/support/flowMarks";
import { scopeOf } from "@tests/support/images";
import { frameOf, NOW, oceanOf } from "@tests/support/ocean";
import { sum } from "es-toolkit/math";

const sized = (bounds) => ({ bounds, width: 390, height: 700 });
const OFFSHORE = sized({ south: 46.2, west: -125.8, north: 47.4, east: -124.8 });
const COAST = sized({ south: 46, west: -124.8, north: 48, east: -123.2 });
const TIMES = [NOW, NOW + HOUR_MS];
const FULL = { wind: 40, waves: 5, swell: 5, currents: 2 };
const STEADY = { wind: [20, -5, 25], waves: [2, 8, 280], swell: [3, 12, 270], currents: [1, 0.2] };

function fieldFrom(ocean, id, viewport, time = NOW) {
  const scope = scopeOf(ocean, { view: flowView(viewport) });
  return readFlowField(createGridOpener(1e7), scope, {
    flow: FLOWS[id],
    fullStrength: FULL[id],
    viewport,
    time,
  });
}

function fieldOf(id, bands, { viewport = OFFSHORE, time = NOW, ...frame }: any = {}) {
  return fieldFrom(
    oceanOf(frameOf(id, bands, { times: TIMES, step: 0.25, ...frame })),
    id,
    viewport,
    time,
  );
}

/** The paths of each of so many steps. */
function play(id, field, steps, count = 200) {
  const swarm = createSwarm(FLOWS[id], count, field.width, field.height);
  return Array.from({ length: steps }, () => advanceSwarm(swarm, field));
}

const arrowsOf = (id, field, place = 0, layerCount = 1) =>
  marksOf(arrowsOver(field, FLOWS[id], place, layerCount)[0]).filter((mark) => mark.length === 5);

describe.each([
  ["wind", "a northwesterly", [10, -10, 15], 135],
  ["wind", "a southerly", [0, 20, 25], 0],
  ["waves", "a sea from the west", [2, 8, 270], 90],
  ["swell", "a swell from the north", [2, 12, 360], 180],
  ["currents", "a set to the southwest", [-0.6, -0.6], 225],
])("%s: %s", (id, _name, bands, toward) => {
  test(`moves toward ${toward}°, and its mark points that way`, async () => {
    const field = await fieldOf(id, bands);
    const swarm = createSwarm(FLOWS[id], 1, field.width, field.height);
    advanceSwarm(swarm, field);
    const start = { x: 200, y: 350 };
    swarm.xs[0] = start.x * PLACES_PER_POINT;
    swarm.ys[0] = start.y * PLACES_PER_POINT;
    const steps = Array.from({ length: 40 }, () => advanceSwarm(swarm, field));

    const [[head, ...ends]] = marksOf(steps.at(-1)[0]);
    const mean = (axis) => sum(ends.map((end) => end[axis])) / ends.length;
    expect(degreesApart(headingOf(start, head), toward)).toBeLessThan(3);
    expect(degreesApart(headingOf({ x: mean("x"), y: mean("y") }, head), toward)).toBeLessThan(5);
  });

  test("has arrows that point the same way", async () => {
    const arrows = arrowsOf(id, await fieldOf(id, bands));
    expect(arrows.length).toBeGreaterThan(100);
    for (const [tail, tip] of arrows)
      expect(degreesApart(headingOf(tail, tip), toward)).toBeLessThan(3);
  });
});

test("a swell that veers through north never turns round between two cells", async () => {
  const field = await fieldOf("swell", [2, 12, ({ lon }) => (lon < -125.25 ? 345 : 15)]);
  const turns = arrowsOf("swell", field).map(([tail, tip]) =>
    degreesApart(headingOf(tail, tip), 180),
  );
  expect(Math.max(...turns)).toBeLessThan(17);
  expect(Math.min(...turns)).toBeLessThan(10);
});

test("the field is that of the hour asked for, and a stronger wind draws longer streaks", async () => {
  const rising = [(_point, time) => (time === NOW ? 8 : 32), 0, 40];
  const [breeze, gale] = await Promise.all(
    TIMES.map(async (time) => {
      const [heads] = play("wind", await fieldOf("wind", rising, { time }), 20).at(-1);
      return Math.max(...marksOf(heads).map(([head, tail]) => lengthOf(tail, head)));
    }),
  );
  expect(gale).toBeGreaterThan(2.5 * breeze);
});

test("a streak's echoes join end to end", async () => {
  for (const id of ["wind", "currents"]) {
    const echoes = play(id, await fieldOf(id, STEADY[id]), 60).at(-1);
    expect(echoes).toHaveLength(FLOWS[id].echoes);
    const [newer, older] = echoes.map(marksOf);
    const joined = newer.filter(([, tail]) => older.some(([head]) => lengthOf(tail, head) < 0.5));
    expect(joined.length).toBeGreaterThan(0.7 * newer.length);
  }
});

describe.each(FLOW_IDS)("%s", (id) => {
  function placesDrawn(field, viewport) {
    const paths = [
      ...play(id, field, 200, 60).map(([heads]) => heads),
      ...arrowsOver(field, FLOWS[id], 0, 1),
    ];
    return marksOf(paths.join(""))
      .flat()
      .map((point) => fromScreen(viewport, point));
  }

  test("draws nothing over a gap", async () => {
    const hole = { south: 46.5, west: -125.5, north: 47, east: -125 };
    const [first, ...rest] = STEADY[id];
    const field = await fieldOf(id, [
      (point) => (boundsContain(hole, point) ? NaN : first),
      ...rest,
    ]);
    const places = placesDrawn(field, OFFSHORE);
    expect(places.length).toBeGreaterThan(5000);
    expect(places.filter((place) => boundsContain(hole, place))).toEqual([]);
  });

  test("draws nothing inland, though the forecast covers it", async () => {
    const bounds = { south: 45, west: -126, north: 49, east: -122 };
    const places = placesDrawn(await fieldOf(id, STEADY[id], { viewport: COAST, bounds }), COAST);
    // A rock or a spit can be narrower than the field's cells.
    const isInland = ({ lat, lon }) =>
      [-0.01, 0.01].every(
        (off) => !isAtSea({ lat, lon: lon + off }) && !isAtSea({ lat: lat + off, lon }),
      );
    expect(places.length).toBeGreaterThan(2000);
    expect(places.filter(isInland)).toEqual([]);
  });

  test("draws nothing past the forecast, outside the regions or in a dead calm", async () => {
    const hawaii = sized({ south: 18, west: -161, north: 23, east: -154 });
    for (const field of [
      await fieldOf(id, STEADY[id], { time: NOW + 2 * HOUR_MS }),
      await fieldOf(id, STEADY[id], { viewport: hawaii }),
      await fieldOf(
        id,
        STEADY[id].map(() => 0),
      ),
    ]) {
      expect(placesDrawn(field, OFFSHORE)).toEqual([]);
    }
  });
});

test("particles read the tiles that the layer's colors do, and no others", async () => {
  const bounds = { south: 42, west: -130, north: 50, east: -124 };
  const ocean = oceanOf(frameOf("currents", STEADY.currents, { times: TIMES, step: 0.04, bounds }));
  const loadTiles = jest.spyOn(ocean, "loadTiles");
  for (const viewport of [OFFSHORE, sized(bounds)]) {
    await fieldFrom(ocean, "currents", viewport);
    const [forParticles] = loadTiles.mock.lastCall;
    await createGridOpener(1e7)(scopeOf(ocean, { viewport }), [{ field: "currentSpeed" }]);
    expect(loadTiles).toHaveBeenLastCalledWith(forParticles);
  }
});

test("the layers share one budget of particles on any screen", () => {
  const counts = FLOW_IDS.map((id) => particleCount(FLOWS[id], 4000 * 3000, FLOW_IDS.length));
  expect(sum(counts)).toBe(MAX_PARTICLES);
});

test("the arrows of several layers keep apart", async () => {
  const field = await fieldOf("wind", STEADY.wind);
  const [first, ...others] = [0, 1, 2, 3].map((place) => arrowsOf("wind", field, place, 4));
  const gaps = first.flatMap(([tail]) => others.flat().map(([other]) => lengthOf(tail, other)));
  expect(Math.min(...gaps)).toBeGreaterThan(30);
});

test.each([
  [5, 0],
  [15, 1],
  [25, 2],
  [60, 3],
])("tinted marks for %d kt of wind are all in step %d", async (knots, tint) => {
  const field = await fieldOf("wind", [knots, 0, knots]);
  const swarm = createSwarm(FLOWS.wind, 50, field.width, field.height, 4);
  const heads = advanceSwarm(swarm, field).slice(0, 4);
  for (const paths of [heads, arrowsOver(field, FLOWS.wind, 0, 1, 4)])
    expect(paths.flatMap((path, step) => (path ? step : []))).toEqual([tint]);
});
