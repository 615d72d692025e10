import { withStack } from "@dev/stack";
import { jest, runSuites } from "@dev/stack/testRunners";
import { existsSync } from "node:fs";
import path from "node:path";
import { CommandError, runCommand } from "../scripts/command";

runCommand(async () => {
  const [folder = "", ...filters] = process.argv.slice(2);
  const recordings = path.resolve(folder);
  if (!existsSync(path.join(recordings, "ocean")))
    throw new CommandError("Name the recordings' folder: npm run test:recordings -- DIR");
  process.env.BLUESEAM_RECORDINGS = recordings;
  await withStack({ preview: "none", ocean: { recordings } }, () =>
    runSuites(jest(...filters, "--selectProjects", "recordings", "--maxWorkers", "2")),
  );
});
