import { warnOfBoundaries } from "@/chart/boundaryWarnings";
import { BoundaryWarnings } from "@/chart/components/BoundaryWarnings";
import { positionState } from "@/map/position";
import { resetAccountState } from "@/services/accountState";
import { act, render, screen } from "@testing-library/react-native";
import { providePhone } from "@tests/support/phone";
import { range } from "es-toolkit/math";
import { AppState } from "react-native";

const STONEWALL = { lat: 44.55, lon: -124.4 };
let buzzCount;
const phone = providePhone({ handset: { buzz: () => buzzCount++ } });

/** Reports each place, and returns the banner's title at each buzz. */
async function sail(places, speedKt = 6) {
  const titles = [];
  for (const place of places) {
    const fix = { ...place, time: phone.now, accuracyM: 5, speedKt };
    const before = buzzCount;
    await act(() => warnOfBoundaries((positionState.fix = fix)));
    if (buzzCount > before) titles.push(screen.getByText(/^In | nm$/).props.children);
  }
  return titles;
}

const eastwardOverStonewall = range(75).map((step) => ({
  ...STONEWALL,
  lon: -124.47 + step * 0.0025,
}));

beforeEach(() => {
  resetAccountState();
  buzzCount = 0;
  AppState.currentState = "active";
  render(<BoundaryWarnings />);
});

test("crossing the Stonewall Bank closure buzzes on nearing and on entering, sooner at speed", async () => {
  expect(await sail(eastwardOverStonewall)).toEqual([
    expect.stringMatching(/^Closed area in 0\.[45] nm/),
    "In a closed area",
  ]);
  expect(screen.queryByText("Stonewall Bank YRCA")).toBeNull();
  expect((await sail(eastwardOverStonewall, 26))[0]).toMatch(/in 1\.[23] nm/);
});

test("crossing the Strait buzzes before Canada and in it", async () => {
  const northward = range(40).map((step) => ({ lat: 48.26 + step * 0.002, lon: -124 }));
  expect(await sail(northward)).toEqual([
    expect.stringMatching(/^Canadian waters in (0\.9|1\.0) nm/),
    "In Canadian waters",
  ]);
});

test("a house beside a reserve gets no warning", async () => {
  expect(await sail([{ lat: 44.747, lon: -124.055 }])).toEqual([]);
});

test("with the screen off, the warning is a notification", async () => {
  AppState.currentState = "background";
  expect(await sail([STONEWALL])).toEqual([]);
  expect([...phone.reminders.values()]).toMatchObject([
    { title: "In a closed area", body: "Stonewall Bank YRCA" },
  ]);
});
