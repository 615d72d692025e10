import { REGIONS } from "@core/geo/regions";
import { widenRegion } from "@core/ocean/tiles";
import { prepareFeeds } from "@dev/ocean/feeds";
import { axesOf, axisArray, writeNetcdf3 } from "@tests/support/feeds/arrays";
import { range } from "es-toolkit/math";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

let folder;
beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), "recordings-"));
});
afterEach(() => rmSync(folder, { recursive: true }));

function writeDepth(name, [south, west, north, east], meters) {
  const axes = [
    axisArray("latitude", range(south, north + 1)),
    axisArray("longitude", range(west, east + 1)),
  ];
  const values = Array(axes[0].values.length * axes[1].values.length).fill(-meters);
  const file = path.join(folder, name);
  mkdirSync(path.dirname(file), { recursive: true });
  const elevation = { name: "elevation", type: "Float32", axes: axesOf(...axes), values } as const;
  writeFileSync(file, writeNetcdf3([...axes, elevation]));
}

async function depthsFrom(recordings) {
  const feed = (await prepareFeeds({ recordings })).find(({ id }) => id === "depth");
  const depths = {};
  for (const region of REGIONS.map(widenRegion)) {
    for await (const product of feed.read({ region, now: Date.now(), stored: [] }))
      depths[region.id] = (product as any).layers.depth[0].bands[0].values[0];
  }
  return depths;
}

test("each region is replayed from the file that covers most of it, and no neighbor gets a sliver", async () => {
  writeDepth("depth.nc", [40, -131, 50, -122], 100);
  writeDepth("east/depth-delta.nc", [27, -91, 30, -87], 200);
  writeDepth("east/depth-gulf.nc", [23, -98, 31, -81], 300);
  expect(await depthsFrom(folder)).toEqual({ pnw: 100, gulf: 300 });
  expect(await depthsFrom(path.join(folder, "east"))).toEqual({ gulf: 300 });
});

test("a damaged file fails its feed's run, and not the start", async () => {
  writeFileSync(path.join(folder, "depth.nc"), "not a grid");
  await expect(prepareFeeds({ recordings: folder })).resolves.not.toEqual([]);
  await expect(depthsFrom(folder)).rejects.toThrow("NetCDF-3");
});

test.each(["", "missing", "notes.txt"])("the path %j holds no recordings", async (name) => {
  writeFileSync(path.join(folder, "notes.txt"), "");
  await expect(depthsFrom(path.join(folder, name))).rejects.toThrow("not a folder of recordings");
});
