import { DEFAULT_UNITS } from "@core/format/units";
import { catchEntry, describeSnapshot, logbookCsv } from "@core/logbook";
import { HOUR_MS } from "@core/time";
import { catchOf, momentOf, MORNING } from "@tests/support/memorySync";
import { parse } from "papaparse";

const dated = (value) => ({ value, sourceTime: MORNING - 3 * HOUR_MS });
const [full, noBreak, blank] = [
  { breakDistanceKm: dated(3.704), temperature30C: dated(10), seabedTemperatureC: dated(5) },
  { breakDistanceKm: dated(10) },
  undefined,
].map((extraReadings) => momentOf(MORNING, { extraReadings }));

test("the nearest break and the water below are shown with their ages, or as gaps", () => {
  const shown = ({ snapshot }) => describeSnapshot(snapshot, DEFAULT_UNITS).slice(1, 4);
  expect(shown(full)).toEqual([
    { label: "Nearest break", figure: "2.0", unit: "nm", age: "Pass 3 h before" },
    { label: "Water at 16 fm", figure: "50.0", unit: "°F", age: "Model 3 h before" },
    { label: "Water at seabed", figure: "41.0", unit: "°F", age: "Model 3 h before" },
  ]);
  expect(shown(noBreak).map(({ figure }) => figure)).toEqual(["None near", "—", "—"]);
  expect(shown(blank).map(({ figure }) => figure)).toEqual(["—", "—", "—"]);
});

test("they are exported, and the limit of the search for a break is not passed off as a distance", () => {
  const entries = [full, noBreak, blank].map((moment) => catchEntry(catchOf(moment) as any));
  const { data } = parse(logbookCsv(entries, DEFAULT_UNITS), { header: true });
  const columns = ["Nearest break (nm)", "Water at 16 fm (°F)", "Water at seabed (°F)"];
  expect(data.map((row) => columns.map((name) => row[name]))).toEqual([
    ["2", "50", "41"],
    ["None near", "", ""],
    ["", "", ""],
  ]);
});
