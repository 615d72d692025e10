import type { Feed } from "@functions/feeds/feed";
import type { Platform } from "@functions/platform";
import type { Express } from "express";

/** Where the ocean comes from; with neither, it is the sample ocean. */
export interface OceanChoice {
  live?: boolean;
  /** A folder with recorded grids in or below it, and perhaps legal areas in areas/. */
  recordings?: string;
}

/**
 * Plays an outside service, or serves a switch of the dev panel. It runs once the emulators are up,
 * and the stack is ready when it resolves. The server has already parsed JSON and form bodies.
 */
export type StandIn = (stack: {
  server: Express;
  platform: Platform;
  ocean: OceanChoice;
  feeds: Feed[];
}) => Promise<void>;
