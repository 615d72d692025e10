const { escapeRegExp } = require("es-toolkit/string");
const { availableParallelism } = require("node:os");

const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@(assets|core|dev|tests)/(.*)$": "<rootDir>/$1/$2",
  "^@functions/(.*)$": "<rootDir>/functions/src/$1",
  // Their "exports" offer only "import", which Jest does not ask for.
  "^h5wasm/node$": "<rootDir>/node_modules/h5wasm/dist/node/hdf5_hl.js",
  "^@neaps/tide-predictor$": "<rootDir>/node_modules/@neaps/tide-predictor",
};

// Published as ES modules only, which Jest has to compile before it can load them.
const ES_MODULES = [
  "@exodus",
  "@neaps",
  "@nodable",
  "d3-",
  "saxen",
  "internmap",
  "flatbush",
  "flatqueue",
  "kdbush",
  "geokdbush",
  "tinyqueue",
  "netcdfjs",
  "iobuffer",
  "fast-png",
  "h5wasm",
  "p-limit",
  "yocto-queue",
  "p-retry",
  "p-timeout",
  "is-network-error",
].join("|");
const NATIVE_MODULES = "@?react-native|@?expo|standard-navigation|@shopify|@?firebase";

const SWC = ["@swc/jest", { jsc: { target: "es2022" } }];
// Code that knows nothing of React Native. SWC compiles it far sooner than Babel, to faster loops.
// The flow code stays with Babel, whose plugin makes its worklets.
const PLAIN_CODE = `core/(?!render/flow/)|functions/|node_modules/(${ES_MODULES}|@?firebase)`;

const common = {
  roots: ["tests", "src", "core", "functions/src"].map((folder) => `<rootDir>/${folder}`),
  moduleNameMapper,
  // Reading a global is slow in Jest's sandbox, and the loops over cells read these two.
  sandboxInjectedGlobals: ["Math", "Number"],
};

const onNode = (displayName, folders) => ({
  ...common,
  displayName,
  testEnvironment: "node",
  testMatch: folders.map((folder) => `<rootDir>/tests/${folder}/**/*.test.ts`),
  transform: { "\\.m?[jt]s$": SWC },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`],
});

const onPhone = (platform, folders) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: folders.map((folder) => `<rootDir>/tests/${folder}/**/*.test.{ts,tsx}`),
  setupFilesAfterEnv: ["<rootDir>/tests/support/phoneSetup.ts"],
  transform: {
    [`^${escapeRegExp(__dirname)}/(${PLAIN_CODE}).*\\.m?[jt]s$`]: SWC,
    "\\.mjs$": "babel-jest",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${NATIVE_MODULES}|${ES_MODULES})`,
    "/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/",
  ],
});

module.exports = {
  testTimeout: 60_000,
  // Jest would leave one core idle, which is half of a small machine.
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    onNode("logic", ["core", "functions", "dev", "scripts"]),
    onPhone("ios", ["src"]),
    // Only the services differ between the two phones.
    onPhone("android", ["src/services"]),
    onNode("emulator", ["emulator"]),
    onNode("recordings", ["recordings"]),
  ],
};
