import { execSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { bundleFunctions } from "../../scripts/release/bundles";
import { inspectBundle } from "../../scripts/release/inspect";
import { inspectPatches } from "../../scripts/release/patches";

test("the release check would stop the dev functions", () => {
  expect(inspectBundle(bundleFunctions(["dev/functions/index.ts"]))).toEqual(
    expect.arrayContaining([
      "The functions bundle holds dev/functions/index.ts.",
      "The functions bundle holds an emulator switch, in dev/stack/platform.ts.",
    ]),
  );
});

test.each([
  ['signIn("test-pro")', "a test login"],
  [
    "new SignedDataVerifier(roots, true, Environment.LOCAL_TESTING)",
    "a store environment that skips signatures",
  ],
])("it finds %s in shipped code", (text, what) => {
  const bundle = { name: "ios", sources: new Map([["src/a.ts", text]]), required: ["expo-iap/"] };
  expect(inspectBundle(bundle)).toEqual([
    "The ios bundle lacks expo-iap/.",
    `The ios bundle holds ${what}, in src/a.ts.`,
  ]);
});

describe("the patches", () => {
  const { scripts } = JSON.parse(readFileSync("package.json", "utf8"));
  const patchedFiles = readdirSync("patches").flatMap((patch) =>
    readFileSync(`patches/${patch}`, "utf8").match(/(?<=^\+\+\+ b\/).*/gm)!,
  );
  const manifests = patchedFiles.map((name) => `node_modules/${name.split("/")[1]}/package.json`);
  let root: string;

  function copy(...names: string[]) {
    for (const name of names) cpSync(name, path.join(root, name), { recursive: true });
  }

  function run(command: string) {
    const PATH = path.resolve("node_modules/.bin") + path.delimiter + process.env.PATH;
    return execSync(command, { cwd: root, env: { ...process.env, PATH }, encoding: "utf8" });
  }

  beforeEach(() => {
    root = mkdtempSync(path.join(tmpdir(), "blueseam-patches-"));
    copy("package.json", "patches");
  });
  afterEach(() => rmSync(root, { recursive: true }));

  test("stop a release until an install has applied them", () => {
    copy(...patchedFiles, ...manifests);
    run("patch-package --reverse");
    expect(inspectPatches(root)).toEqual(
      patchedFiles.map((name) => `${name} is not patched. Run "npm run postinstall".`),
    );
    run(scripts.postinstall);
    expect(inspectPatches(root)).toEqual([]);
  });

  test("stop a release if there is none for the installed version", () => {
    copy(...manifests);
    rmSync(path.join(root, "patches"), { recursive: true });
    expect(inspectPatches(root)).toEqual(
      readdirSync("patches").map((patch) => `patches/${patch} is missing.`),
    );
  });

  test("are skipped by an install of the functions alone", () => {
    expect(run(scripts.postinstall)).toBe("");
  });
});
