import { HOUR_MS } from "@core/time";
import { range } from "es-toolkit/math";
import { tidesWithHighAt } from "./planning";

/** Tides whose current is a sine wave of twelve hours, with an ebb of this speed peaking at this time. */
export const tidesWithEbbAt = (time, speedKt): any => ({
  ...tidesWithHighAt(time - 4 * HOUR_MS),
  currents: {
    source: "Test",
    stationName: "Entrance",
    events: range(80).map((index) => ({
      time: time + (index - 16) * 3 * HOUR_MS,
      knots: [-speedKt, 0, speedKt, 0][index % 4],
    })),
  },
});
