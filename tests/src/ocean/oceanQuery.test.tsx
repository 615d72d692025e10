import { useOceanQuery } from "@/ocean";
import { refreshManifest } from "@/ocean/manifest";
import { readOcean } from "@/ocean/reading";
import type { LayerId } from "@core/ocean/layers";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";
import { frameOf, TEST_BOUNDS } from "@tests/support/ocean";
import { connectPhone } from "@tests/support/phone";
import { publishOcean } from "@tests/support/phone/network";

connectPhone();

const client = new QueryClient();
const wrapper = (props) => <QueryClientProvider client={client} {...props} />;
const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

function useFrameCount(liveLayerId?: LayerId) {
  return useOceanQuery({
    queryKey: ["frame count"],
    queryFn: () => readOcean(TEST_BOUNDS, async ({ frames }) => frames.length),
    liveLayerId,
  }).data?.value;
}

async function publish(...layers) {
  publishOcean(...layers);
  await act(() => refreshManifest());
  await settle();
}

test("an ocean query waits for the manifest and follows it, but follows radar only if asked", async () => {
  const [sst, depth] = [frameOf("sst", [12]), frameOf("depth", [90])];
  const { result } = renderHook(() => [useFrameCount(), useFrameCount("radar")], { wrapper });
  await settle();
  expect(result.current).toEqual([undefined, undefined]);

  await publish(sst);
  expect(result.current).toEqual([1, 1]);
  await publish(sst, depth);
  expect(result.current).toEqual([2, 2]);
  await publish(sst, depth, frameOf("radar", [30]));
  expect(result.current).toEqual([2, 3]);
});
