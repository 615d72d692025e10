export interface Bundle {
  name: string;
  /** The text of every module in it, by path from the project's root. */
  sources: Map<string, string>;
  /** Modules that it must hold, so that an empty or mis-wired bundle cannot pass. */
  required: string[];
}

const DEV_MODULE =
  /^(dev|tests|bench)\/|node_modules\/(leaflet|smtp-server|idb-keyval|simplex-noise)\//;

/** Signs of dev code. Only our own modules are searched, as libraries have their own test switches. */
const DEV_TRACES: [what: string, pattern: RegExp][] = [
  ["a test login", /blueseam\.test|test-(free|trial|pro|expired)|demo-blueseam/],
  ["an emulator switch", /connect\w+Emulator|_EMULATOR/],
  ["a loopback address", /127\.0\.0\.1|localhost/],
  ["a way to grant a plan without a purchase", /grantPlan/],
  [
    "a store environment that skips signatures",
    /Environment\.(LOCAL_TESTING|XCODE)|"(LocalTesting|Xcode)"/,
  ],
];

export function inspectBundle({ name, sources, required }: Bundle): string[] {
  const paths = [...sources.keys()];
  const ours = [...sources].filter(([path]) => !path.includes("node_modules/"));
  return [
    ...required
      .filter((part) => !paths.some((path) => path.includes(part)))
      .map((part) => `lacks ${part}`),
    ...paths.filter((path) => DEV_MODULE.test(path)).map((path) => `holds ${path}`),
    ...ours.flatMap(([path, text]) =>
      DEV_TRACES.filter(([, pattern]) => pattern.test(text)).map(
        ([what]) => `holds ${what}, in ${path}`,
      ),
    ),
  ].map((fault) => `The ${name} bundle ${fault}.`);
}
