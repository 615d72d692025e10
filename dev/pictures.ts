import { withStack } from "@dev/stack";
import { findChromium } from "@dev/stack/prerequisites";
import { playwright, runSuites } from "@dev/stack/testRunners";
import { runCommand } from "../scripts/command";

runCommand(async () => {
  findChromium();
  console.log("Starting the app, to take the pictures in docs/images…");
  await withStack({ preview: "built" }, () => runSuites(playwright("--config", "tests/pictures")));
});
