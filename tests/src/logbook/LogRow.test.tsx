import { LogRow } from "@/logbook/components/LogRow";
import { entriesOf } from "@core/logbook";
import { HOUR_MS, PACIFIC_ZONE } from "@core/time";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { catchOf, MORNING } from "@tests/support/memorySync";
import { router } from "expo-router";

jest.mock("expo-router", () => ({ router: { navigate: jest.fn() } }));

function showRow(kind, record) {
  const empty = { catches: [], observations: [], trips: [], tracks: [] };
  const [entry] = entriesOf(
    { ...empty, [kind]: [{ id: "1", syncState: "local", ...record }] },
    PACIFIC_ZONE,
  );
  render(<LogRow entry={entry} isLast />);
}

const TRIP = {
  status: "charted",
  speciesIds: ["coho"],
  originPortId: "westport-wa",
  departure: MORNING,
};
const TRACK = { name: "Tuna run", startedAt: MORNING, endedAt: MORNING + HOUR_MS, distanceNm: 20 };

test.each([
  ["trips", TRIP, "Coho from Westport", "/trip/[id]"],
  ["tracks", TRACK, "Tuna run", "/track/[id]"],
])("a row of %s opens its own sheet", (kind, record, title, pathname) => {
  showRow(kind, record);
  fireEvent.press(screen.getByText(title));
  expect(router.navigate).toHaveBeenLastCalledWith({ pathname, params: { id: "1" } });
});

test("a rejected record shows its reason", () => {
  showRow("catches", { ...catchOf(), rejection: "note: Use at most 2000 characters" });
  expect(screen.getByRole("button")).toHaveTextContent(/Not synced.*Use at most 2000/);
});
