import { CatchForm } from "@/logbook/components/CatchForm";
import { usePhotoNames } from "@/logbook/hooks/usePhotoNames";
import { saveWithPhotos } from "@/logbook/photos";
import { refreshNow } from "@/services/useNow";
import { createRecord, readRecord, updateRecord } from "@/sync";
import { HOUR_MS } from "@core/time";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, renderHook, screen, waitFor } from "@testing-library/react-native";
import { catchOf, momentOf, MORNING } from "@tests/support/memorySync";
import { newPhone } from "@tests/support/signedInPhone";

const mockClose = jest.fn();
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-image", () => ({ Image: "Image" }));
jest.mock("expo-router", () => ({ useIsFocused: () => false }));
jest.mock("react-native-safe-area-context", () => ({
  useSafeAreaInsets: () => ({ top: 0, bottom: 0 }),
}));
jest.mock("@expo/ui/community/datetime-picker", () => ({ DateTimePicker: "DateTimePicker" }));
jest.mock("@/ocean", () => ({
  oceanAboard: async () => ({ frames: [], loadTiles: async () => new Map() }),
}));
jest.mock("@/services/log");
jest.mock("@/ui/Icon");
jest.mock("@/ui/useDiscardGuard", () => ({ useDiscardGuard: () => mockClose }));

const PATIENT = { timeout: 20_000 };

let phone, id, client;
beforeEach(async () => {
  const kept = { gcTime: Infinity };
  client = new QueryClient({ defaultOptions: { queries: kept, mutations: kept } });
  phone = newPhone();
  refreshNow();
  mockClose.mockClear();
  ({ id } = await createRecord(
    "catches",
    catchOf({ ...momentOf(MORNING, { sst: 16 }), weightKg: 10 }),
  ));
});

const wrapper = (props) => <QueryClientProvider client={client} {...props} />;
const openForm = () => render(<CatchForm record={readRecord("catches", id)} />, { wrapper });
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = (name) => fireEvent.press(screen.getByRole("button", { name }));
async function save() {
  press("Save");
  await waitFor(() => expect(mockClose).toHaveBeenCalled(), PATIENT);
  return readRecord("catches", id);
}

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

test("a new place never keeps the old place's snapshot", async () => {
  openForm();
  type("Position", "47 00N 125 30W");
  expect(screen.getAllByText(/The conditions will be replaced/)).not.toEqual([]);
  expect(await save()).toMatchObject({
    lat: 47,
    lon: -125.5,
    time: MORNING,
    snapshot: { sst: null },
  });
});

test("the system's picker sets the time of the place, whatever the phone's zone", async () => {
  openForm();
  const [, clock] = screen.UNSAFE_getAllByType("DateTimePicker" as any);
  expect(clock.props.value.getHours()).toBe(6);
  fireEvent(clock, "valueChange", {}, new Date(2027, 0, 1, 5, 0));
  const time = MORNING - HOUR_MS;
  expect(await save()).toMatchObject({ time, snapshot: { sst: null, capturedAt: time } });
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

test("a photo stays on its phone when another phone's list of photos wins", async () => {
  await phone.files.write(`accounts/${phone.uid}/attachments/${id}/ours.jpg`, new Uint8Array([1]));
  await updateRecord("catches", id, { photos: ["theirs.jpg"] });
  const { result } = renderHook(() => usePhotoNames(id, ["theirs.jpg"]), { wrapper });
  await waitFor(() => expect(result.current).toEqual(["theirs.jpg", "ours.jpg"]), PATIENT);

  openForm();
  press("Remove photo 2");
  expect(await save()).toMatchObject({ photos: ["theirs.jpg"] });
  expect(phone.files.stored.size).toBe(0);
});
