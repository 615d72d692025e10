import { sendSignInCode } from "@core/api/account";
import { appleNotice, checkoutEvent, googleNotice } from "@core/api/billing";
import { LOOPBACK, PROJECT_ID } from "@dev/addresses";
import { EMULATOR_SETTINGS } from "@dev/stack/platform";
import { realFeeds } from "@functions/feeds";
import { ACCOUNT_COLLECTIONS, SERVER_COLLECTIONS } from "@tests/support/collections";
import { build } from "esbuild";
import { execFileSync, fork } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { copyFileSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { resolve } from "node:path";
import { text } from "node:stream/consumers";
import { rootCertificates } from "node:tls";
import { FUNCTIONS_BUNDLE } from "../../scripts/functionsBundle";

/** Holds what `firebase deploy` uploads. */
const PACKAGE = "tmp/bundled/functions";
const BARE_SETTINGS: any = { ...EMULATOR_SETTINGS, GCLOUD_PROJECT: PROJECT_ID };
/** Cloud Functions parses bodies, and keeps the raw bytes, before our server sees a request. */
const SERVER = `
  const express = require("express");
  const verify = (request, _, rawBody) => Object.assign(request, { rawBody });
  const server = express()
    .use(express.json({ verify }), require(".").api)
    .listen(0, "${LOOPBACK}", () => process.send(server.address().port));`;

const read = (file) => readFileSync(file, "utf8");
const requiredSettings = readdirSync("functions/src", { recursive: true, encoding: "utf8" })
  .filter((file) => file.endsWith(".ts"))
  .flatMap((file) => read(`functions/src/${file}`).match(/(?<=requireSetting\(")\w+/g) ?? []);

let endpoints;
beforeAll(async () => {
  await build({ ...FUNCTIONS_BUNDLE, outfile: `tmp/bundled/${FUNCTIONS_BUNDLE.outfile}` });
  copyFileSync("functions/package.json", `${PACKAGE}/package.json`);
  writeFileSync(`${PACKAGE}/server.js`, SERVER);
  // The Firebase CLI finds the functions with this program.
  execFileSync(process.execPath, [resolve("node_modules/.bin/firebase-functions")], {
    cwd: PACKAGE,
    env: { ...BARE_SETTINGS, FUNCTIONS_MANIFEST_OUTPUT_PATH: "manifest.json" },
  });
  ({ endpoints } = JSON.parse(read(`${PACKAGE}/manifest.json`)));
});

async function postToBundle(settings, calls) {
  const env = { ...BARE_SETTINGS, ...settings };
  const child = fork(`${PACKAGE}/server.js`, { env, execArgv: [], silent: true });
  const log = text(child.stderr);
  const statuses = [];
  try {
    const [port] = await once(child, "message");
    for (const [{ path }, body] of calls) {
      const headers = { "content-type": "application/json" };
      const request = { method: "POST", headers, body: JSON.stringify(body) };
      statuses.push((await fetch(`http://${LOOPBACK}:${port}${path}`, request)).status);
    }
  } finally {
    child.kill();
  }
  return { statuses, log: await log };
}

test("the bundle loads on plain Node with no settings, and offers every function", () => {
  const jobs = [...realFeeds().map(({ id }) => id), "wavesAtlantic", "wavesPacific", "wavesGlobal"];
  const scheduled = ["tides", "deletions", ...jobs.map((name) => `ingest-${name}`)];
  expect(Object.keys(endpoints).sort()).toEqual(["api", "tiles", ...scheduled].sort());
  for (const endpoint of [endpoints.api, endpoints.tiles])
    expect(endpoint).toMatchObject({
      region: ["us-west1"],
      httpsTrigger: { invoker: ["public"] },
    });
  for (const name of scheduled) {
    expect(endpoints[name]).toMatchObject({ region: ["us-west1"], scheduleTrigger: {} });
    // Cloud Scheduler waits no longer.
    expect(endpoints[name].timeoutSeconds).toBeLessThanOrEqual(1800);
  }
});

test("every function has a limit on its instances, and the one for tiles holds no secret", () => {
  const unlimited = Object.keys(endpoints).filter((name) => !(endpoints[name].maxInstances >= 1));
  expect(unlimited).toEqual([]);
  expect(endpoints.tiles.secretEnvironmentVariables ?? []).toEqual([]);
});

test("the upload declares every package that the bundle leaves out", () => {
  const { dependencies } = JSON.parse(read("functions/package.json"));
  expect(Object.keys(dependencies)).toEqual(expect.arrayContaining(FUNCTIONS_BUNDLE.external));
});

test("each required setting is either in .env.example or a secret of the api, and is documented", () => {
  const plain = read("functions/.env.example").match(/^\w+(?==)/gm);
  const secrets = endpoints.api.secretEnvironmentVariables.map(({ key }) => key);
  expect([...plain, ...secrets].sort()).toEqual([...new Set(requiredSettings)].sort());

  const page = read("docs/deployment.md");
  const all = [...requiredSettings, ...read(".env.example").match(/^\w+(?==)/gm)];
  expect(all.filter((name) => !page.includes(`\`${name}\``))).toEqual([]);
});

test("every index exemption and TTL policy names a collection that exists", () => {
  for (const { collectionGroup } of JSON.parse(read("firestore.indexes.json")).fieldOverrides)
    expect([...ACCOUNT_COLLECTIONS, ...SERVER_COLLECTIONS]).toContain(collectionGroup);
});

describe("the bundled api", () => {
  const time = "2027-08-14T17:02:11Z";
  const sale = { id: "a", buyerId: randomUUID(), plan: "yearly", isTrial: false, willRenew: true };
  const UNSIGNED = [
    [appleNotice, { signedPayload: "unsigned" }],
    [
      checkoutEvent,
      { type: "subscription.updated", timestamp: time, data: { ...sale, expiresAt: time } },
    ],
  ];

  test("logs a missing setting by its name, and lets nothing stand in for it", async () => {
    const { statuses, log } = await postToBundle({}, [
      ...UNSIGNED,
      [googleNotice, { message: { data: "" } }],
      [sendSignInCode, { email: "skipper@example.com", appLink: "blueseam://sign-in" }],
    ]);
    expect(statuses).toEqual([500, 500, 500, 500]);
    for (const name of ["APP_STORE_BUNDLE_ID", "CHECKOUT_URL", "PLAY_PACKAGE_NAME", "APP_SCHEMES"])
      expect(log).toContain(`The setting ${name} is missing.`);
  });

  test("loads the sellers' libraries once it has their settings", async () => {
    const settings = {
      ...Object.fromEntries(requiredSettings.map((name) => [name, "1234"])),
      APP_STORE_ROOT_CERTIFICATES: btoa(rootCertificates[0]),
      CHECKOUT_URL: `https://${LOOPBACK}/`,
    };
    const { statuses } = await postToBundle(settings, UNSIGNED);
    expect(statuses).toEqual([403, 403]);
  });
});
