import { LOOPBACK } from "@dev/addresses";
import { PORTS, ROOT } from "@dev/stack/place";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import {
  ACCOUNT_COLLECTIONS,
  READABLE_COLLECTIONS,
  SERVER_COLLECTIONS,
} from "@tests/support/collections";
import { setLogLevel } from "firebase/firestore";
import { readFileSync } from "node:fs";
import path from "node:path";

const OWNER = "owner";

/** Each collection, and what its owner may do. Nobody else may do anything. */
const TABLE: [string, string[]][] = [
  ["users", ["get"]],
  ...ACCOUNT_COLLECTIONS.map((kind): [string, string[]] => [
    `users/${OWNER}/${kind}`,
    READABLE_COLLECTIONS.includes(kind) ? ["get", "list"] : [],
  ]),
  ...[...SERVER_COLLECTIONS, "unheardOf", `users/${OWNER}/unheardOf`].map(
    (name): [string, string[]] => [name, []],
  ),
];

const OPERATIONS = {
  get: (collection) => collection.doc(OWNER).get({ source: "server" }),
  list: (collection) => collection.get({ source: "server" }),
  create: (collection, uid) =>
    collection.doc(uid === OWNER ? "new" : (uid ?? "new")).set({ userId: uid }),
  update: (collection) => collection.doc(OWNER).update({ tier: "pro", role: "admin" }),
  delete: (collection) => collection.doc(OWNER).delete(),
};

const CALLERS = { owner: OWNER, "other user": "other", guest: null };

let environment;
const databases = {};

beforeAll(async () => {
  setLogLevel("silent");
  const rules = readFileSync(path.join(ROOT, "firestore.rules"), "utf8");
  environment = await initializeTestEnvironment({
    projectId: "demo-rules",
    firestore: { host: LOOPBACK, port: PORTS.firestore, rules },
  });
  await environment.withSecurityRulesDisabled(async (server) => {
    const db = server.firestore();
    await Promise.all(TABLE.map(([name]) => db.collection(name).doc(OWNER).set({ userId: OWNER })));
  });
  for (const [caller, uid] of Object.entries(CALLERS)) {
    const context = uid
      ? environment.authenticatedContext(uid)
      : environment.unauthenticatedContext();
    databases[caller] = context.firestore();
  }
});

afterAll(() => environment.cleanup());

async function allowedTo(caller, name) {
  const allowed = [];
  for (const [operation, attempt] of Object.entries(OPERATIONS)) {
    await attempt(databases[caller].collection(name), CALLERS[caller]).then(
      () => allowed.push(operation),
      (error) => expect(error.code).toBe("permission-denied"),
    );
  }
  return allowed;
}

describe.each(TABLE)("%s", (name, ownerMay) => {
  test.each([
    ["owner", ownerMay],
    ["other user", []],
    ["guest", []],
  ])("%s: of get, list, create, update and delete, only %j", async (caller, expected) => {
    expect(await allowedTo(caller, name)).toEqual(expected);
  });
});

test.each(READABLE_COLLECTIONS)("nobody lists everyone's %s", async (kind) => {
  const everyones = databases["other user"].collectionGroup(kind).get({ source: "server" });
  await expect(everyones).rejects.toMatchObject({ code: "permission-denied" });
});
