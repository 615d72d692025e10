import { oceanState, openManifest, refreshManifest } from "@/ocean/manifest";
import { getServices, provideServices } from "@/services";
import { callApi } from "@/services/api";
import { connectionState } from "@/services/connection";
import { onFile, saveValue } from "@/services/storedState";
import { getMarineReport, getTides } from "@core/api/conditions";
import { getManifest, getTiles } from "@core/api/tiles";
import { UNAVAILABLE } from "@core/conditions";
import { quietReport } from "@tests/support/marine";
import { frameOf, NOW } from "@tests/support/ocean";
import { connectPhone } from "@tests/support/phone";
import { TIDES } from "@tests/support/reporting";
import axios from "axios";

connectPhone();
const send = jest.spyOn<any, any>(axios.defaults, "adapter");
const replyOnce = (data, status = 200) => send.mockResolvedValueOnce({ status, data });

const WESTPORT = { portId: "westport-wa" };
const KNOWN = frameOf("sst", [14]).frame;
const NEWER = [
  { ...KNOWN, layerId: "oxygen" },
  { ...KNOWN, form: "contours" },
  { ...KNOWN, layerId: "lightning" },
  { ...KNOWN, regionId: "bc-alaska" },
];

test("newer server: a stored manifest opens without the frames that the app does not know", async () => {
  const older = frameOf("sst", [13]).frame;
  const manifest = { fetchedAt: NOW, frames: [...NEWER, KNOWN], superseded: [NEWER, [older]] };
  await saveValue("ocean/manifest.json", manifest, onFile);
  await openManifest();
  expect(oceanState.manifest).toMatchObject({ frames: [KNOWN], superseded: [[older]] });
});

test("newer server: a new layer in the manifest costs no other, and the app stays online", async () => {
  const { frame } = frameOf("sst", [15]);
  replyOnce({ frames: [...NEWER, frame] });
  await refreshManifest();
  expect(oceanState.manifest.frames).toEqual([frame]);
  expect(connectionState.isOnline).toBe(true);
});

test("newer server: a refusal with a new code is shown in the server's words", async () => {
  replyOnce({ error: { code: "upgrade-required", message: "Update Blueseam." } }, 426);
  await expect(callApi(getManifest, {})).rejects.toMatchObject({
    code: "internal",
    message: "Update Blueseam.",
  });
  expect(connectionState.isOnline).toBe(true);
});

test("newer server: a marine report keeps what can be read, and calls nothing else quiet", async () => {
  const gale = {
    event: "Gale Warning",
    area: "",
    zoneIds: [],
    description: "",
    start: NOW,
    end: null,
  };
  const report = quietReport(NOW, {
    active: [gale, { kind: "tsunami" }],
    bar: { status: "closed" },
  });
  replyOnce({ ...report, buoys: [{ status: "modeled" }, ...report.buoys] });
  expect(await callApi(getMarineReport, WESTPORT)).toMatchObject({
    alerts: { data: { active: [gale], isComplete: false } },
    zones: report.zones,
    bar: { data: { status: "unknown" } },
    buoys: [UNAVAILABLE, ...report.buoys],
  });
});

test("newer server: a tide table opens without a new kind of event", async () => {
  const slack = { kind: "slack", time: NOW };
  replyOnce({ table: { ...TIDES, extremes: [slack, ...TIDES.extremes] } });
  expect(await callApi(getTides, WESTPORT)).toEqual({ table: TIDES });
});

test("tiles are asked of their own function", async () => {
  provideServices({
    ...getServices(),
    apiUrl: "https://api.invalid",
    tilesUrl: "https://tiles.invalid",
  });
  send.mockClear();
  await callApi(getManifest, {});
  replyOnce(new ArrayBuffer(0));
  await callApi(getTiles, { ids: "sst.pnw.a.0.0.0" });
  expect(send.mock.calls.map(([{ baseURL }]: any) => baseURL)).toEqual([
    "https://api.invalid",
    "https://tiles.invalid",
  ]);
});
