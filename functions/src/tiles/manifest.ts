import { getManifest } from "@core/api/tiles";
import { frameId } from "@core/ocean/tiles";
import { route, type Route } from "@functions/http/route";
import type { Platform } from "@functions/platform";
import { servedRegions } from "@functions/settings";
import { createHash } from "node:crypto";
import { firstReleaseFrames } from "./firstRelease";
import { listedFrames } from "./listings";

export function manifestRoute({ db }: Platform): Route {
  return route(getManifest, async ({ input: { regions }, request, response }) => {
    // Only the app's first release names no regions.
    const frames = await (regions
      ? listedFrames(db, "manifests", regions)
      : firstReleaseFrames(db));
    const servedIds = servedRegions().map(({ id }) => id);
    const contents = JSON.stringify([servedIds, frames.map(frameId)]);
    const version = createHash("sha1").update(contents).digest("base64url");

    // Never from a cache alone: the app also asks for it to learn whether it has a signal.
    response.set({ "Cache-Control": "public, no-cache", ETag: `W/"${version}"` });
    // Express would not answer 304 to a client that also sends `no-cache`, as `fetch` does.
    if (request.get("If-None-Match")?.includes(`"${version}"`)) response.status(304).end();
    return { frames, servedIds, version };
  });
}
