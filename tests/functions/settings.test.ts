import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const FOLDER = path.join(__dirname, "../../functions");
const read = (...parts) => readFileSync(path.join(FOLDER, ...parts), "utf8");

test(".env.example names every setting that the functions require", () => {
  const required = readdirSync(path.join(FOLDER, "src"), { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".ts"))
    .flatMap((file) => read("src", file).match(/(?<=requireSetting\(")\w+/g) ?? []);
  const listed = read(".env.example").match(/[A-Z_]{4,}/g);
  expect(required).toContain("SMTP_URL");
  expect(required.filter((name) => !listed.includes(name))).toEqual([]);
});
