import { followSun } from "@/account/sunTheme";
import { positionState } from "@/map/position";
import { provideServices } from "@/services";
import { storedStatesLoaded } from "@/services/storedState";
import { preferencesState, themeState } from "@/services/storedStates";
import { refreshNow } from "@/services/useNow";

// On this day the sun sets at Westport at about 20:30, and nautical twilight ends at about 21:45.
async function themeAt(pacificClock) {
  provideServices({ clock: { now: () => Date.parse(`2027-08-14T${pacificClock}-07:00`) } } as any);
  refreshNow();
  await Promise.resolve();
  return themeState.bySun;
}

test("the theme follows the sun at the boat, or else at the home port", async () => {
  await storedStatesLoaded();
  const stop = followSun();
  expect(await themeAt("02:00")).toBe("day");

  preferencesState.homePortId = "westport-wa";
  expect(await themeAt("04:00")).toBe("night");
  expect(await themeAt("05:45")).toBe("dusk");
  expect(await themeAt("20:15")).toBe("day");
  expect(await themeAt("20:45")).toBe("dusk");
  expect(await themeAt("22:00")).toBe("night");

  const offKodiak = { lat: 57.5, lon: -151.5 };
  positionState.fix = { ...offKodiak, time: 0, accuracyM: 5 };
  expect(await themeAt("22:00")).toBe("day");
  stop();
});
