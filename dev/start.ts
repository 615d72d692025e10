import { withStack } from "@dev/stack";
import { URLS } from "@dev/stack/place";
import { parseArgs } from "node:util";
import { runCommand } from "../scripts/command";

runCommand(async () => {
  const { values: ocean } = parseArgs({
    options: { live: { type: "boolean" }, recordings: { type: "string" } },
  });
  console.log("Starting the emulators and building the app. The first time takes a minute or two…");
  await withStack({ preview: "live", ocean }, async () => {
    console.log(`Blueseam is at ${URLS.app}. Ctrl-C stops everything.`);
    await new Promise(() => {});
  });
});
