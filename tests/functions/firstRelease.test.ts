import { packFeatures, tileIdsOf } from "@core/ocean/tiles";
import { assembleTiles, firstReleaseFrames, storedIdsOf } from "@functions/tiles/firstRelease";
import { listedFrames } from "@functions/tiles/listings";
import { frameOf, NOW } from "@tests/support/ocean";

jest.mock("@functions/tiles/listings");

const breaksIn = (regionId) =>
  packFeatures({ layerId: "colorBreaks", regionId, source: "Test", sourceTime: NOW }, []);

test.each([
  [
    "the northern grids under a name that hides no pack",
    frameOf("sst", [14], { regionId: "california" }),
    "northcal",
  ],
  ["the northern breaks alone", breaksIn("california"), "california"],
  ["the southern breaks alone", breaksIn("socal"), "california"],
])("the first release gets %s", async (_, { frame, tiles }, regionId) => {
  jest.mocked(listedFrames).mockResolvedValue([frame]);
  const frames = await firstReleaseFrames(null);
  expect(frames).toMatchObject([{ regionId }]);
  const ids = frames.flatMap(tileIdsOf);
  expect(ids.flatMap(storedIdsOf)).toEqual([...tiles.keys()]);
  expect([...assembleTiles(ids, tiles)]).toEqual([[ids[0], ...tiles.values()]]);
});
