import { CatchForm } from "@/logbook/components/CatchForm";
import { saveWithPhotos } from "@/logbook/photos";
import { refreshNow } from "@/services/useNow";
import { createRecord, readRecord, updateRecord } from "@/sync";
import { requireStore } from "@/sync/openStore";
import { ConfirmHost } from "@/ui/Confirm";
import { DAY_MS, MINUTE_MS, PACIFIC_ZONE } from "@core/time";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { catchOf, momentOf, MORNING, SPOT } from "@tests/support/memorySync";
import { newPhone } from "@tests/support/phone";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { router } from "expo-router";

jest.mock("expo-image-picker");
jest.mock("expo-router", () => ({
  router: { canGoBack: () => true, back: jest.fn() },
  useIsFocused: () => false,
  useNavigation() {},
}));
jest.mock("expo-router/react-navigation", () => ({ usePreventRemove() {} }));

const PATIENT = { timeout: 20_000 };

let phone, id, client;
beforeEach(async () => {
  const kept = { gcTime: Infinity };
  client = new QueryClient({ defaultOptions: { queries: kept, mutations: kept } });
  phone = newPhone();
  refreshNow();
  jest.mocked(router.back).mockClear();
  ({ id } = await createRecord(
    "catches",
    catchOf({ ...momentOf(MORNING, { sst: 16 }), weightKg: 10 }),
  ));
});

const wrapper = (props) => <QueryClientProvider client={client} {...props} />;
const openForm = () =>
  render(
    <>
      <CatchForm record={readRecord("catches", id)} />
      <ConfirmHost />
    </>,
    { wrapper },
  );
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = (name) => fireEvent.press(screen.getByRole("button", { name }));
async function save(button = "Save") {
  press(button);
  await waitFor(() => expect(router.back).toHaveBeenCalled(), PATIENT);
  return readRecord("catches", id);
}

test("an old catch keeps its gaps through an edit, and its own readings once they are filled", async () => {
  const noon = Date.parse("2019-05-25T12:00-07:00");
  const { snapshot } = momentOf(noon, { sst: 12, solunarPhase: null });
  const gaps = { isUntimed: true as const, timeZone: PACIFIC_ZONE, otherSpecies: "Cabezon" };
  ({ id } = await createRecord("catches", { time: noon, count: 1, snapshot, ...gaps }));
  const first = openForm();
  type("Count", "2");
  const counted = await save();
  expect(counted).toMatchObject({ count: 2, time: noon, snapshot, ...gaps });
  expect(counted.lat).toBeUndefined();
  first.unmount();

  jest.mocked(router.back).mockClear();
  openForm();
  type("Position", "46 30N 124 30W");
  expect(await save()).toMatchObject({ lat: 46.5, lon: -124.5, isUntimed: true, snapshot });
});

test("saving keeps what another device changed while the form was open", async () => {
  openForm();
  type("Count", "2");
  await act(() => updateRecord("catches", id, { note: "From the tablet" }));
  expect(await save()).toMatchObject({
    count: 2,
    note: "From the tablet",
    weightKg: 10,
    snapshot: { sst: 16 },
  });
});

function pickTime(hour, minute) {
  const [, clock] = screen.UNSAFE_getAllByType("DateTimePicker" as any);
  expect(clock.props.value.getHours()).toBe(6);
  fireEvent(clock, "valueChange", {}, new Date(2027, 0, 1, hour, minute));
}

async function saveUntilAsked(question) {
  press("Save");
  await screen.findByText(question, {}, PATIENT);
}

test("a new place takes the home port's hemisphere, and never keeps the old place's snapshot", async () => {
  openForm();
  type("Position", "47 00 x 125 30");
  expect(screen.getByText(/47°00.00′N 125°30.00′W.*nm.*from Westport/s)).toBeTruthy();
  await saveUntilAsked("Replace the conditions?");
  expect(await save("Save and replace")).toMatchObject({
    lat: 47,
    lon: -125.5,
    time: MORNING,
    snapshot: { sst: null },
  });
});

describe("a catch from a month ago", () => {
  beforeEach(() => {
    phone.now += 30 * DAY_MS;
    refreshNow();
    openForm();
  });

  test("keeps its readings when its time is corrected by five minutes", async () => {
    pickTime(6, 5);
    const time = MORNING + 5 * MINUTE_MS;
    expect(await save()).toMatchObject({ time, snapshot: { sst: 16, capturedAt: time } });
  });

  test("loses them to a real move only if the user agrees", async () => {
    type("Position", "47 00N 125 30W");
    await saveUntilAsked("Erase the conditions?");
    await act(async () => press("Keep editing"));
    expect(readRecord("catches", id)).toMatchObject({ ...SPOT, snapshot: { sst: 16 } });

    await saveUntilAsked("Erase the conditions?");
    expect(await save("Save and erase")).toMatchObject({ lat: 47, snapshot: { sst: null } });
  });
});

test("a failed save is shown, and nothing typed is lost", async () => {
  openForm();
  type("Lure", "Cedar plug");
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error("disk full"));
  press("Save");
  await screen.findByText(/Not saved/, {}, PATIENT);
  expect(await save()).toMatchObject({ lure: "Cedar plug" });
});

test("a photo still shows after the app's folder has moved, and its file goes when it is removed", async () => {
  await phone.files.write("cache/shot.jpg", new Uint8Array([1]));
  const photo = { name: "a.jpg", draftUri: "file:///cache/shot.jpg" };
  await saveWithPhotos("catches", { id }, [photo], (fields) => updateRecord("catches", id, fields));
  const path = `accounts/${phone.uid}/attachments/${id}/a.jpg`;
  expect(phone.files.stored.has(path)).toBe(true);

  phone.files.uriOf = async (relative) => `file:///moved/${relative}`;
  openForm();
  await waitFor(
    () => expect(screen.getByLabelText("Photo 1").props.source).toBe(`file:///moved/${path}`),
    PATIENT,
  );
  press("Remove photo 1");
  expect(await save()).toMatchObject({ photos: [] });
  expect(phone.files.stored.has(path)).toBe(false);
});

test("a photo that arrives while the form is open stays when another is removed", async () => {
  await phone.files.write(`accounts/${phone.uid}/attachments/${id}/ours.jpg`, new Uint8Array([1]));
  await updateRecord("catches", id, { photos: ["ours.jpg"] });
  openForm();
  await screen.findByLabelText("Photo 1", {}, PATIENT);
  const base = { ...readRecord("catches", id), photos: ["ours.jpg", "theirs.jpg"] };
  const arrival = { kind: "catches" as const, id, revise: () => ({ base, edits: [] }) };
  await act(() => requireStore().replica.commit([arrival]));
  press("Remove photo 1");
  expect(await save()).toMatchObject({ photos: ["theirs.jpg"] });
});

test("the library opens without asking for a permission", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  openForm();
  press("Library");
  await waitFor(() => expect(launchImageLibraryAsync).toHaveBeenCalled(), PATIENT);
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  expect(screen.queryByRole("alert")).toBeNull();
});
