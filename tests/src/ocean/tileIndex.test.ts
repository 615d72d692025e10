import { bytesOnFile, hasTileFile, openTileFiles } from "@/ocean/tileFiles";
import { provideServices } from "@/services";
import { saveValue } from "@/services/storedState";
import { memoryFiles } from "@tests/support/memoryFiles";

jest.useFakeTimers();

test("a launch reads only the tiles that the index lacks, and forgets those that are gone", async () => {
  const files = memoryFiles();
  provideServices({ files } as any);
  await files.write("tiles/indexed", new Uint8Array(10));
  await files.write("tiles/new", new Uint8Array(3));
  await saveValue("tile-index", Object.entries({ indexed: 10, gone: 500 }));
  const read = jest.spyOn(files, "read");

  await openTileFiles();
  expect(read.mock.calls).toEqual([["tiles/new"]]);
  expect([bytesOnFile(["indexed", "new"]), hasTileFile("gone")]).toEqual([13, false]);
});
