import { redeemSignInCode, sendSignInCode } from "@core/api/account";
import { getEntitlement } from "@core/api/billing";
import { getMarineReport, getTides } from "@core/api/conditions";
import { getDayWater } from "@core/api/dayWater";
import { ApiError, STATUS_OF_REFUSAL } from "@core/api/errors";
import { getLegalAreas } from "@core/api/legalAreas";
import { ping } from "@core/api/ping";
import { writeReport } from "@core/api/reports";
import { getScores, getScoreTiles } from "@core/api/scoring";
import { syncRecords } from "@core/api/sync";
import { getManifest, getTiles } from "@core/api/tiles";
import { getTrackWater } from "@core/api/tracks";
import { proposeTrip, recheckTrip } from "@core/api/trips";
import { scoreOutlook } from "@core/scoring/fishScore";
import { zipScoreTiles } from "@functions/scoring/scoreTiles";
import axios from "axios";
import { zipSync } from "fflate";
import { randomUUID } from "node:crypto";
import { quietReport } from "../marine";
import { memoryServer, UID } from "../memorySync";
import { NOW, oceanOf } from "../ocean";
import { planOn } from "../planning";
import { draftSaying, LAYERS, pass, TIDES } from "../reporting";

// Importing this answers the app's and Firebase's requests in memory, so none leaves the process.

export const EMAIL = "skipper@example.com";
export const server = {
  ...memoryServer(),
  hasSignal: true,
  /** How single endpoints fail, by path. */
  faults: {} as Record<string, Fault>,
  /** A test's own handlers, by path. Like a real one, a handler refuses by throwing an `ApiError`. */
  handlers: {} as Record<string, (input: any) => unknown>,
  /** Every request that the app has made. */
  requests: [] as { path: string; input: any }[],
};

/** Gives the server a good signal, an empty account and its usual handlers. */
export function resetServer() {
  Object.assign(server, memoryServer(), {
    hasSignal: true,
    faults: {},
    handlers: {},
    requests: [],
  });
}

/** The input of each request that the app has made to an endpoint. */
export const requestsTo = (endpoint) =>
  server.requests.filter(({ path }) => path === endpoint.path).map(({ input }) => input);

/** Stores a record as a server function does, so that the next sync brings it to the phone. */
export function writeOnServer(kind, fields) {
  const address = { kind, id: fields.id };
  return server.account.transact(async ({ head, write }) =>
    write({ ...head, unnumbered: [...head.unnumbered, address] }, [
      { ...address, fields, applied: [], sequence: 0 },
    ]),
  );
}

const FAULTS = {
  hangs: ({ timeout }) =>
    new Promise((_, reject) => setTimeout(() => reject(new Error("timeout")), timeout)),
  "drops the connection": () => Promise.reject(new Error("Network Error")),
  "answers 500": () => ({ status: 500, data: { error: { code: "internal", message: "Broken." } } }),
  "answers a gateway's 503": () => ({ status: 503, data: "Service Unavailable" }),
};
type Fault = keyof typeof FAULTS;
export const EVERY_FAULT = Object.keys(FAULTS) as Fault[];

let ocean = oceanOf();
const tiles = new Map<string, Uint8Array>();

/** Has the server list these packed frames, and no others. */
export function publishOcean(...layers) {
  ocean = oceanOf(...layers);
  for (const layer of layers) for (const [id, bytes] of layer.tiles) tiles.set(id, bytes);
}

export const USUAL_LAYERS = Object.values({ ...LAYERS, depth: pass("depth", 1500) });
publishOcean(...USUAL_LAYERS);

const owned = () => ({ id: randomUUID(), userId: UID });

/** A proposed trip that leaves now, planned on the published ocean. */
export async function tripOf({ portId = "westport-wa", speciesIds = ["albacore"] } = {}) {
  const context = { now: NOW, tides: TIDES, request: { departure: NOW } };
  const plan = await planOn(ocean, portId, speciesIds, context);
  return { ...plan, ...owned(), status: "proposed", createdAt: NOW };
}

export const reportOf = ({ tripId, edition }) => ({
  ...owned(),
  ...{ tripId, edition, generatedAt: NOW, full: true },
  ...{ keyCautions: [], highlights: [], sourcesUsed: [], dataTimes: [], origins: [] },
  sections: draftSaying("A **calm** day.\n\n- *Stop 1* is blue.\n\n> **Mind** the bar."),
});

const HANDLERS = {
  [ping.path]: () => ({ name: "blueseam" }),
  [getManifest.path]: ({ regions = "pnw" }) => ({
    frames: ocean.frames.filter(({ regionId }) => regions.split(",").includes(regionId)),
  }),
  [getTiles.path]: ({ ids }) =>
    zipSync(Object.fromEntries(ids.split(",").map((id) => [id, tiles.get(id)])), { level: 0 }),
  [getScores.path]: (query) => scoreOutlook(ocean, query, Date.now()),
  [getScoreTiles.path]: (request) => zipScoreTiles(ocean, request, Date.now()),
  [getLegalAreas.path]: () => ({ version: null }),
  [getTides.path]: () => ({ table: TIDES }),
  [getMarineReport.path]: () => quietReport(Date.now()),
  [sendSignInCode.path]: () => ({}),
  [redeemSignInCode.path]: () => ({ customToken: "token" }),
  [getEntitlement.path]: () => ({ entitlement: null }),
  [syncRecords.path]: (request) => server.send(request),
  [getDayWater.path]: () => ({ water: null }),
  [getTrackWater.path]: () => ({ waters: [], settled: 0 }),
  async [proposeTrip.path]({ request }) {
    const trip = await tripOf(request);
    const copy = { kind: "trips" as const, id: trip.id, fields: trip, applied: [], sequence: 0 };
    server.records.set(`trips/${trip.id}`, copy);
    return { text: "Here is a plan.", request, trip, suggestions: [] };
  },
  [recheckTrip.path]: () => ({}),
  [writeReport.path]: (request) => ({ report: reportOf(request) }),
};

async function answer(path, input) {
  try {
    return { status: 200, data: await (server.handlers[path] ?? HANDLERS[path])(input) };
  } catch (error) {
    if (!(error instanceof ApiError)) console.error(error);
    const code = error instanceof ApiError ? error.code : "internal";
    return { status: STATUS_OF_REFUSAL[code], data: { error: { code, message: error.message } } };
  }
}

axios.defaults.adapter = async (config) => {
  const [path, input] = [config.url!, config.params ?? JSON.parse(config.data)];
  server.requests.push({ path, input });
  if (!server.hasSignal) throw new Error("Network Error");
  const fault = FAULTS[server.faults[path]];
  const { status, data }: any = await (fault ? fault(config as any) : answer(path, input));
  const needsBytes = status !== 200 && config.responseType === "arraybuffer";
  const body = needsBytes ? Buffer.from(JSON.stringify(data)) : data;
  return { status, statusText: "", headers: {}, config, data: body };
};

const claims = Buffer.from(JSON.stringify({ sub: UID, iat: 0, exp: 3600 })).toString("base64url");
const FIREBASE_REPLY = {
  ...{ idToken: `header.${claims}.`, refreshToken: "refresh", expiresIn: "3600" },
  users: [{ localId: UID, email: EMAIL }],
};
globalThis.fetch = async () => ({ ok: true, json: async () => FIREBASE_REPLY }) as Response;
