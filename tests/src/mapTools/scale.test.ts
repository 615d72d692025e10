import { rangeRingsIn, scaleBarOf } from "@/mapTools/scale";
import { distanceNm } from "@core/geo";
import { fromScreen } from "@core/geo/viewport";
import { viewAt } from "@tests/support/views";

const PORT = { lat: 46.9, lon: -124.1 };

test.each([21, 46.5, 60])("at %d°N the scale bar is as long as it says, at every zoom", (lat) => {
  for (let zoom = 5; zoom <= 18; zoom += 0.25) {
    const view = viewAt({ lat, lon: -140 }, zoom);
    const { nm, width } = scaleBarOf(view);
    const [left, right] = [0, width].map((x) => fromScreen(view, { x, y: view.height / 2 }));
    expect(distanceNm(left, right) / nm).toBeCloseTo(1, 2);
    expect(String(nm)).toMatch(/^(0\.0*)?[125]0*$/);
    expect(width).toBeGreaterThanOrEqual(44);
    expect(width).toBeLessThanOrEqual(110);
  }
});

test("range rings are true circles, closer together as the map zooms in", () => {
  const [wide, close] = [8, 10].map((zoom) => rangeRingsIn(viewAt(PORT, zoom), PORT));
  expect(wide.map(({ nm }) => nm).slice(0, 3)).toEqual([20, 40, 60]);
  expect(close.map(({ nm }) => nm).slice(0, 3)).toEqual([5, 10, 15]);
  for (const point of wide[2].points) expect(distanceNm(PORT, point)).toBeCloseTo(60, 0);
});

test("only the rings that cross the view are drawn", () => {
  const ringsAt = (point, zoom) => rangeRingsIn(viewAt(point, zoom), PORT).map(({ nm }) => nm);
  expect(ringsAt({ ...PORT, lat: 46.4 }, 15)).toEqual([30]);
  expect(ringsAt({ lat: 33, lon: -119 }, 8)).toEqual([]);
  expect(ringsAt(PORT, 2)).toEqual([]);
});
