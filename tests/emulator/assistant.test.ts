import { writeReport } from "@core/api/reports";
import { FIRST_VERSION, syncRecords } from "@core/api/sync";
import { askAboutTrip, chatAboutTrip, MAX_QUESTIONS_PER_DAY } from "@core/api/trips";
import { openRequest } from "@core/trips/planner";
import { sampleConditions } from "@dev/conditions/sample";
import { reportScript } from "@dev/model/report";
import { tripIntentScript } from "@dev/model/tripIntent";
import { userDoc } from "@functions/platform";
import { listRecords, writeRecord } from "@functions/records/store";
import { reportRoutes } from "@functions/reports/routes";
import { tripRoutes } from "@functions/trips/routes";
import { FLOAT_PLAN_DETAILS } from "@tests/support/floatPlan";
import { startModelProvider } from "@tests/support/modelProvider";
import { BOAT } from "@tests/support/planning";
import { call, newAccount, platform, serveRoutes } from "@tests/support/stack";
import { randomUUID } from "node:crypto";

jest.mock("firebase-functions/logger");

const TUNA = openRequest("westport-wa", ["albacore"]);
let provider, callHere;

beforeAll(async () => {
  provider = await startModelProvider();
  const services = {
    model: provider.model("anthropic"),
    conditions: sampleConditions(platform.clock, () => "quiet"),
  };
  callHere = await serveRoutes([
    ...tripRoutes(platform, services),
    ...reportRoutes(platform, services),
  ]);
});
beforeEach(() =>
  provider.play((input) => (input.message ? tripIntentScript : reportScript).answer(input)),
);
afterAll(() => provider.close());

/** Proposes a trip by chat, and gives the function that goes on talking about it as the app does. */
async function startChat(account) {
  const context = { request: TUNA, boat: BOAT, earlier: [], proposalId: null };
  async function say(message) {
    const { data } = await callHere(chatAboutTrip, { ...context, message }, account);
    context.earlier = [
      { from: "skipper", text: message },
      { from: "assistant", text: data.text.slice(0, 300) },
    ];
    return data;
  }
  const { trip, request } = await say("tuna tomorrow");
  Object.assign(context, { request, proposalId: trip.id });
  return { say, trip, request };
}

const QUESTIONS = {
  "which day is best for halibut?": /leaves.*off Westport/,
  "when is the ebb at Newport?": /^The ebb on the Yaquina Bay bar runs/,
  "why there?": /Stop \d leads, with FishScore \d+/,
  "how does Ilwaco compare?": /^On \w+day/,
};

test("a free user's questions change no trip or request, and get no premium value", async () => {
  const account = await newAccount();
  const { say, trip, request } = await startChat(account);
  for (const [message, text] of Object.entries(QUESTIONS)) {
    const answer = await say(message);
    expect(answer).toMatchObject({ request, trip: null, text: expect.stringMatching(text) });
    expect(JSON.stringify(answer)).not.toMatch(/chlorophyll|mg\/m|break|salinity/i);
  }
  expect(await listRecords(platform.db, account.uid, "trips")).toEqual([trip]);
});

test("a tapped question needs no model, reads no other account's trip, and has a daily limit", async () => {
  const [owner, other] = await Promise.all([newAccount("pro"), newAccount("pro")]);
  const { trip } = await startChat(owner);
  provider.play("500");
  const why = (account) =>
    callHere(
      askAboutTrip,
      { request: TUNA, question: { topic: "why" }, proposalId: trip.id },
      account,
    );
  expect(JSON.stringify((await why(owner)).data.rows)).toContain("mg/m³");
  expect((await why(other)).data.text).toMatch(/once I have proposed a trip/);
  expect(provider.requests).toEqual([]);

  const [counter] = (await userDoc(platform.db, other.uid).collection("slots").get()).docs;
  await counter.ref.update({ used: MAX_QUESTIONS_PER_DAY });
  expect((await why(other)).status).toBe(429);
});

test("an app that cannot show an answer's cautions is given no answer", async () => {
  const chat = { request: TUNA, message: "which day is best?" };
  expect((await callHere(chatAboutTrip, chat, await newAccount())).data.text).toMatch(/^Update/);
});

test("a float plan's details follow the account, and reach the model in no chat or report", async () => {
  const account = await newAccount("pro");
  const fields = { boat: BOAT, floatPlan: FLOAT_PLAN_DETAILS };
  const edits = [{ writer: randomUUID(), number: 1, action: "create", fields }];
  const changes = [{ kind: "settings", id: account.uid, isDeleted: false, edits }];
  const fresh = { cursor: {}, version: FIRST_VERSION };
  await call(syncRecords, { changes, ...fresh }, account);
  const { copies } = (await call(syncRecords, { changes: [], ...fresh }, account)).data;
  expect(copies).toMatchObject([{ kind: "settings", fields }]);

  const { say, trip } = await startChat(account);
  for (const message of [...Object.keys(QUESTIONS), "who is on my float plan?"]) await say(message);
  await writeRecord(platform.db, "trips", { ...trip, status: "charted" });
  const { data } = await callHere(writeReport, { tripId: trip.id, boat: BOAT }, account);
  expect([data.report.full, provider.requests.length]).toEqual([true, 7]);

  const { people, ...rest } = FLOAT_PLAN_DETAILS;
  const texts = [...people, rest].flatMap(Object.values).filter((text) => text?.length > 0);
  const sent = JSON.stringify([provider.requests.map(({ body }) => body), trip]);
  expect(texts).toHaveLength(15);
  expect(texts.filter((text) => sent.includes(text))).toEqual([]);
});
