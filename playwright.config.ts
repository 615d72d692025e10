import { defineConfig } from "@playwright/test";
import path from "node:path";
import { SCRATCH, URLS } from "./dev/stack/place";
import { findChromium } from "./dev/stack/prerequisites";

const ALONE = /\.alone\.spec\.ts$/;

export default defineConfig({
  testDir: "tests/browser",
  outputDir: path.join(SCRATCH, "failures"),
  reporter: "list",
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 25_000 },
  use: {
    baseURL: URLS.app,
    viewport: { width: 390, height: 844 },
    // Far from the coast, so that a time shown in the phone's zone rather than the place's stands out.
    timezoneId: "America/New_York",
    actionTimeout: 25_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-sync",
        "--disable-quic",
        "--disable-gpu",
        "--no-first-run",
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
        "--use-fake-device-for-media-stream",
      ],
    },
  },
  projects: [
    { name: "together", testIgnore: ALONE },
    // These move the clock or break a feed, which every other test would feel.
    // A run empties its project's folder, so theirs is apart.
    {
      name: "alone",
      testMatch: ALONE,
      workers: 1,
      outputDir: path.join(SCRATCH, "failures-alone"),
    },
  ],
});
