import { oceanState, openManifest, refreshManifest } from "@/ocean/manifest";
import { readOcean } from "@/ocean/reading";
import { writeTileFiles } from "@/ocean/tileFiles";
import { openPacks, readPacks } from "@/offline/packs";
import { saveArea, updatePacks } from "@/offline/saving";
import { connectionState } from "@/services/connection";
import { accountPath, onFile, saveValue } from "@/services/storedState";
import { lastViewState } from "@/services/storedStates";
import { getManifest } from "@core/api/tiles";
import { readBreakLines } from "@core/breaks/read";
import { boundsAround } from "@core/geo";
import { openSampler } from "@core/ocean/sampling";
import { packFeatures } from "@core/ocean/tiles";
import { HOUR_MS, MINUTE_MS } from "@core/time";
import { UID } from "@tests/support/memorySync";
import { frameOf, NOW } from "@tests/support/ocean";
import { connectPhone, givePro, signInAs } from "@tests/support/phone";
import { publishOcean, requestsTo, server } from "@tests/support/phone/network";
import axios from "axios";

connectPhone();

const OFF = {
  pnw: { lat: 46.8, lon: -125 },
  socal: { lat: 32.6, lon: -117.8 },
  gulf: { lat: 24.2, lon: -81.7 },
  southeast: { lat: 24.2, lon: -81.3 },
  hawaii: { lat: 19.6, lon: -156.4 },
};
const passIn = (regionId, celsius, point = OFF[regionId]) =>
  frameOf("sst", [celsius], {
    regionId,
    bounds: boundsAround([point], 10),
    times: [NOW - HOUR_MS],
  });
publishOcean(passIn("pnw", 14), passIn("gulf", 28), passIn("southeast", 29), passIn("hawaii", 26));

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const askedRegions = () => requestsTo(getManifest).map(({ regions }) => regions);

async function temperatureAt(point) {
  const area = boundsAround([point]);
  const scope = { fields: ["sst" as const], area, span: { start: NOW, end: NOW }, now: NOW };
  const { value, isBehind } = await readOcean(area, (ocean) => openSampler(ocean, scope));
  return { celsius: value.sample("sst", point, NOW).value, isBehind };
}

function loseSignal() {
  server.hasSignal = false;
  connectionState.isOnline = false;
}

test("the first release's manifest and its pack off San Diego open with no signal", async () => {
  signInAs(UID);
  await pass(1000);
  givePro();
  const line = {
    points: [OFF.socal, { lat: 32.7, lon: -117.8 }],
    strength: 1,
    time: NOW - HOUR_MS,
  };
  const label = {
    layerId: "temperatureBreaks",
    regionId: "california",
    source: "Test",
    sourceTime: line.time,
  } as const;
  const packed = [passIn("california", 20, OFF.socal), packFeatures(label, [line])];
  const frames = packed.map(({ frame }) => frame);
  const area = boundsAround([OFF.socal], 8);
  const contents = { savedAt: NOW, frames, tidesUntil: null, forecastFetchedAt: null, stops: [] };
  const pack = {
    id: "old",
    title: "Off San Diego",
    area,
    portId: "san-diego-ca",
    contents,
    isUnfinished: false,
  };
  await saveValue(accountPath(UID, "offshore.json"), [pack], onFile);
  await saveValue("ocean/manifest.json", { fetchedAt: NOW, frames, superseded: [] }, onFile);
  for (const { tiles } of packed) await writeTileFiles(tiles);
  await Promise.all([openManifest(), openPacks()]);

  async function expectWhole() {
    loseSignal();
    expect((await temperatureAt(OFF.socal)).celsius).toBe(20);
    const breaks = await readOcean(area, (ocean) =>
      readBreakLines(ocean, label.layerId, area, NOW),
    );
    expect(breaks.value).toMatchObject([line]);
  }
  await expectWhole();
  server.hasSignal = true;
  await refreshManifest();
  await expectWhole();

  // California is now listed with smaller bounds, beside a region whose tiles the phone lacks.
  const split = [
    passIn("california", 15, { lat: 36, lon: -122.5 }),
    passIn("socal", 21),
    packFeatures({ ...label, regionId: "socal" }, []),
  ];
  server.handlers[getManifest.path] = () => ({ frames: split.map(({ frame }) => frame) });
  server.hasSignal = true;
  await refreshManifest();
  await expectWhole();

  await saveValue(accountPath(UID, "offshore.json"), [], onFile);
  await openPacks();
});

describe("a phone that has read nothing lately", () => {
  beforeEach(async () => {
    lastViewState.bounds = null;
    await pass(20 * MINUTE_MS);
    await refreshManifest();
  });

  test("asks for its home port's region, and for those in view", async () => {
    lastViewState.bounds = boundsAround([OFF.gulf], 30);
    await refreshManifest();
    expect(askedRegions()).toEqual(["pnw", "gulf,pnw,southeast"]);
  });

  test("asks for another region when it is read, drops it later, and keeps its tiles", async () => {
    expect(await temperatureAt(OFF.hawaii)).toEqual({ celsius: 26, isBehind: false });
    await pass(20 * MINUTE_MS);
    await refreshManifest();
    expect(askedRegions()).toEqual(["pnw", "hawaii,pnw", "pnw"]);
    loseSignal();
    expect(await temperatureAt(OFF.hawaii)).toEqual({ celsius: 26, isBehind: true });
  });

  test("does not wait for a manifest that hangs if it holds the region, and waits 5 s if not", async () => {
    await temperatureAt(OFF.hawaii);
    await pass(20 * MINUTE_MS);
    await refreshManifest();
    server.faults[getManifest.path] = "hangs";
    expect(await temperatureAt(OFF.hawaii)).toEqual({ celsius: 26, isBehind: true });
    const unknown = temperatureAt({ lat: 57, lon: -136.5 });
    await pass(5000);
    expect(await unknown).toEqual({ celsius: null, isBehind: true });
  });

  test("names the manifest that it holds, and takes a 304 as news of nothing", async () => {
    const { frames } = oceanState.manifest;
    server.handlers[getManifest.path] = () => ({ frames, version: "v1" });
    await refreshManifest();
    const { revision } = oceanState;
    await pass(MINUTE_MS);

    const send = jest.spyOn<any, any>(axios.defaults, "adapter");
    send.mockResolvedValueOnce({ status: 304, data: "" });
    await refreshManifest();
    expect(send.mock.calls[0][0]).toMatchObject({ headers: { "If-None-Match": 'W/"v1"' } });
    expect(oceanState).toMatchObject({ revision, manifest: { frames, fetchedAt: Date.now() } });
  });

  test("saves a pack across a boundary whole, and goes on asking for its regions", async () => {
    saveArea(boundsAround([OFF.gulf, OFF.southeast], 5));
    await pass(1000);
    const [{ contents }] = await readPacks();
    expect(contents.frames.map(({ regionId }) => regionId)).toEqual(["gulf", "southeast"]);

    await pass(20 * MINUTE_MS);
    await updatePacks();
    await refreshManifest();
    expect(askedRegions().at(-1)).toBe("gulf,pnw,southeast");
    loseSignal();
    expect((await temperatureAt(OFF.gulf)).celsius).toBe(28);
    expect((await temperatureAt(OFF.southeast)).celsius).toBe(29);
  });
});
