import { defineConfig } from "@playwright/test";
import browserTests from "../../playwright.config";

// Apart from the browser tests, so that running those never rewrites a picture.
export default defineConfig({
  ...browserTests,
  testDir: ".",
  // A scene moves the clock, which the others would feel.
  workers: 1,
  timeout: 300_000,
  projects: [{ name: "pictures", use: { deviceScaleFactor: 1.5 } }],
});
