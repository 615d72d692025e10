import { saveDay } from "@/logbook/editing";
import { undoImport } from "@/saved/importUndo";
import { createRecords, loadRecords, readRecord, readRecords, updateRecord } from "@/sync";
import { ConfirmHost } from "@/ui/Confirm";
import { packDayWater } from "@core/logbook/dayWater";
import { readTemperatureGrid } from "@core/ocean/sampling/temperatureGrid";
import { isDayWritten } from "@core/records/day";
import { planLogImport, saveLogImport } from "@core/saved/oldLog/plan";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { frameOf, NOW, oceanOf, TEST_BOUNDS } from "@tests/support/ocean";
import { newPhone } from "@tests/support/phone";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

const DAY = "2027-08-10";
const savedDay = () => readRecord("days", DAY);

function planRow(note?: string) {
  const none = { catches: [], observations: [] };
  const days = [{ id: DAY, note, importedNote: note ?? "" }];
  return planLogImport({ ...none, days }, { ...none, days: readRecords("days") });
}

const importRow = async (note?: string) =>
  saveLogImport(
    await planRow(note),
    { create: createRecords, update: updateRecord },
    async () => {},
  );

async function undoRow(note?: string) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <ConfirmHost />
    </SafeAreaInsetsContext>,
  );
  const undoing = undoImport((await planRow(note)).importedBefore);
  fireEvent.press(await screen.findByText("Delete 1 record"));
  await act(() => undoing);
}

beforeEach(async () => {
  newPhone();
  await loadRecords();
});

test("a day with water and a crew takes an old log's note, and undo takes back only that", async () => {
  const { grid } = await readTemperatureGrid(oceanOf(frameOf("sst", [17])), TEST_BOUNDS, NOW);
  const own = { water: packDayWater(grid), crew: "Ann" };
  await saveDay(DAY, own);
  await importRow("Fog");
  expect(savedDay()).toMatchObject({ ...own, note: "Fog" });

  await saveDay(DAY, { note: "Fog\nSaw a whale" });
  expect(await planRow("Fog")).toMatchObject({ days: [], clashingDays: [] });
  await undoRow("Fog");
  expect(savedDay()).toMatchObject({ ...own, note: "Saw a whale" });
  expect(await planRow("Fog")).toMatchObject({ days: [], clashingDays: [{ id: DAY }] });
});

test("a blank day leaves the logbook on undo, and can be imported again", async () => {
  await importRow();
  await undoRow();
  expect(readRecords("days").filter(isDayWritten)).toEqual([]);
  await importRow();
  expect(isDayWritten(savedDay())).toBe(true);
});
