import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

/** Libraries whose native code must be patched before a release is built. */
const PATCHED_PACKAGES = ["react-native-maps", "react-native-svg"];

/** The files that a patch changes, each with the passages that it holds once patched. */
function patchedFilesOf(patch: string) {
  return patch
    .split(/^diff --git .* b\//m)
    .slice(1)
    .map((section) => {
      const [header, ...hunks] = section.split(/^@@.*\n/m);
      const passages = hunks.map((hunk) => hunk.replace(/^[-\\].*\n|^[ +]/gm, ""));
      return { name: header.split("\n")[0], passages };
    });
}

/** Lists the patches that are missing or not applied, as after an install with `--ignore-scripts`. */
export function inspectPatches(root = "."): string[] {
  const read = (name: string) => readFileSync(path.join(root, name), "utf8");
  const folder = path.join(root, "patches");
  const patches = existsSync(folder) ? readdirSync(folder) : [];

  const missing = PATCHED_PACKAGES.map(
    (name) => `${name}+${JSON.parse(read(`node_modules/${name}/package.json`)).version}.patch`,
  ).filter((patch) => !patches.includes(patch));
  const unpatched = patches
    .flatMap((patch) => patchedFilesOf(read(`patches/${patch}`)))
    .filter(({ name, passages }) => !passages.every((passage) => read(name).includes(passage)));
  return [
    ...missing.map((patch) => `patches/${patch} is missing.`),
    ...unpatched.map(({ name }) => `${name} is not patched. Run "npm run postinstall".`),
  ];
}
