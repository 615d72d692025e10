import { type Label, labelPlacer } from "@/map/labelLayout";
import { boundsAround, travel } from "@core/geo";

const BOAT = { lat: 46.7, lon: -125 };
const viewport = { bounds: boundsAround([BOAT], 10), width: 400, height: 400 };

test("a label gives way to the boat, unless it names the port where the boat lies", () => {
  const label: Label = {
    point: BOAT,
    text: "100 fm",
    placement: "center",
    size: "small",
    zIndex: 1,
  };
  const isShown = (changes: Partial<Label>) =>
    labelPlacer(viewport, BOAT)({ ...label, ...changes });
  expect(isShown({})).toBe(false);
  expect(isShown({ point: travel(BOAT, 0, 3) })).toBe(true);
  expect(isShown({ placement: "besideDot" })).toBe(true);
});
