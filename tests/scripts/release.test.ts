import { bundleFunctions } from "../../scripts/release/bundles";
import { inspectBundle } from "../../scripts/release/inspect";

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
