import { syncRecords } from "@core/api/sync";
import {
  chatAboutTrip,
  MAX_MESSAGE_ATTEMPTS_PER_DAY,
  MAX_MESSAGES_PER_DAY,
  MAX_PLANS_PER_DAY,
  MAX_TRIP_CHECKS_PER_DAY,
  proposeTrip,
  recheckTrip,
} from "@core/api/trips";
import { SPECIES_IDS } from "@core/species";
import { DAY_MS } from "@core/time";
import { openRequest } from "@core/trips/planner";
import { sampleConditions } from "@dev/conditions/sample";
import { tripIntentScript } from "@dev/model/tripIntent";
import { userDoc } from "@functions/platform";
import { fetchRecord, listRecords, writeRecord } from "@functions/records/store";
import { tripRoutes } from "@functions/trips/routes";
import { findWaypoints, MAX_WAYPOINT_READS } from "@functions/trips/waypoints";
import { startModelProvider } from "@tests/support/modelProvider";
import { BOAT, expectSoundPlan, FIVE_SPECIES } from "@tests/support/planning";
import { call, newAccount, platform, serveRoutes, settableClock } from "@tests/support/stack";
import { randomUUID } from "node:crypto";

jest.mock("firebase-functions/logger");

const TUNA = openRequest("westport-wa", ["albacore"]);
const propose = async (account, request = TUNA, parts = {}) =>
  (await call(proposeTrip, { request, ...parts }, account)).data;

test("the first release is offered only the fish that it knows", async () => {
  const account = await newAccount();
  const offered = async (parts) =>
    (await propose(account, openRequest("venice-la", ["halibut"]), parts)).suggestions.flatMap(
      ({ request }) => request.speciesIds,
    );
  expect(await offered({ knownSpeciesIds: SPECIES_IDS })).toContain("redSnapper");
  expect(await offered({})).toEqual(["yellowfin"]);
});

test.each(["neah-bay-wa", "westport-wa", "ilwaco-wa", "newport-or"])(
  "on the sample ocean, all five species yield stops from %s",
  async (portId) => {
    const account = await newAccount();
    for (const speciesId of FIVE_SPECIES)
      expectSoundPlan((await propose(account, openRequest(portId, [speciesId]))).trip);
  },
);

test("a proposal is saved for its owner, with tides, and with fuel once there is a boat", async () => {
  const account = await newAccount();
  const { trip, text } = await propose(account, TUNA, { boat: BOAT });
  expect(text).toMatch(/albacore water .* nm \w+ of Westport.* I found (three|four|five) stops/);
  expect(await listRecords(platform.db, account.uid, "trips")).toEqual([trip]);
  expect(trip).toMatchObject({
    userId: account.uid,
    status: "proposed",
    fuelL: expect.any(Number),
  });
  for (const run of [trip.runOut, trip.runHome]) expect(run.crossing.tide).not.toBeNull();
  expect((await propose(account)).trip.fuelL).toBeNull();
});

test.each([
  ["free", false],
  ["expired", false],
  ["trial", true],
  ["pro", true],
])("a %s account's reasons draw on premium layers: %s", async (plan, isPremium) => {
  const { trip } = await propose(await newAccount(plan));
  expect(/break|color|current/i.test(JSON.stringify(trip.stops))).toBe(isPremium);
});

test("the server holds a trip to its states, and to its owner", async () => {
  const [owner, other] = await Promise.all([newAccount(), newAccount()]);
  async function edit({ id }, fields, account = owner) {
    const edits = [{ writer: randomUUID(), number: 1, fields }];
    const changes = [{ kind: "trips", id, isDeleted: false, edits }];
    expect((await call(syncRecords, { changes, cursor: {} }, account)).status).toBe(200);
    return (await fetchRecord(platform.db, owner.uid, "trips", id)).status;
  }

  const { trip } = await propose(owner);
  expect(await edit(trip, { status: "charted" }, other)).toBe("proposed");
  expect(await edit(trip, { status: "charted", cautions: [] })).toBe("proposed");
  expect(await edit(trip, { status: "completed" })).toBe("proposed");
  expect(await edit(trip, { status: "charted" })).toBe("charted");
  expect(await edit(trip, { status: "discarded" })).toBe("charted");
  expect(await edit(trip, { status: "completed" })).toBe("completed");
  expect(await edit(trip, { status: "charted" })).toBe("completed");

  const { trip: declined } = await propose(owner);
  expect(await edit(declined, { status: "discarded" })).toBe("discarded");
  expect(await edit(declined, { status: "charted" })).toBe("discarded");
  expect(await listRecords(platform.db, other.uid, "trips")).toEqual([]);
});

test("a waypoint's name is a place for its owner only", async () => {
  const [owner, other] = await Promise.all([newAccount(), newAccount()]);
  const spot = { name: "Secret Spot", lat: 46.85, lon: -124.6 };
  const waypoint = { ...spot, id: randomUUID(), userId: owner.uid, color: "blue", createdAt: 0 };
  await writeRecord(platform.db, "waypoints", waypoint as any);
  const ask = async (account) =>
    (await call(chatAboutTrip, { request: TUNA, message: "halibut at secret spot" }, account)).data;
  expect((await ask(owner)).trip).toMatchObject({ destinationName: "Secret Spot" });
  expect(await ask(other)).toMatchObject({ trip: null, text: expect.stringMatching(/can’t find/) });
});

test("a message's own waypoints stand in for the account's, of which a bounded few are read", async () => {
  const account = await newAccount();
  const batch = platform.db.batch();
  const spot = { lat: 46.85, lon: -124.6 };
  for (const name of ["Dad’s Hole", ...Array(3 * MAX_WAYPOINT_READS).fill("Mark")]) {
    const id = randomUUID();
    const fields = { ...spot, id, name, userId: account.uid, color: "blue", createdAt: 0 };
    const doc = userDoc(platform.db, account.uid).collection("waypoints").doc(id);
    batch.set(doc, { ...fields, sync: { isDeleted: false } });
  }
  await batch.commit();
  const find = (name) => findWaypoints(platform.db, account.uid, name);
  expect(await find("dad's hole")).toMatchObject([{ name: "Dad’s Hole" }]);
  for (const name of ["mark", "Atlantis"])
    expect(await find(name)).toHaveLength(MAX_WAYPOINT_READS);

  const chat = {
    request: TUNA,
    message: "halibut at mark",
    waypoints: [{ ...spot, name: "Mark" }],
  };
  expect((await call(chatAboutTrip, chat, account)).data.trip.destinationName).toBe("Mark");
});

test.each([
  [proposeTrip, { request: { ...TUNA, portId: "atlantis" } }, "request.portId"],
  [proposeTrip, { request: { ...TUNA, speciesIds: [] } }, "request.speciesIds"],
  [proposeTrip, { request: { ...TUNA, range: { fromNm: 0, toNm: 5000 } } }, "request.range.toNm"],
  [proposeTrip, { request: TUNA, boat: { ...BOAT, cruiseKt: 0 } }, "boat.cruiseKt"],
  [proposeTrip, { request: TUNA, isPro: true }, "isPro"],
  [chatAboutTrip, { request: TUNA, message: " " }, "message"],
  [chatAboutTrip, { request: TUNA, message: "x".repeat(301) }, "message"],
])(
  "bad input is refused by its field, and guests altogether (case %#)",
  async (endpoint, input, field) => {
    const { status, data } = await call(endpoint, input, await newAccount());
    expect([status, data.error.field]).toEqual([400, field]);
    expect((await call(endpoint, input)).status).toBe(401);
  },
);

describe("with a provider of its own", () => {
  const clock = settableClock();
  const QUESTION = { request: TUNA, message: "is it safe?" };
  let provider, callHere;
  beforeAll(async () => {
    provider = await startModelProvider();
    const services = {
      model: provider.model("openai-compatible"),
      conditions: sampleConditions(platform.clock, () => "quiet"),
    };
    callHere = await serveRoutes(tripRoutes({ ...platform, clock }, services));
  });
  afterAll(() => provider.close());
  const slotsOf = ({ uid }) => userDoc(platform.db, uid).collection("slots");
  const usedMessages = (account) => slotsOf(account).orderBy("key").get();

  test("the pickers work with the model down, and a failed message is not counted", async () => {
    const account = await newAccount();
    provider.play("429");
    const { status, data } = await callHere(chatAboutTrip, QUESTION, account);
    expect([status, data.error.message]).toEqual([503, "The assistant is busy right now."]);
    expect((await usedMessages(account)).size).toBe(0);

    provider.play("429");
    expectSoundPlan((await callHere(proposeTrip, { request: TUNA }, account)).data.trip);
    expect(provider.requests).toEqual([]);
  });

  test.each([
    ["messages", chatAboutTrip, QUESTION, MAX_MESSAGE_ATTEMPTS_PER_DAY, 503],
    [
      "plans",
      proposeTrip,
      { request: openRequest("westport-wa", ["dorado"]) },
      MAX_PLANS_PER_DAY,
      200,
    ],
    ["checks", recheckTrip, { tripId: randomUUID() }, MAX_TRIP_CHECKS_PER_DAY, 404],
  ])(
    "%s that come to nothing still reach a daily ceiling",
    async (_, endpoint, input, limit, status) => {
      const account = await newAccount();
      const send = async () => (await callHere(endpoint, input, account)).status;
      provider.play({ unusable: true });
      await send();
      const [counter] = (await slotsOf(account).where("used", "==", 1).get()).docs;
      await counter.ref.update({ used: limit - 1 });
      expect(await send()).toBe(status);

      provider.play(tripIntentScript.answer);
      expect(await send()).toBe(429);
      expect(provider.requests).toEqual([]);
    },
  );

  test("messages are limited by the minute", async () => {
    const account = await newAccount();
    provider.play(tripIntentScript.answer);
    const statuses = [];
    for (let count = 0; count <= chatAboutTrip.callsPerMinute; count++)
      statuses.push((await callHere(chatAboutTrip, QUESTION, account)).status);
    expect(statuses).toEqual([...Array(chatAboutTrip.callsPerMinute).fill(200), 429]);
  });

  test("messages are limited by the day, exactly, and start again on the next", async () => {
    const account = await newAccount();
    provider.play(tripIntentScript.answer);
    const send = async () => (await callHere(chatAboutTrip, QUESTION, account)).status;
    await send();
    const first = (await usedMessages(account)).docs[0].data();
    const batch = platform.db.batch();
    for (let number = 2; number <= MAX_MESSAGES_PER_DAY - 2; number++)
      batch.set(slotsOf(account).doc(`${first.key}-${number}`), first);
    await batch.commit();

    expect((await Promise.all([send(), send(), send(), send()])).sort()).toEqual([
      200, 200, 429, 429,
    ]);
    clock.time += 1.5 * DAY_MS;
    expect(await send()).toBe(200);
  });
});
