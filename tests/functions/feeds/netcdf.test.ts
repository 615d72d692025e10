import { readNetcdf } from "@functions/feeds/formats/netcdf3";
import { axesOf, axisArray, writeNetcdf3 } from "@tests/support/feeds/arrays";

function fileWith(lats) {
  const axes = [
    axisArray("time", [6], "hours since 2027-08-14 12:00:00"),
    axisArray("lon", [235, 236]),
    axisArray("lat", lats),
  ];
  const attributes = { units: "m", scale_factor: 0.5, add_offset: 10, _FillValue: -1 };
  const values = [1, 2, 3, 4, -1, 6];
  return writeNetcdf3([
    ...axes,
    { name: "z", type: "Int16", axes: axesOf(...axes), values, attributes },
  ]);
}

it("takes axis order, direction, longitude convention, packing and time from the file", () => {
  const geometry = { south: 46, west: -125, latStep: 0.5, lonStep: 1, rows: 3, cols: 2 };
  const values = Float32Array.of(11.5, 13, 11, NaN, 10.5, 12);
  expect(readNetcdf(fileWith([47, 46.5, 46]), "z")).toEqual([
    { time: Date.parse("2027-08-14T18:00Z"), units: "m", grid: { ...geometry, values } },
  ]);
});

it("refuses an axis that is not evenly spaced", () => {
  expect(() => readNetcdf(fileWith([47, 46.9, 46]), "z")).toThrow("changed-grid");
});
