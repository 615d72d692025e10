import axios from "axios";
import express, { static as serveFolder } from "express";
import path from "node:path";
import { EXPO_CLI, EXPO_OFFLINE } from "../../scripts/expo";
import { listen } from "./listen";
import { PORTS, ROOT, URLS } from "./place";
import { type Program, runLogged, startServer } from "./processes";

// Expo exports only to a folder inside its project.
const EXPORT_FOLDER = path.join(ROOT, "dev/dist", String(PORTS.app));

const expo = (...args: string[]): Program => ({
  name: "bundler",
  command: process.execPath,
  args: ["--dns-result-order=ipv4first", EXPO_CLI, ...args],
  cwd: path.join(ROOT, "dev"),
  env: { ...EXPO_OFFLINE, BROWSER: "none" },
});

/** Serves the app from source, with fast refresh. */
export async function startLivePreview(): Promise<void> {
  await startServer(
    expo("start", "--localhost", "--port", String(PORTS.app)),
    `${URLS.app}/status`,
  );
  // Metro builds on the first request, which would otherwise leave the browser blank for a minute.
  const { data: page } = await axios.get<string>(URLS.app);
  for (const [, script] of page.matchAll(/<script src="(\/[^"]+)"/g))
    await axios.get(URLS.app + script);
}

function exportPreview(): Promise<void> {
  return runLogged(
    expo("export", "--platform", "web", "--no-minify", "--output-dir", EXPORT_FOLDER),
  );
}

/** Serves a release-mode build, which loads much faster in each test's fresh browser. */
export async function startBuiltPreview(): Promise<void> {
  await exportPreview();
  const site = express()
    .use(serveFolder(EXPORT_FOLDER))
    .use((_request, response) => response.sendFile("index.html", { root: EXPORT_FOLDER }));
  await listen(site, PORTS.app);
}
