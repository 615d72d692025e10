import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { readRows } from "../../scripts/catches/rows";
import { soundingSchema } from "../../scripts/catches/seabed";
import { aucOf, fitLogistic } from "../../scripts/catches/statistics";

const folder = mkdtempSync(path.join(tmpdir(), "soundings-"));
afterAll(() => rmSync(folder, { recursive: true }));

function read(text) {
  const file = path.join(folder, "rows.csv");
  writeFileSync(file, text);
  return readRows(file, soundingSchema);
}

test.each(["44.5,-124.4,80,\n", "lon,lat,note,seabed_temp_c,depth_m\r\n-124.4, 44.5,x,,80\r\n"])(
  "a blank is a gap in %j",
  (text) => {
    expect(read(text)).toEqual([{ lat: 44.5, lon: -124.4, depth_m: 80, seabed_temp_c: null }]);
  },
);

test("a bad row or a missing column is named", () => {
  expect(() => read("44,-124,80,7\n44,-124,deep,7")).toThrow("row 2, depth_m");
  expect(() => read("lat,lon,depth_m\n44,-124,80")).toThrow("no column seabed_temp_c");
});

test("AUC counts a tie as half", () => {
  const places = [3, 2, 2, 1].map((score, at) => ({ score, isCaught: at < 2 }));
  expect(aucOf(places)).toBe(0.875);
});

test("a logistic fit finds the odds of each group", () => {
  const rows = Array.from({ length: 8000 }, (_, at) => [1, Number(at >= 4000)]);
  const outcomes = rows.map(([, group], at) => at % 4 < (group ? 3 : 2));
  expect(fitLogistic(rows, outcomes)).toEqual([expect.closeTo(0), expect.closeTo(Math.log(3))]);
});
