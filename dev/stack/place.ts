import { DEFAULT_APP_PORT, LOOPBACK, portsFrom, urlsFrom } from "@dev/addresses";
import path from "node:path";

const APP_PORT = Number(process.env.BLUESEAM_PORT ?? DEFAULT_APP_PORT);

export const PORTS = portsFrom(APP_PORT);
export const URLS = urlsFrom(LOOPBACK, APP_PORT);

export const ROOT = process.env.BLUESEAM_ROOT ?? path.join(__dirname, "../..");
/** This stack's generated Firebase project and logs. The emulator would not watch a hidden folder. */
export const SCRATCH = path.join(ROOT, "tmp", String(APP_PORT));
