import { withStack } from "@dev/stack";
import { findChromium } from "@dev/stack/prerequisites";
import { jest, playwright, runSuites } from "@dev/stack/testRunners";
import { runCommand } from "../scripts/command";

runCommand(async () => {
  findChromium();
  console.log("Starting the emulators and building the app…");
  await withStack({ preview: "built" }, () =>
    runSuites(
      jest("--selectProjects", "emulator", "--maxWorkers", "2"),
      playwright("--project", "together"),
      playwright("--project", "alone"),
    ),
  );
});
