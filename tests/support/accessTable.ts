import { packState } from "@core/account/signIn";
import * as account from "@core/api/account";
import * as billing from "@core/api/billing";
import { getMarineReport, getTides } from "@core/api/conditions";
import { getLegalAreas, publishLegalAreas } from "@core/api/legalAreas";
import { checkPhotos, downloadPhoto, uploadPhoto } from "@core/api/photos";
import { getDayWater } from "@core/api/dayWater";
import { ping } from "@core/api/ping";
import { writeReport } from "@core/api/reports";
import { getScores, getScoreTiles } from "@core/api/scoring";
import { syncRecords } from "@core/api/sync";
import { getTrackWater } from "@core/api/tracks";
import { getManifest, getTiles } from "@core/api/tiles";
import { editTrip } from "@core/api/tripEdits";
import { askAboutTrip, chatAboutTrip, proposeTrip, recheckTrip } from "@core/api/trips";
import { tileIdsOf } from "@core/ocean/tiles";
import { openRequest } from "@core/trips/planner";
import { devAuthServices } from "@dev/auth/services";
import { signedEvent } from "@dev/billing/checkoutPage";
import { standingOf } from "@dev/billing/sale";
import { TUNA_WATER } from "@dev/ocean/landmarks";
import { URLS } from "@dev/stack/place";
import { storeCode } from "@functions/auth/codes";
import { buyerIdOf, uidOfBuyer } from "@functions/billing/purchases";
import { fetchRecord, writeRecord } from "@functions/records/store";
import axios from "axios";
import { randomUUID } from "node:crypto";
import { buildLegalData } from "../../scripts/chart/legalData";
import { JPEG, namedPhoto, storedPhoto } from "./photos";
import { platform } from "./stack";

interface Row {
  endpoint: any;
  about?: string;
  /** For no token, and then for a free, trial, Pro and expired account. */
  statuses: number[];
  /** A good request from this account. */
  request(account, ask): any;
  /** One field with a bad value. */
  bad: object;
  /** Looks at each reply that was granted. */
  check?(data, caller): any;
  /** Where a request holds ids: the owner has sent `input`, and another user now tries them. */
  crossing?(scene: { input; owner; asOther }): Promise<void>;
}

const always = (status) => Array(5).fill(status);
const ANYONE = always(200);
const ACCOUNTS = [401, 200, 200, 200, 200];
const PRO = [403, 403, 200, 200, 403];
const SIGNED_ONLY = always(403);

const { db } = platform;
const [appLink, portId] = ["blueseam-dev://sign-in", "westport-wa"];
const TUNA = openRequest(portId, ["albacore"]);
const NO_INPUT = { request: () => ({}), bad: { stray: "1" } };

const tileOf = (layerId) => async (_account, ask) => {
  const { frames } = (await ask(getManifest)).data;
  return { ids: tileIdsOf(frames.find((frame) => frame.layerId === layerId))[0] };
};
const chartedTrip = async (caller, ask) => {
  const { trip } = (await ask(proposeTrip, { request: TUNA }, caller)).data;
  await writeRecord(db, "trips", { ...trip, status: "charted" });
  return { tripId: trip.id };
};
const ownsTrip = ({ trip }, { uid }) => expect(trip.userId).toBe(uid);

/** Who may call what. tests/emulator/access.test.ts runs it, and fails for an endpoint with no row. */
export const ACCESS: Row[] = [
  { endpoint: ping, statuses: ANYONE, ...NO_INPUT },
  { endpoint: getManifest, statuses: ANYONE, ...NO_INPUT },
  {
    endpoint: getTiles,
    about: "free",
    statuses: ANYONE,
    request: tileOf("sst"),
    bad: { ids: null },
  },
  {
    endpoint: getTiles,
    about: "premium",
    statuses: PRO,
    request: tileOf("chlorophyll"),
    bad: { ids: ",".repeat(99) },
  },
  {
    endpoint: getScores,
    statuses: ANYONE,
    request: () => ({ point: TUNA_WATER, speciesId: "albacore", surface: "sst", time: Date.now() }),
    bad: { speciesId: "kraken" },
    check: ({ scores }) => expect(scores[0]).not.toHaveProperty("factors"),
  },
  {
    endpoint: getScoreTiles,
    statuses: ACCOUNTS,
    request: () => ({ speciesId: "halibut", surface: "sst", squares: [{ south: 46, west: -125 }] }),
    bad: { squares: [] },
  },
  {
    endpoint: getDayWater,
    statuses: ACCOUNTS,
    request: () => ({ area: { south: 46, west: -126, north: 47, east: -124 }, time: Date.now() }),
    bad: { area: { south: 0, west: -180, north: 60, east: 0 } },
  },
  {
    endpoint: getTrackWater,
    statuses: ACCOUNTS,
    request: () => ({ places: [{ ...TUNA_WATER, time: platform.clock.now() }] }),
    bad: { places: [] },
  },
  { endpoint: getLegalAreas, statuses: ANYONE, ...NO_INPUT },
  {
    endpoint: publishLegalAreas,
    statuses: SIGNED_ONLY,
    request: () => ({ data: buildLegalData([]) }),
    bad: { data: "none" },
  },
  { endpoint: getTides, statuses: ANYONE, request: () => ({ portId }), bad: { portId: "x" } },
  { endpoint: getMarineReport, statuses: ANYONE, request: () => ({ portId }), bad: { point: 1 } },
  {
    endpoint: account.sendSignInCode,
    statuses: ANYONE,
    request: ({ email }) => ({ email, appLink }),
    bad: { email: "skipper" },
  },
  {
    endpoint: account.openSignInLink,
    statuses: ANYONE,
    request: () => ({ appLink }),
    bad: { appLink: null },
  },
  {
    endpoint: account.redeemSignInCode,
    statuses: ANYONE,
    async request({ email }) {
      const phone = randomUUID();
      await storeCode(platform, devAuthServices.secret(), { email, phone, network: "" }, "123456");
      return { email, code: "123456", phoneKey: phone };
    },
    bad: { code: "12" },
  },
  {
    endpoint: account.relayProviderReply,
    statuses: always(303),
    request: () => ({ state: packState("secret", "blueseam-dev://provider-reply") }),
    bad: { state: 1 },
  },
  {
    endpoint: account.syncUser,
    statuses: ACCOUNTS,
    request: () => ({
      settings: {
        units: "metric",
        depthUnit: "feet",
        temperatureUnit: "celsius",
        homePortId: null,
      },
      changed: [],
      disclaimerAcceptedAt: null,
    }),
    bad: { disclaimerAcceptedAt: "today" },
    check: ({ user }, { uid }) => expect(user.id).toBe(uid),
  },
  { endpoint: account.deleteAccount, statuses: ACCOUNTS, ...NO_INPUT },
  {
    endpoint: account.checkDeletion,
    statuses: ANYONE,
    request: ({ uid }) => ({ accountId: uid }),
    bad: { accountId: "a/b" },
    crossing: async ({ asOther }) => expect((await asOther()).data).toEqual({ isDeleted: false }),
  },
  {
    endpoint: billing.getEntitlement,
    statuses: ACCOUNTS,
    ...NO_INPUT,
    check: ({ entitlement }, { uid, plan }) =>
      expect(entitlement?.userId).toBe(plan === "free" ? undefined : uid),
  },
  {
    endpoint: billing.preparePurchase,
    statuses: ACCOUNTS,
    request: () => ({ plan: "yearly", appTransactionId: null }),
    bad: { plan: "forever" },
    check: async ({ buyerId }, { uid }) => expect(await uidOfBuyer(db, buyerId)).toBe(uid),
  },
  {
    endpoint: billing.verifyPurchase,
    statuses: ACCOUNTS,
    request: async () => ({
      store: "apple",
      ...(await axios.post(`${URLS.standIns}/store/sales`, { plan: "yearly" })).data,
    }),
    bad: { receipt: "not a receipt" },
    crossing: async ({ asOther }) => expect((await asOther()).status).toBe(409),
  },
  {
    endpoint: billing.openCheckout,
    statuses: ACCOUNTS,
    request: () => ({ errand: "monthly" }),
    bad: { errand: "gift" },
  },
  {
    endpoint: billing.appleNotice,
    statuses: SIGNED_ONLY,
    request: () => ({ signedPayload: "unsigned" }),
    bad: { signedPayload: 1 },
  },
  {
    endpoint: billing.googleNotice,
    statuses: SIGNED_ONLY,
    request: () => ({ message: { data: btoa("{}") } }),
    bad: { message: "hello" },
  },
  {
    endpoint: billing.checkoutEvent,
    statuses: SIGNED_ONLY,
    async request({ uid }) {
      const [buyerId, soldAt] = [await buyerIdOf(db, uid), Date.now()];
      const standing = standingOf({ plan: "yearly", buyerId, withTrial: false, soldAt }, soldAt);
      return signedEvent({ id: uid, ...standing }).body;
    },
    bad: { timestamp: "today" },
  },
  {
    endpoint: syncRecords,
    statuses: ACCOUNTS,
    request() {
      const fields = { ...TUNA_WATER, name: "Secret spot", color: "blue", createdAt: 1 };
      const edits = [{ writer: randomUUID(), number: 1, fields }];
      const change = { kind: "waypoints", id: randomUUID(), isDeleted: false, edits };
      return { changes: [change], cursor: {} };
    },
    bad: { changes: "all" },
    check: ({ copies }, { uid }) => expect(copies).toMatchObject([{ fields: { userId: uid } }]),
    async crossing({ input: { changes }, owner, asOther }) {
      for (const isDeleted of [false, true]) {
        const reply = await asOther({
          changes: [{ ...changes[0], edits: [], isDeleted }],
          cursor: {},
        });
        expect(reply.status).toBe(200);
        expect(JSON.stringify(reply.data)).not.toContain("Secret spot");
      }
      expect((await fetchRecord(db, owner.uid, "waypoints", changes[0].id)).name).toBe(
        "Secret spot",
      );
    },
  },
  {
    endpoint: checkPhotos,
    statuses: ACCOUNTS,
    request: async ({ uid }) => ({ photos: [await storedPhoto(db, uid)] }),
    bad: { photos: [] },
    check: ({ stored }) => expect(stored).toHaveLength(1),
    crossing: async ({ asOther }) => expect((await asOther()).data).toEqual({ stored: [] }),
  },
  {
    endpoint: uploadPhoto,
    statuses: ACCOUNTS,
    request: async ({ uid }) => ({ ...(await namedPhoto(db, uid)), jpeg: JPEG.toString("base64") }),
    bad: { jpeg: btoa("<html>") },
    crossing: async ({ asOther }) => expect((await asOther()).status).toBe(404),
  },
  {
    endpoint: downloadPhoto,
    statuses: ACCOUNTS,
    request: ({ uid }) => storedPhoto(db, uid),
    bad: { name: "../a.jpg" },
    crossing: async ({ asOther }) => expect((await asOther()).status).toBe(404),
  },
  {
    endpoint: proposeTrip,
    statuses: ACCOUNTS,
    request: () => ({ request: TUNA }),
    bad: { surface: "glassy" },
    check: ownsTrip,
  },
  {
    endpoint: askAboutTrip,
    statuses: ACCOUNTS,
    request: () => ({ request: TUNA, question: { topic: "tide" } }),
    bad: { proposalId: "yesterday's" },
  },
  {
    endpoint: chatAboutTrip,
    statuses: ACCOUNTS,
    request: () => ({ request: TUNA, message: "tuna out of Westport" }),
    bad: { message: " " },
    check: ownsTrip,
  },
  {
    endpoint: recheckTrip,
    statuses: ACCOUNTS,
    request: chartedTrip,
    bad: { tripId: "yesterday's" },
    crossing: async ({ asOther }) => expect((await asOther()).status).toBe(404),
  },
  {
    endpoint: editTrip,
    statuses: ACCOUNTS,
    async request(caller, ask) {
      const stops = [{ ...TUNA_WATER, name: null, isAdded: true }];
      const edit = { id: randomUUID(), stops, removed: [], isReordered: false };
      return { ...(await chartedTrip(caller, ask)), edit };
    },
    bad: { tripId: "yesterday's" },
    crossing: async ({ asOther }) => expect((await asOther()).status).toBe(404),
  },
  {
    endpoint: writeReport,
    statuses: ACCOUNTS,
    request: chartedTrip,
    bad: { tripId: "yesterday's" },
    check: ({ report }, { uid, plan }) =>
      expect(report).toMatchObject({ userId: uid, full: plan === "trial" || plan === "pro" }),
    crossing: async ({ asOther }) => expect((await asOther()).status).toBe(404),
  },
];
