import { checkDeletion, deleteAccount, syncUser } from "@core/api/account";
import { defineEndpoint } from "@core/api/endpoint";
import { FIRST_VERSION, syncRecords } from "@core/api/sync";
import { DAY_MS, HOUR_MS } from "@core/time";
import { devServices } from "@dev/functions/services";
import { idTokenFor } from "@dev/stack/testAccounts";
import { guardDeletions, sweepDeletions } from "@functions/auth/deletion";
import { saveStatement } from "@functions/billing/purchases";
import { accountRoute } from "@functions/http/route";
import { userDoc } from "@functions/platform";
import { chargeDailyLimit } from "@functions/quota";
import { allRoutes } from "@functions/routes";
import written from "@tests/fixtures/format-1.json";
import { ACCOUNT_COLLECTIONS } from "@tests/support/collections";
import { BOAT } from "@tests/support/planning";
import {
  call,
  emptyPlatform,
  newAccount,
  platform,
  serveRoutes,
  settableClock,
} from "@tests/support/stack";
import { z } from "zod";

jest.mock("firebase-functions/logger");
afterEach(() => jest.restoreAllMocks());

const SETTINGS = {
  units: "imperial",
  depthUnit: "fathoms",
  temperatureUnit: "fahrenheit",
  homePortId: null,
};

const fromPhone = (settings = {}, changed = [], disclaimerAcceptedAt = 1000) => ({
  settings: { ...SETTINGS, ...settings },
  changed,
  disclaimerAcceptedAt,
});

describe("the User document", () => {
  test("is made from the first phone, and a new phone's defaults do not replace it", async () => {
    const account = await newAccount();
    const chosen = { depthUnit: "meters", homePortId: "newport-or" };
    const { user } = (await call(syncUser, fromPhone(chosen), account)).data;
    expect(user).toMatchObject({
      id: account.uid,
      email: account.email,
      disclaimerAcceptedAt: 1000,
      ...chosen,
    });

    expect((await call(syncUser, fromPhone({}, [], 2000), account)).data.user).toEqual(user);
    expect((await userDoc(platform.db, account.uid).get()).data()).toEqual({
      ...user,
      userId: account.uid,
      sync: expect.any(Object),
      formatVersion: 1,
    });
  });

  test("merges two phones' changes setting by setting", async () => {
    const account = await newAccount();
    await call(syncUser, fromPhone(), account);
    await call(syncUser, fromPhone({ depthUnit: "feet" }, ["depthUnit"]), account);
    const { data } = await call(
      syncUser,
      fromPhone({ units: "metric", homePortId: "ilwaco-wa" }, ["units"]),
      account,
    );
    expect(data.user).toMatchObject({
      depthUnit: "feet",
      units: "metric",
      homePortId: "ilwaco-wa",
    });
  });

  test("keeps the boat that was last sent, for a phone that has none", async () => {
    const account = await newAccount();
    const send = async (boat) =>
      (await call(syncUser, { ...fromPhone(), boat }, account)).data.user.boat;
    expect(await send(null)).toBeNull();
    await send({ ...BOAT, name: "Sold" });
    await send(BOAT);
    expect(await send(null)).toEqual(BOAT);
  });

  test("takes 500 changes a day, and can still be read after that", async () => {
    const own = emptyPlatform(settableClock());
    const [account, ask] = [await newAccount(), await serveRoutes(allRoutes(own, devServices))];
    const changes = { uid: account.uid, what: "changes to your settings", limit: 500 };
    await chargeDailyLimit(own, changes, 499);
    const statusOf = async (changed) =>
      (await ask(syncUser, fromPhone({}, changed), account)).status;
    expect([await statusOf(["units"]), await statusOf(["units"]), await statusOf([])]).toEqual([
      200, 429, 200,
    ]);
  });

  test.each([
    ["settings.tier", fromPhone({ tier: "pro" })],
    ["settings.id", fromPhone({ id: "someone-else" })],
    ["settings.depthUnit", fromPhone({ depthUnit: "leagues" })],
    ["changed.0", fromPhone({}, ["email"])],
  ])("refuses %s", async (field, input) => {
    const { data } = await call(syncUser, input, await newAccount());
    expect(data.error).toMatchObject({ code: "invalid", field });
  });
});

describe("the settings record", () => {
  let number = 0;
  const change = (id, fields, action?) => ({
    kind: "settings",
    id,
    isDeleted: action === "delete",
    edits: [{ writer: "phone", number: ++number, action, fields }],
  });
  const sync = async (account, changes = [], cursor = {}) =>
    (await call(syncRecords, { changes, cursor, version: FIRST_VERSION }, account)).data;
  const documentOf = async ({ uid }) => (await userDoc(platform.db, uid).get()).data();

  test("makes a new account's User document", async () => {
    const account = await newAccount();
    await sync(account, [change(account.uid, { units: "metric" }, "create")]);
    expect(await documentOf(account)).toMatchObject({
      id: account.uid,
      email: account.email,
      units: "metric",
      createdAt: expect.any(Number),
    });
  });

  test("opens from a User document of format 1, which a new phone's defaults leave whole", async () => {
    const account = await newAccount();
    const { formatVersion, ...user } = {
      ...written.user,
      id: account.uid,
      email: account.email,
      boat: BOAT,
    };
    await userDoc(platform.db, account.uid).set({ ...user, formatVersion });
    const { copies } = await sync(account, [change(account.uid, SETTINGS, "create")]);
    expect(copies).toMatchObject([{ kind: "settings", fields: { ...user, userId: account.uid } }]);
    expect(await documentOf(account)).toMatchObject(user);
  });

  test("is shared with an app of the first release, whose syncs never name it", async () => {
    const account = await newAccount();
    const { cursor } = await sync(account, [
      change(account.uid, { ...SETTINGS, boat: BOAT }, "create"),
    ]);
    const { data } = await call(syncUser, fromPhone({ units: "metric" }, ["units"]), account);
    expect(data.user).toMatchObject({ boat: BOAT, homePortId: null });

    const oldSync = await call(syncRecords, { changes: [], cursor: {} }, account);
    expect(oldSync.status).toBe(200);
    expect(JSON.stringify(oldSync.data)).not.toContain("settings");
    expect((await sync(account, [], cursor)).copies).toMatchObject([
      { fields: { units: "metric", boat: BOAT } },
    ]);
  });

  test("refuses another id, a deletion, a bad boat and the server's own fields", async () => {
    const [account, other] = [await newAccount(), await newAccount()];
    await sync(account, [change(account.uid, SETTINGS, "create")]);
    const before = await documentOf(account);
    const bad = {
      "not in your account": change(other.uid, SETTINGS, "create"),
      "cannot be deleted": change(account.uid, {}, "delete"),
      "too large": change(account.uid, { boat: { ...BOAT, cruiseKt: 500 } }),
      email: change(account.uid, { email: other.email }),
      tier: change(account.uid, { tier: "pro" }),
    };
    const { rejections } = await sync(account, Object.values(bad));
    expect(rejections.map(({ reason }) => reason)).toEqual(
      Object.keys(bad).map(expect.stringContaining),
    );
    expect([await documentOf(account), await documentOf(other)]).toEqual([before, undefined]);
  });
});

describe("deleting an account", () => {
  async function pathsUnder(parent): Promise<string[]> {
    const docs = (
      await Promise.all((await parent.listCollections()).map((each) => each.listDocuments()))
    ).flat();
    return (
      await Promise.all(docs.map(async (doc) => [doc.path, ...(await pathsUnder(doc))]))
    ).flat();
  }

  /** Two accounts, each with a document of every kind and one that lies outside its own tree. */
  async function openWorld() {
    const clock = settableClock();
    const own = emptyPlatform(clock);
    const [account, bystander] = [await newAccount("pro", own), await newAccount("pro", own)];
    const batch = own.db.batch();
    for (const { uid } of [account, bystander]) {
      batch.set(userDoc(own.db, uid), { id: uid });
      batch.set(own.db.doc(`elsewhere/of-${uid}`), { userId: uid });
      for (const kind of ACCOUNT_COLLECTIONS)
        batch.set(userDoc(own.db, uid).collection(kind).doc(), {});
    }
    await batch.commit();
    const others = (await pathsUnder(own.db)).filter((path) => !path.includes(account.uid));
    const ask = await serveRoutes(allRoutes(own, devServices));

    async function expectErased({ isMarked = true } = {}) {
      const mark = isMarked ? [`deletions/${account.uid}`] : [];
      expect((await pathsUnder(own.db)).sort()).toEqual([...others, ...mark].sort());
      await expect(platform.auth.getUser(account.uid)).rejects.toThrow("no user record");
    }
    return { own, clock, account, bystander, ask, expectErased };
  }

  test("erases all of it and nothing else, and its token brings nothing back", async () => {
    const { account, bystander, ask, expectErased } = await openWorld();
    expect((await ask(deleteAccount, {}, account)).status).toBe(200);
    expect((await ask(syncUser, fromPhone(), account)).status).toBe(401);
    await expectErased();

    // A phone that lost the reply is refused on its second try, and can learn why.
    expect((await ask(deleteAccount, {}, account)).status).toBe(401);
    expect((await ask(checkDeletion, { accountId: account.uid })).data).toEqual({
      isDeleted: true,
    });
    expect((await ask(checkDeletion, { accountId: bystander.uid })).data).toEqual({
      isDeleted: false,
    });
  });

  test("is refused while a web subscription renews, also behind a longer store plan", async () => {
    const { own, account, ask, expectErased } = await openWorld();
    const enter = (seller, days, willRenew, asOf) => {
      const terms = {
        plan: "yearly" as const,
        isTrial: false,
        expiresAt: Date.now() + days * DAY_MS,
      };
      const statement = { ...terms, seller, willRenew, asOf, reference: seller, buyerId: null };
      return saveStatement(own, statement, account.uid);
    };
    await enter("web", 30, true, 1);
    await enter("apple", 365, true, 1);
    const { status, data } = await ask(deleteAccount, {}, account);
    expect([status, data.error.message]).toEqual([409, expect.stringMatching(/^Cancel your Pro/)]);
    expect((await ask(checkDeletion, { accountId: account.uid })).data.isDeleted).toBe(false);

    await enter("web", 30, false, 2);
    expect((await ask(deleteAccount, {}, account)).status).toBe(200);
    await expectErased();
  });

  test.each([
    ["db", "recursiveDelete"],
    ["db", "listCollections"],
    ["auth", "deleteUser"],
  ])("can be run again after %s.%s failed", async (service, step) => {
    const { own, account, ask, expectErased } = await openWorld();
    jest.spyOn(own[service], step).mockRejectedValueOnce(new Error("Unavailable"));
    expect((await ask(deleteAccount, {}, account)).status).toBe(500);
    expect((await ask(deleteAccount, {}, account)).status).toBe(200);
    await expectErased();
  });

  test("erases what a call that was already under way writes afterward", async () => {
    const { own, account, ask, expectErased } = await openWorld();
    const slowWrite = defineEndpoint({
      path: "/slow",
      access: "account",
      request: z.object({}),
      reply: z.object({}),
    });
    const overtaken = accountRoute(slowWrite, async ({ uid }) => {
      await ask(deleteAccount, {}, account);
      await userDoc(own.db, uid).collection("catches").add({});
      return {};
    });
    const askSlowly = await serveRoutes(guardDeletions(own, [overtaken]));
    expect((await askSlowly(slowWrite, {}, account)).status).toBe(401);
    await expectErased();
  });

  test("is not undone by a custom token from before", async () => {
    const { account, ask, expectErased } = await openWorld();
    const customToken = await platform.auth.createCustomToken(account.uid);
    await ask(deleteAccount, {}, account);
    const revived = { idToken: await idTokenFor(customToken) };
    expect((await ask(syncUser, fromPhone(), revived)).status).toBe(401);
    await expectErased();
  });

  test("is finished by the sweep if the phone never asks again, and leaves no mark", async () => {
    const { own, clock, account, ask, expectErased } = await openWorld();
    jest.spyOn(own.db, "recursiveDelete").mockRejectedValueOnce(new Error("Unavailable"));
    await ask(deleteAccount, {}, account);
    await sweepDeletions(own);
    await expectErased();
    clock.time += 2 * HOUR_MS;
    await sweepDeletions(own);
    await expectErased({ isMarked: false });
  });
});
