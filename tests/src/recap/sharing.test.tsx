import { saveDay } from "@/logbook/editing";
import { saveBoat } from "@/preferences/boat";
import { ShareSheet } from "@/recap/components/ShareSheet";
import { WithRecap } from "@/recap/components/WithRecap";
import { queryClient } from "@/services/queries";
import { addTrackChunk, createRecord, createRecords, loadRecords } from "@/sync";
import { portById } from "@core/chart";
import { QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { newPhone } from "@tests/support/phone";
import { TUNA_BOAT, tunaDay } from "@tests/support/tunaDay";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));

const DAY = "2027-07-10";

/** Every shape and word of the picture. */
function drawing() {
  const shapes = screen
    .getByLabelText("The picture to share")
    .findAll(({ type }) => String(type).startsWith("RNSVG"));
  return JSON.stringify(shapes.map(({ type, props }) => [type, { ...props, children: null }]));
}

/** The pictures of one and the same day, fished out of some port. */
async function picturesFrom(portId: string) {
  newPhone();
  await loadRecords();
  const { name, entrance } = portById(portId);
  const { track, points, catches } = tunaDay(DAY, entrance);
  const { id } = await createRecord("tracks", { ...track, name, effort: undefined });
  await addTrackChunk(id, 0, points);
  await createRecords(
    "catches",
    catches.map((one) => ({ ...one, note: name })),
  );
  await saveDay(DAY, { note: `Off ${name}`, crew: `The ${name} gang` });
  await saveBoat(TUNA_BOAT);
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <QueryClientProvider client={queryClient}>
        <WithRecap day={DAY}>{(shown) => <ShareSheet {...shown} />}</WithRecap>
      </QueryClientProvider>
    </SafeAreaInsetsContext>,
  );
  const toggle = await screen.findByLabelText("Show where I fished", {}, { timeout: 20_000 });
  const usual = drawing();
  fireEvent(toggle, "valueChange", true);
  const withMap = drawing();
  screen.unmount();
  return { usual, withMap };
}

test("a shared picture is the same wherever the day was fished, unless the angler asks for the map", async () => {
  const westport = await picturesFrom("westport-wa");
  const newport = await picturesFrom("newport-or");
  for (const words of ["18 Albacore", "4 h 0 min fishing", "104 nm", "Fuel, est.", "82 gal"]) {
    expect(westport.usual).toContain(words);
  }
  expect(newport.usual).toBe(westport.usual);
  expect(newport.withMap).not.toBe(westport.withMap);
}, 60_000);
