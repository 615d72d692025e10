import { buildSync } from "esbuild";
import { readFileSync } from "node:fs";
import path from "node:path";
import { FUNCTIONS_BUNDLE } from "../functionsBundle";
import { runExpo } from "./expo";
import type { Bundle } from "./inspect";

const EXPORT_FOLDER = "dist";
const REAL_APP_SERVICES = [
  "src/app/_layout",
  "react-native-maps/",
  "expo-file-system/",
  "expo-location/",
  "expo-task-manager/",
  "expo-iap/",
  "expo-notifications/",
  "expo-auth-session/",
  "react-native-webview/",
];
const REAL_SERVER_SERVICES = [
  "nodemailer/",
  "@apple/app-store-server-library/",
  "@googleapis/androidpublisher/",
  "@ai-sdk/anthropic/",
  "functions/src/feeds/",
];

const readJson = (name: string) => JSON.parse(readFileSync(path.join(EXPORT_FOLDER, name), "utf8"));

export function exportPhoneBundles(): Bundle[] {
  runExpo(".", "export", "--source-maps", "--no-bytecode", "--output-dir", EXPORT_FOLDER);
  const { fileMetadata } = readJson("metadata.json");
  return ["ios", "android"].map((name) => {
    const map: { sources: string[]; sourcesContent: string[] } = readJson(
      `${fileMetadata[name].bundle}.map`,
    );
    const sources = new Map(
      map.sources.map((source, index) => [source.replace(/^\//, ""), map.sourcesContent[index]]),
    );
    return { name, sources, required: REAL_APP_SERVICES };
  });
}

export function bundleFunctions(entryPoints = FUNCTIONS_BUNDLE.entryPoints): Bundle {
  const { metafile } = buildSync({
    ...FUNCTIONS_BUNDLE,
    entryPoints,
    metafile: true,
    write: false,
  });
  const sources = new Map(
    Object.keys(metafile.inputs).map((source) => [source, readFileSync(source, "utf8")]),
  );
  return { name: "functions", sources, required: REAL_SERVER_SERVICES };
}
