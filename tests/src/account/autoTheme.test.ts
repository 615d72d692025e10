import { followAutoTheme } from "@/account/autoTheme";
import { positionState } from "@/map/position";
import { storedStatesLoaded } from "@/services/storedState";
import { followOuting } from "@/steering/outing";
import { CHART_BRIGHTNESS } from "@/ui/palettes";
import { useThemeName } from "@/ui/theme";
import { act, renderHook } from "@testing-library/react-native";
import { providePhone } from "@tests/support/phone";
import { Appearance } from "react-native";

const AT_HOME = { lat: 47.04, lon: -122.8 };
const OFF_WESTPORT = { lat: 46.9, lon: -124.3 };
const OFF_KODIAK = { lat: 57.5, lon: -151.5 };

test("the theme follows the sun aboard, and the phone's setting ashore", async () => {
  const phone = providePhone();
  await storedStatesLoaded();
  const setting = jest.spyOn(Appearance, "getColorScheme").mockReturnValue("light");
  const stops = [followOuting(), followAutoTheme()];
  const { result } = renderHook(useThemeName);

  // On this day the sun sets at Westport at about 20:30, and nautical twilight ends at about 21:45.
  async function themeAt(pacificClock, place) {
    phone.now = Date.parse(`2027-08-14T${pacificClock}-07:00`);
    await act(async () => void (positionState.fix = { ...place, time: phone.now, accuracyM: 5 }));
    return result.current;
  }

  expect(await themeAt("02:00", AT_HOME)).toBe("day");
  expect(await themeAt("04:00", OFF_WESTPORT)).toBe("night");
  expect(await themeAt("05:45", OFF_WESTPORT)).toBe("dusk");
  expect(await themeAt("20:15", OFF_WESTPORT)).toBe("day");
  expect(await themeAt("20:45", OFF_WESTPORT)).toBe("dusk");
  expect(await themeAt("22:00", OFF_KODIAK)).toBe("day");
  expect(await themeAt("22:00", OFF_WESTPORT)).toBe("night");
  expect(await themeAt("23:00", AT_HOME)).toBe("day");

  setting.mockReturnValue("dark");
  expect(await themeAt("23:01", AT_HOME)).toBe("dark");
  expect(CHART_BRIGHTNESS[result.current]).toBe(1);
  stops.forEach((stop) => stop());
});
