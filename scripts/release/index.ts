import { CommandError, runCommand } from "../command";
import { bundleFunctions, exportPhoneBundles } from "./bundles";
import { inspectBundle } from "./inspect";
import { inspectNativeProjects } from "./nativeProjects";
import { inspectPatches } from "./patches";

runCommand(async () => {
  const bundles = [bundleFunctions(), ...exportPhoneBundles()];
  const faults = [
    ...bundles.flatMap(inspectBundle),
    ...inspectNativeProjects(),
    ...inspectPatches(),
  ];
  if (faults.length > 0) throw new CommandError(faults.join("\n"));
  for (const { name, sources } of bundles)
    console.log(`${name}: ${sources.size} modules, with no stand-in or test login.`);
  console.log("The generated iOS and Android projects hold what the stores need.");
  console.log("Every patch is applied.");
});
