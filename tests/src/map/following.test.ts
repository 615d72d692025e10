import { moveState, setMapMoving, setViewport, showPoint, viewState } from "@/map/camera";
import { followBoat, resumeFollowing, setClearBand } from "@/map/following";
import { positionState } from "@/map/position";
import { resetAccountState } from "@/services/accountState";
import { travel } from "@core/geo";
import { toScreen, zoomOf } from "@core/geo/viewport";
import { PHONE, viewAt } from "@tests/support/views";

const START = { lat: 46.7, lon: -125 };
const CLEAR = { top: 200, bottom: 560 };
let stop;

async function settle(viewport) {
  setMapMoving();
  await Promise.resolve();
  setViewport(viewport);
  await Promise.resolve();
}

/** Makes the move that the app has asked for, as the map does, and returns whether there was one. */
async function moveMap() {
  const { destination } = moveState;
  moveState.destination = null;
  if (destination) await settle({ ...PHONE, bounds: destination(viewState.viewport) });
  return destination !== null;
}

async function report(place, course = 0) {
  positionState.fix = { ...place, time: 0, accuracyM: 5, speedKt: 24, course };
  await Promise.resolve();
  return moveMap();
}

function isInClear(point) {
  const { x, y } = toScreen(viewState.viewport, point);
  return x > 0 && x < PHONE.width - 64 && y > CLEAR.top && y < CLEAR.bottom;
}

beforeEach(async () => {
  resetAccountState();
  await settle(viewAt({ lat: 44, lon: -124 }, 6));
  setClearBand(CLEAR.top, CLEAR.bottom);
  stop = followBoat();
  resumeFollowing();
  await report(START);
});
afterEach(() => stop());

test.each([0, 90, 180, 238])(
  "two hours at 24 kt on %d° keep the boat in view with at most 5 new views in 2,400 fixes",
  async (course) => {
    const views = new Set();
    for (let fix = 1; fix <= 2400; fix++) {
      const place = travel(START, course, fix / 50);
      if (await report(place, course)) views.add(viewState.viewport);
      expect(isInClear(place)).toBe(true);
    }
    expect(views.size).toBeGreaterThan(0);
    expect(views.size).toBeLessThanOrEqual(5);
  },
);

test("a pinch keeps the map on the boat at the new zoom, and a pan away frees it until asked", async () => {
  await settle(viewAt(travel(START, 90, 20), 12));
  await report(START);
  expect([isInClear(START), Math.round(zoomOf(viewState.viewport))]).toEqual([true, 12]);

  await settle(viewAt(travel(START, 90, 20), 12));
  expect(await report(START)).toBe(false);
  resumeFollowing();
  await moveMap();
  expect(isInClear(START)).toBe(true);
});

test("a place that the app is asked to show is not pulled away by the next fix", async () => {
  showPoint({ lat: 44.5, lon: -124.4 });
  await moveMap();
  expect(await report(START)).toBe(false);
});

test.each([0.2, 3, 15])("a new target %d nm off is shown with the boat", async (nm) => {
  const target = travel(START, 200, nm);
  resumeFollowing(target);
  await moveMap();
  expect([START, target].map(isInClear)).toEqual([true, true]);
});
