import { WeatherCard } from "@/conditions/components/WeatherCard";
import { callApi } from "@/services/api";
import { getManifest, getTiles } from "@core/api/tiles";
import { render, screen } from "@testing-library/react-native";
import { connectPhone } from "@tests/support/phone";
import { server } from "@tests/support/phone/network";

connectPhone();

async function expectReason(endpoint, reason: RegExp) {
  await callApi(endpoint, {}).catch(() => {});
  render(<WeatherCard {...({ forecast: null } as any)} />);
  expect(screen.getByText(reason)).toBeVisible();
}

test("a place is said to have no forecast only while downloads work", () =>
  expectReason(getManifest, /no hourly forecast for this place/));

test("with no signal, the forecast is said to need one", () => {
  server.hasSignal = false;
  return expectReason(getManifest, /needs a signal/);
});

test("while tiles fail, the forecast is said to be on its way", () => {
  server.faults[getTiles.path] = "answers 500";
  return expectReason(getTiles, /has not arrived yet/);
});
