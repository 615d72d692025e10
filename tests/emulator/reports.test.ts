import {
  MAX_REPORT_REQUESTS_PER_DAY,
  MAX_REPORT_TRIES,
  MAX_REPORTS_PER_DAY,
  writeReport,
} from "@core/api/reports";
import { syncRecords } from "@core/api/sync";
import { proposeTrip } from "@core/api/trips";
import { DAY_MS, HOUR_MS, localDay, PACIFIC_ZONE } from "@core/time";
import { openRequest } from "@core/trips/planner";
import { grantPlan } from "@dev/billing/grant";
import { sampleConditions } from "@dev/conditions/sample";
import { reportScript } from "@dev/model/report";
import { userDoc } from "@functions/platform";
import { chargeDailyLimit } from "@functions/quota";
import { listRecords, writeRecord } from "@functions/records/store";
import { reportRoutes } from "@functions/reports/routes";
import { PROVIDER_NAMES, startModelProvider } from "@tests/support/modelProvider";
import { draftSaying } from "@tests/support/reporting";
import {
  call,
  emptyPlatform,
  newAccount,
  platform,
  serveRoutes,
  settableClock,
} from "@tests/support/stack";
import { Timestamp } from "firebase-admin/firestore";
import { randomUUID } from "node:crypto";

jest.mock("firebase-functions/logger");

const conditions = sampleConditions(platform.clock, () => "quiet");
const callers = {};
let plan, provider;

beforeAll(async () => {
  const request = openRequest("westport-wa", ["albacore"]);
  plan = (await call(proposeTrip, { request }, await newAccount())).data.trip;
  provider = await startModelProvider();
  for (const name of PROVIDER_NAMES) {
    const services = { conditions, model: provider.model(name) };
    callers[name] = await serveRoutes(reportRoutes(platform, services));
  }
});
beforeEach(() => provider.play(reportScript.answer));
afterEach(() => jest.restoreAllMocks());
afterAll(() => provider.close());

const callHere = (order, account) => callers[PROVIDER_NAMES[0]](writeReport, order, account);
const reportsOf = ({ uid }) => listRecords(platform.db, uid, "reports");
const slotsOf = ({ uid }) => userDoc(platform.db, uid).collection("slots");
const slotsUsedBy = async (account) =>
  (await slotsOf(account).get()).docs.filter(({ id }) => /^(reports|writing)-/.test(id)).length;

async function chartTrip({ uid }, changes = {}, { db } = platform) {
  const trip = { ...plan, id: randomUUID(), userId: uid, status: "charted", ...changes };
  await writeRecord(db, "trips", trip);
  return { tripId: trip.id };
}

test.each([
  ["free", false],
  ["expired", false],
  ["trial", true],
  ["pro", true],
])("a %s account's report is full: %s", async (tier, full) => {
  const account = await newAccount(tier);
  const { report } = (await call(writeReport, await chartTrip(account), account)).data;
  expect(await reportsOf(account)).toEqual([report]);
  expect(report).toMatchObject({ userId: account.uid, full, edition: 1 });
  expect(Object.values(report.sections).map(Boolean)).toEqual([true, full, full, full]);
  expect(/chlorophyll|salinity|break|current/i.test(JSON.stringify(report))).toBe(full);
});

test("only its owner's charted trip gets a report, and no request can make it full", async () => {
  const [owner, other] = await Promise.all([newAccount(), newAccount("pro")]);
  const order = await chartTrip(owner);
  const lastWeek = Date.now() - 7 * DAY_MS;
  const past = { departure: lastWeek, runHome: { ...plan.runHome, end: lastWeek } };
  const refusals = [
    [order, undefined, 401],
    [order, other, 404],
    [{ ...order, full: true }, owner, 400],
    [{ ...order, edition: 0 }, owner, 400],
    [{ tripId: "nope" }, owner, 400],
    [await chartTrip(owner, { status: "proposed" }), owner, 409],
    [await chartTrip(owner, { status: "discarded" }), owner, 409],
    [await chartTrip(owner, { status: "completed" }), owner, 409],
    [await chartTrip(owner, past), owner, 409],
  ];
  for (const [input, account, status] of refusals)
    expect((await call(writeReport, input, account)).status).toBe(status);
  for (const account of [owner, other])
    expect([await reportsOf(account), await slotsUsedBy(account)]).toEqual([[], 0]);
});

test("upgrading allows a full edition, which still syncs after Pro ends", async () => {
  const account = await newAccount();
  const order = await chartTrip(account);
  await call(writeReport, order, account);
  await grantPlan(platform, account.uid, "pro");
  const { report } = (await call(writeReport, { ...order, edition: 2 }, account)).data;
  await grantPlan(platform, account.uid, "expired");

  const { copies } = (await call(syncRecords, { changes: [], cursor: {} }, account)).data;
  const synced = copies.flatMap(({ kind, fields }) => (kind === "reports" ? fields : []));
  expect(synced).toMatchObject([{ full: false }, { ...report, full: true }]);
});

test("a repeated request uses none up, whether it comes at once or after a lost reply", async () => {
  const account = await newAccount();
  const order = await chartTrip(account);
  const replies = await Promise.all(Array.from({ length: 8 }, () => callHere(order, account)));
  replies.push(await callHere(order, account));

  const reports = await reportsOf(account);
  expect(replies.map(({ data }) => data.report)).toEqual(Array(9).fill(reports[0]));
  expect([reports.length, provider.requests.length, await slotsUsedBy(account)]).toEqual([1, 1, 1]);
});

test("a function that died while writing does not block the trip for good", async () => {
  const account = await newAccount();
  const order = await chartTrip(account);
  const deleteAt = Timestamp.fromMillis(Date.now() - 1);
  await slotsOf(account).doc(`writing-${order.tripId}`).set({ deleteAt });
  const replies = await Promise.all([1, 2, 3].map(() => callHere(order, account)));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(await reportsOf(account)).toHaveLength(1);
});

test("of 30 requests that arrive together 20 are written, and more after Pacific midnight", async () => {
  const clock = settableClock(localDay(plan.departure, PACIFIC_ZONE).start - 1);
  // Its own database, so that this clock dates nothing in the shared cache of tides and alerts.
  const own = emptyPlatform(clock);
  const services = { conditions, model: provider.model(PROVIDER_NAMES[0]) };
  const [callOwn, account] = [await serveRoutes(reportRoutes(own, services)), await newAccount()];
  const ask = (order) => callOwn(writeReport, order, account);
  const orders = [];
  for (let count = 0; count < 30; count++) orders.push(await chartTrip(account, {}, own));

  const statuses = (await Promise.all(orders.map(ask))).map(({ status }) => status);
  expect([...statuses].sort()).toEqual([...Array(20).fill(200), ...Array(10).fill(429)]);
  expect(await listRecords(own.db, account.uid, "reports")).toHaveLength(MAX_REPORTS_PER_DAY);
  expect(provider.requests).toHaveLength(MAX_REPORTS_PER_DAY);

  const written = orders[statuses.indexOf(200)];
  expect((await ask(written)).status).toBe(200);
  expect((await ask({ ...written, edition: 2 })).data.error.message).toMatch(/today's 20 reports/);
  clock.time += 1;
  expect((await ask({ ...written, edition: 2 })).status).toBe(200);
});

describe("spending", () => {
  async function setUp() {
    const clock = settableClock(localDay(plan.departure, PACIFIC_ZONE).start - 3 * HOUR_MS);
    const own = emptyPlatform(clock);
    const services = { conditions, model: provider.model(PROVIDER_NAMES[0]) };
    const [callOwn, account] = [await serveRoutes(reportRoutes(own, services)), await newAccount()];
    const order = await chartTrip(account, {}, own);
    let edition = 0;
    async function askForNew(times) {
      const statuses = [];
      while (statuses.length < times)
        statuses.push(
          (await callOwn(writeReport, { ...order, edition: ++edition }, account)).status,
        );
      return statuses;
    }
    return { clock, own, account, askForNew };
  }

  test("failing drafts stop reaching the model, and leave the day's reports", async () => {
    const { clock, own, account, askForNew } = await setUp();
    const { perHour, perDay } = MAX_REPORT_TRIES;
    provider.play(draftSaying("Expect 7777 kt."));
    expect(await askForNew(35)).toEqual([...Array(perHour).fill(503), ...Array(5).fill(429)]);
    expect(provider.requests).toHaveLength(2 * perHour);

    clock.time += HOUR_MS;
    provider.play(reportScript.answer);
    const tries = { uid: account.uid, what: "tries at a report", limit: perDay };
    await chargeDailyLimit(own, tries, perDay - perHour - 2);
    expect(await askForNew(3)).toEqual([200, 200, 429]);
    expect(perDay - perHour).toBeGreaterThanOrEqual(MAX_REPORTS_PER_DAY);
  });

  test("requests are limited by the day", async () => {
    const { own, account, askForNew } = await setUp();
    const limit = MAX_REPORT_REQUESTS_PER_DAY;
    await chargeDailyLimit(own, { uid: account.uid, what: "report requests", limit }, limit - 1);
    expect(await askForNew(2)).toEqual([200, 429]);
  });
});

describe.each(PROVIDER_NAMES)("through the %s adapter", (name) => {
  test.each([
    ["invents a figure", draftSaying("Expect 7777 kt."), /did not stick/, 2],
    ["spells one out", draftSaying("Expect {wind_start}, then forty."), /did not stick/, 2],
    ["invents a placeholder", draftSaying("Expect {bite}."), /did not stick/, 2],
    ["calls it safe", draftSaying("It is safe."), /did not stick/, 2],
    ["sends bad JSON", '{"conditions": ', /did not stick/, 2],
    ["answers 429", "429", /busy/, 2],
    ["stalls", "stall", /too long/, 1],
  ])("a model that %s saves nothing and uses none up", async (_, turn, message, tries) => {
    const account = await newAccount("pro");
    const order = await chartTrip(account);
    const deadline = new AbortController();
    const timeout = jest.spyOn(AbortSignal, "timeout").mockReturnValue(deadline.signal);
    provider.play(() => {
      if (turn === "stall") deadline.abort();
      return turn;
    });

    const { status, data } = await callers[name](writeReport, order, account);
    expect([status, data.error.message]).toEqual([503, expect.stringMatching(message)]);
    expect(provider.requests).toHaveLength(tries);
    expect([await reportsOf(account), await slotsUsedBy(account)]).toEqual([[], 0]);

    timeout.mockRestore();
    provider.play(draftSaying("Expect 7777 kt."), reportScript.answer);
    await callers[name](writeReport, order, account);
    const [{ sections }] = await reportsOf(account);
    expect(JSON.stringify(sections)).not.toContain("7777");
  });
});
