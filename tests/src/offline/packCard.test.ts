import { useBytesOnFile, writeTileFiles } from "@/ocean/tileFiles";
import { speciesOf } from "@/offline/packs";
import { useSituation } from "@/offline/staleness";
import { chooseSpecies } from "@/preferences/targetSpecies";
import { act, renderHook } from "@testing-library/react-native";
import { connectPhone } from "@tests/support/phone";

connectPhone();

test("a pack with no chosen species follows the target species while on screen", async () => {
  chooseSpecies("coho");
  const { result } = renderHook(() => speciesOf({}, useSituation()));
  expect(result.current).toEqual(["coho"]);
  await act(async () => chooseSpecies("albacore"));
  expect(result.current).toEqual(["albacore"]);
});

test("a pack's size follows its tile files while on screen", async () => {
  const { result } = renderHook(() => useBytesOnFile(["tile"]));
  expect(result.current).toBe(0);
  await act(() => writeTileFiles(new Map([["tile", new Uint8Array(40)]])));
  expect(result.current).toBe(40);
});
