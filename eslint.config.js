const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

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
  selector: "ImportSpecifier[imported.name=/^(proxy|proxyMap|proxySet|savedState)$/]",
  message:
    "The next account would see this store. Use accountState or savedAccountState, or list the file in PHONE_STORES.",
};

/** The only files whose stores are not reset when an account leaves. */
const PHONE_STORES = [
  // They describe the phone, its connection or the public ocean data.
  "src/account/{deletion,onboarding,signIn}.ts",
  "src/map/position.ts",
  "src/ocean/{manifest,tileLoader}.ts",
  "src/offline/reminders.ts",
  "src/services/*.ts",
  "src/ui/theme.ts",
  // They hold only counters, or what is on screen at the moment.
  "src/map/{labels,statuses}.ts",
  "src/sync/{openStore,writing}.ts",
  "src/trips/boat.ts",
  // They follow the account by themselves, because a reset would not be enough.
  "src/account/userSync.ts",
  "src/logbook/{photoSync,unsentPhotos}.ts",
  "src/offline/packs.ts",
  "src/tracks/recording.ts",
  "src/ui/Confirm.tsx",
];

const forbid = (files, ...patterns) => ({
  files,
  rules: { "no-restricted-imports": ["error", { paths: [TRACKED_SNAPSHOT], patterns }] },
});

/** Lets a folder of src/ import only itself and the named folders beneath it. */
const layer = (folder, ...beneath) =>
  forbid([`src/${folder}/**`], DEV, SERVER, PARENT, {
    regex: `^@/(?!(${[folder, ...beneath].join("|")})(/|$))`,
    message: "Imports run one way: routes, features, map/sync/ui, services, core.",
  });

module.exports = defineConfig([
  expoConfig,
  { ignores: ["tmp/", "**/.expo/", "**/dist/", "functions/lib/"] },
  {
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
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
  layer("map", "ui", "services"),
  layer("sync", "ui", "services"),
  layer("ui", "services"),
  layer("services"),
  forbid(["functions/**"], DEV, { regex: "^@/", message: "The server shares only core/." }),
  forbid(["core/**"], DEV, {
    regex: "^(@/|@core/|@functions/|node:|react|@?expo|@?firebase|valtio)",
    message: "core/ is plain TypeScript with relative imports.",
  }),
]);
