import type { BuildOptions } from "esbuild";

/** The options for bundling the server. Cloud Functions uploads one folder, so core/ is bundled in. */
export const FUNCTIONS_BUNDLE = {
  bundle: true,
  platform: "node",
  format: "cjs",
  target: "node20",
  // The runtime looks for Firebase's SDKs by name. The others load files from beside themselves.
  external: [
    "firebase-admin",
    "firebase-functions",
    "h5wasm",
    "@cornerstonejs/codec-openjpeg",
    "@neaps/tide-database",
  ],
  entryPoints: ["functions/src/index.ts"],
  outfile: "functions/lib/index.js",
} satisfies BuildOptions;
