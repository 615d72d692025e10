import { LOOPBACK } from "@dev/addresses";
import { once } from "node:events";
import { createServer } from "node:net";
import { sync as which } from "which";
import { CommandError } from "../../scripts/command";
import { PORTS } from "./place";

const PROGRAMS = {
  java: "Java is not installed. The Firestore emulator needs it.",
  firebase: "The Firebase CLI is not installed. Get it with: npm install -g firebase-tools@14",
};

export async function checkPrerequisites(): Promise<void> {
  for (const [program, message] of Object.entries(PROGRAMS)) {
    if (!which(program, { nothrow: true })) throw new CommandError(message);
  }
  for (const port of Object.values(PORTS)) {
    const probe = createServer().listen(port, LOOPBACK);
    await once(probe, "listening").catch(() => {
      throw new CommandError(`Port ${port} is busy. Stop what is using it, or set BLUESEAM_PORT.`);
    });
    await once(probe.close(), "close");
  }
}

export function findChromium(): string {
  const names = [process.env.CHROMIUM_PATH ?? "chromium", "chromium-browser", "google-chrome"];
  const found = names.map((name) => which(name, { nothrow: true })).find(Boolean);
  if (!found) throw new CommandError("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return found;
}
