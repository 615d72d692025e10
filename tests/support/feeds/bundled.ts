import { buildSync } from "esbuild";
import { execFile } from "node:child_process";
import path from "node:path";
import { FUNCTIONS_BUNDLE } from "../../../scripts/functionsBundle";

interface Exit {
  code: number | null;
  stdout: string;
  stderr: string;
}

/** Bundles a script as the deployed functions are bundled, and returns a way to run it on plain Node. */
export function bundleLikeFunctions(entry: string) {
  const outfile = `tmp/bundled/${path.parse(entry).name}.js`;
  const inject = [path.join(__dirname, "loopbackOnly.ts")];
  buildSync({ ...FUNCTIONS_BUNDLE, entryPoints: [entry], outfile, inject });
  return (args: string[], settings: Record<string, string>) =>
    new Promise<Exit>((resolve) => {
      const env = { ...process.env, ...settings };
      const child = execFile(process.execPath, [outfile, ...args], { env }, (_, stdout, stderr) =>
        resolve({ code: child.exitCode, stdout, stderr }),
      );
    });
}
