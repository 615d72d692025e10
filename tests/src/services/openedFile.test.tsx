import { EMAIL } from "@tests/support/phone/network";
// Before the app, so that the router and the app share its copy of expo-linking.
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import "../../../index";
import { readRecords } from "@/sync";
import { NOW } from "@tests/support/ocean";
import { allowLocation } from "@tests/support/phone/gps";
import { File, Paths } from "expo-file-system";
import { router } from "expo-router";
import { strToU8, zipSync } from "fflate";

// Like its native half, expo-linking keeps the latest address until that is cleared.
const Linking = jest.requireMock("expo-linking");
const nativeLinking = { url: null as string | null };
jest.spyOn(Linking, "getLinkingURL").mockImplementation(() => nativeLinking.url);
jest.spyOn(Linking, "clearInitialURL").mockImplementation(() => (nativeLinking.url = null));
const followLinks = jest.spyOn(Linking, "addEventListener");
jest.spyOn(console, "debug").mockImplementation();

const KML =
  "<kml><Placemark><name>Canyon</name><Point><coordinates>-124.6,46.2</coordinates></Point></Placemark></kml>";

const names = () => readRecords("waypoints").map(({ name }) => name);

async function settle() {
  for (let turn = 0; turn < 4; turn++) await act(() => jest.advanceTimersByTimeAsync(100));
}

async function tap(...labels: string[]) {
  for (const label of labels) {
    fireEvent.press(screen.getAllByLabelText(label).at(-1)!);
    await settle();
  }
}

function fileWith(content: string | Uint8Array, ...path: ConstructorParameters<typeof File>) {
  const file = new File(...path);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

async function openWhileRunning(url: string) {
  nativeLinking.url = url;
  await act(async () => followLinks.mock.lastCall![1]({ url }));
  await settle();
}

test("a file opened from another app is imported, from a first launch on", async () => {
  jest.useFakeTimers({ now: NOW });
  allowLocation();

  // The router starts at the root, as when Android is too slow to give it the launch address.
  const copy = fileWith("-124.5,46.1,Rockpile", Paths.document, "Inbox/Marks.csv");
  nativeLinking.url = copy.uri;
  renderRouter("./src/app");
  await settle();
  await tap("I understand and accept");
  expect(screen.getByText("Marks.csv")).toBeTruthy();
  expect(copy.exists).toBe(false);

  await tap("Sign in");
  fireEvent.changeText(screen.getByLabelText("Email address"), EMAIL);
  await tap("Email me a code");
  fireEvent.changeText(screen.getByLabelText("Code"), "123456");
  await tap("Sign in");
  await settle();
  await tap("Import 1 mark", "Done");
  expect(names()).toEqual(["Rockpile"]);
  expect(router.canGoBack()).toBe(false);

  // An attachment's address on Android has no name in it, and is the same each time.
  const { uri } = fileWith(zipSync({ "doc.kml": strToU8(KML) }), "content://mail/attachments/0.1");
  await openWhileRunning(uri);
  await tap("Close");
  await openWhileRunning(uri);
  await tap("Import 1 mark");
  expect(names().sort()).toEqual(["Canyon", "Rockpile"]);

  await openWhileRunning(fileWith(KML, "content://files/primary%3ADownload%2FMy%20spots.kml").uri);
  expect(screen.getByText("My spots.kml")).toBeTruthy();
  await openWhileRunning("content://mail/attachments/gone");
  expect(screen.getByText(/This file could not be opened/)).toBeTruthy();
  await openWhileRunning(fileWith(new Uint8Array(50_000_001), "content://files/film").uri);
  expect(screen.getByText(/over the limit of 50 MB/)).toBeTruthy();
  await tap("Close");
  expect(router.canGoBack()).toBe(false);

  // A later cold start, where the router does get the address.
  const { redirectSystemPath } = jest.requireActual("@/app/+native-intent");
  screen.unmount();
  nativeLinking.url = uri;
  renderRouter("./src/app", {
    linking: { getInitialURL: () => redirectSystemPath({ path: uri, initial: true }) },
  });
  await settle();
  await settle();
  expect(screen.getByText("1 mark already saved")).toBeTruthy();
  await tap("Close");
  expect(router.canGoBack()).toBe(false);
}, 240_000);
