const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const { readdirSync } = require("node:fs");
const path = require("node:path");

const DEV = { regex: "^(@dev|(\\.\\.?/)+dev)/", message: "Nothing that ships imports from dev/." };
const SERVER = { regex: "^@functions/", message: "The app shares code with the server in core/." };
const PARENT = { regex: "^\\.\\./", message: "Import by alias, so that the layers stay checked." };
const TRACKED_SNAPSHOT = {
  name: "valtio",
  importNames: ["useSnapshot"],
  message: "Listing a tracked snapshot's keys throws on Hermes. Use useStore.",
};

const DEV_FLAG = {
  selector: "Identifier[name='__DEV__']",
  message: "The entry point hands stand-ins in.",
};
const PHONE_STORE = {
  selector:
    "ImportSpecifier[imported.name=/^(proxy|proxyMap|proxySet|storedState|storedAccountState)$/]",
  message:
    "The next account would see this store. Use accountState, declare it in storedStates.ts, or list the file in PHONE_STORES.",
};

/** The only files whose stores are not reset when an account leaves. */
const PHONE_STORES = [
  // They describe the phone, its connection or the public ocean data.
  "src/chart/legalAreas.ts",
  "src/map/position.ts",
  "src/ocean/{manifest,tileFiles,tileLoader}.ts",
  "src/services/*.ts",
  // They hold only counters, or what is on screen at the moment.
  "src/map/{crowding,labels,statuses}.ts",
  "src/sync/{openStore,writing}.ts",
  "src/preferences/boat.ts",
  // They follow the account by themselves, because a reset would not be enough.
  "src/logbook/{photoSync,unsentPhotos}.ts",
  "src/offline/packs.ts",
  "src/tracks/recording.ts",
  "src/ui/Confirm.tsx",
];

const forbid = (files, ...patterns) => ({
  files,
  rules: { "no-restricted-imports": ["error", { paths: [TRACKED_SNAPSHOT], patterns }] },
});

/**
 * The parts of each folder, lowest first. A part may import only those before it, so no folder can
 * lie on a cycle. "." stands for the folder's own files. A new part is refused until it is listed.
 */
const IMPORT_ORDER = {
  src: `services ui map sync access preferences steering ocean chart layers picture
    conditions scoring trips floatPlan week returnClock reports tracks saved mapTools logbook season
    myWater recap spots offline helm account billing . app`,
  "src/layers": "waterMatch . legend flow storms showOnly hooks components",
  core: `util . species geo format position exchange chart ocean breaks conditions scoring render offline
    records account trips api sync tracks logbook saved`,
  "core/conditions": "almanac tides .",
  "core/logbook": "snapshot effort . season",
  "core/ocean": "layers tiles bottom sampling eddies storms",
  "core/render": "raster flow",
  "core/scoring": "fishScore waterMatch",
  "core/trips": "routing planner week returnClock spots helm report",
  // Its own files are both the bottom (platform, quota) and the top (the entry), so they are left out.
  "functions/src": `http model auth billing feeds tiles ingest legal conditions scoring records photos
    trips reports`,
};

const importZones = Object.entries(IMPORT_ORDER).flatMap(([folder, order]) => {
  const entries = readdirSync(path.join(__dirname, folder), { withFileTypes: true });
  const ownFiles = entries.filter((entry) => entry.isFile()).map(({ name }) => name);
  const parts = order.split(/\s+/);
  const namesOf = (part) => (part === "." ? ownFiles : [part]);
  return parts.map((part, index) => ({
    target: namesOf(part).map((name) => `${folder}/${name}`),
    from: folder,
    except: [
      ...parts.slice(0, index + 1).flatMap(namesOf),
      ...(parts.includes(".") ? [] : ownFiles),
    ],
    message: "Imports run one way: see IMPORT_ORDER in eslint.config.js.",
  }));
});

module.exports = defineConfig([
  expoConfig,
  { ignores: ["tmp/", "**/.expo/", "**/dist/", "functions/lib/"] },
  {
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: importZones }],
      "no-restricted-syntax": ["error", DEV_FLAG],
    },
  },
  {
    files: ["src/**"],
    ignores: PHONE_STORES,
    rules: { "no-restricted-syntax": ["error", DEV_FLAG, PHONE_STORE] },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["tests/**"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  forbid(["index.ts", "src/**"], DEV, SERVER, PARENT, {
    regex: "^@/app/",
    message: "Routes compose features; nothing imports a route.",
  }),
  forbid(["functions/**"], DEV, { regex: "^@/", message: "The server shares only core/." }),
  forbid(["core/**"], DEV, {
    regex: "^(@/|@core/|@functions/|node:|react|@?expo|@?firebase|valtio)",
    message: "core/ is plain TypeScript with relative imports.",
  }),
]);
