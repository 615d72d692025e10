import { positionState } from "@/map/position";
import { resetAccountState } from "@/services/accountState";
import { storedStatesLoaded } from "@/services/storedState";
import { steeringState } from "@/services/storedStates";
import { leaveHelm, openHelm } from "@/steering";
import { followOuting } from "@/steering/outing";
import { bearingTo, distanceNm, travel } from "@core/geo";
import { HOUR_MS } from "@core/time";
import { providePhone } from "@tests/support/phone";

const AT_HOME = { lat: 47.04, lon: -122.8 };
const AT_SEA = { lat: 46.72, lon: -124.95 };
const ASTORIA_BRIDGE = [
  { lat: 46.187, lon: -123.848 },
  { lat: 46.242, lon: -123.876 },
];
const FIX_MS = 10_000;

const phone = providePhone();
let stop;

beforeEach(async () => {
  await storedStatesLoaded();
  resetAccountState();
  stop = followOuting();
});
afterEach(() => stop());

/** Moves the phone for a while, and returns every state that the helm was in. */
async function move(from, speedKt, minutes, course = 0) {
  const states = new Set();
  for (let ms = 0; ms <= minutes * 60_000; ms += FIX_MS) {
    phone.now += FIX_MS;
    const place = travel(from, course, (speedKt * ms) / HOUR_MS);
    positionState.fix = { ...place, time: phone.now, accuracyM: 5, speedKt, course };
    await Promise.resolve();
    states.add(steeringState.helm);
  }
  return [...states];
}

test("the helm comes on under way, stays on through a stop, and goes off ashore", async () => {
  expect(await move(AT_SEA, 0, 20)).toEqual(["off"]);
  expect(await move(AT_SEA, 7, 1)).toEqual(["off", "on"]);
  expect(await move(AT_SEA, 0, 20)).toEqual(["on"]);
  expect(await move(AT_HOME, 0, 1)).toEqual(["off"]);
});

test("it comes on close to the beach too, once the boat has been afloat a while", async () => {
  expect(await move({ lat: 46.8, lon: -124.125 }, 6, 12)).toEqual(["off", "on"]);
});

test.each([48, 35, 25])(
  "it stays off in a car at %d kt, on a road and over a long bridge",
  async (speedKt) => {
    const [south, north] = ASTORIA_BRIDGE;
    const minutes = (distanceNm(south, north) / speedKt) * 60;
    expect(await move(AT_HOME, speedKt, 15, 180)).toEqual(["off"]);
    expect(await move(south, speedKt, minutes, bearingTo(south, north))).toEqual(["off"]);
  },
);

test("once left it stays off through stops and a relaunch, until the next outing", async () => {
  await move(AT_SEA, 20, 1);
  leaveHelm();
  expect(await move(AT_SEA, 0, 15)).toEqual(["left"]);
  stop();
  phone.now += 7 * HOUR_MS;
  stop = followOuting();
  expect(await move(AT_SEA, 20, 5)).toEqual(["left"]);

  phone.now += 14 * HOUR_MS;
  expect(await move(AT_SEA, 20, 1)).toContain("on");
});

test("a look at the helm at home does not keep it off the next morning", async () => {
  openHelm();
  expect(await move(AT_HOME, 0, 1)).toEqual(["on"]);
  leaveHelm();
  phone.now += 8 * HOUR_MS;
  expect(await move(AT_SEA, 20, 1)).toEqual(["off", "on"]);
});
