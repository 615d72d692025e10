import { setLogFilter } from "@/logbook/filter";
import { factsOf } from "@/logbook/looks";
import { WaypointLinks } from "@/saved/components/WaypointLinks";
import { SeasonSheet } from "@/season/components/SeasonSheet";
import { createRecord, loadRecords } from "@/sync";
import { DEFAULT_UNITS } from "@core/format/units";
import { travel } from "@core/geo";
import { recentRanges } from "@core/logbook";
import { DAY_MS, MINUTE_MS, PACIFIC_ZONE } from "@core/time";
import { render, screen } from "@testing-library/react-native";
import { catchOf, momentOf, MORNING, SPOT } from "@tests/support/memorySync";
import { newPhone } from "@tests/support/phone";

jest.mock("expo-router", () => ({ useIsFocused: () => false }));

beforeEach(() => void newPhone());

const logCatch = (daysAgo, fields = {}) =>
  createRecord("catches", catchOf({ ...momentOf(MORNING - daysAgo * DAY_MS), ...fields }));

test("the season keeps to the Logbook's species and dates, and says when it has only counts", async () => {
  await logCatch(1, { speciesId: "coho", lure: "Spoon", count: 3 });
  await logCatch(2, { speciesId: "albacore", lure: "Clone", count: 9 });
  await logCatch(30, { speciesId: "coho", lure: "Hoochie", count: 4 });
  const days = recentRanges(MORNING, PACIFIC_ZONE).find(({ name }) => name === "Last 7 days");
  setLogFilter({ speciesId: "coho", days });
  await loadRecords();
  render(<SeasonSheet />);
  expect(await screen.findByLabelText("Spoon: 3 fish")).toBeVisible();
  expect(screen.getByText(/With no track, these mostly show/)).toBeVisible();
  expect(screen.queryByText(/Hoochie|Clone/)).toBeNull();
});

test("a waypoint counts the catches at its position, whenever they were logged", async () => {
  await logCatch(30);
  const waypoint = await createRecord("waypoints", {
    ...SPOT,
    name: "Pile",
    color: "red",
    createdAt: MORNING,
  });
  await logCatch(0, { waypointId: waypoint.id });
  render(<WaypointLinks waypoint={waypoint} />);
  expect(await screen.findByText("2 catches here")).toBeVisible();
  screen.rerender(<WaypointLinks waypoint={{ ...waypoint, ...travel(SPOT, 90, 5) }} />);
  expect(screen.queryByText(/catch/)).toBeNull();
});

test("a track is listed with its hours and minutes", () => {
  const record = { distanceNm: 31, startedAt: MORNING, endedAt: MORNING + 117 * MINUTE_MS };
  expect(factsOf({ kind: "tracks", record } as any, DEFAULT_UNITS)).toEqual([
    "31 nm",
    "1 h 57 min",
  ]);
});
