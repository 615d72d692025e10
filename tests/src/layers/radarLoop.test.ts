import { radarLoop } from "@/layers/radarLoop";
import { MINUTE_MS } from "@core/time";
import { NOW } from "@tests/support/ocean";

const ago = (minutes) => minutes.map((count) => NOW - count * MINUTE_MS);

test.each([
  ["is the last hour, newest first", [65, 55, 30, 2], [2, 30, 55]],
  ["shows two regions' scans as one frame", [9, 7, 4, 2], [2, 7]],
  ["is empty once the newest scan is out of date", [35, 30, 25], []],
  ["is empty with no scans", [], []],
])("the loop %s", (_, scans, frames) => {
  expect(radarLoop(ago(scans), NOW)).toEqual(ago(frames));
});
