import { withStack } from "@dev/stack";
import { URLS } from "@dev/stack/place";
import { parseArgs } from "node:util";
import { runCommand } from "../scripts/command";

runCommand(async () => {
  const { values: ocean } = parseArgs({
    options: { live: { type: "boolean" }, recordings: { type: "string" } },
  });
  console.log("Starting the emulators and filling the ocean…");
  await withStack({ preview: "live", ocean }, async () => {
    console.log(
      `Blueseam is at ${URLS.app}. The first load takes a minute. Ctrl-C stops everything.`,
    );
    await new Promise(() => {});
  });
});
