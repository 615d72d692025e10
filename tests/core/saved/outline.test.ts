import { crossesItself, formatArea, untangled } from "@core/saved";
import fc from "fast-check";

const [sw, nw, ne, se] = [
  [0, 0],
  [0.1, 0],
  [0.1, 0.1],
  [0, 0.1],
].map(([lat, lon]) => ({ lat, lon }));

test("a bow tie has the area of its two lobes, and untangles into its square", () => {
  expect(formatArea([sw, ne, nw, se])).toBe("18 sq nm");
  expect(formatArea([sw, nw, se, ne])).toBe("18 sq nm");
  expect(untangled([sw, ne, nw, se])).toEqual([sw, nw, ne, se]);
});

test("any outline untangles, and keeps every corner", () => {
  const corner = fc
    .tuple(fc.nat(1000), fc.nat(1000))
    .map(([north, west]) => ({ lat: 46 + north / 1000, lon: -124 - west / 1000 }));
  fc.assert(
    fc.property(fc.array(corner, { minLength: 3, maxLength: 40 }), (corners) => {
      const outline = untangled(corners);
      expect(crossesItself(outline)).toBe(false);
      expect(new Set(outline)).toEqual(new Set(corners));
    }),
    { seed: 1 },
  );
});
