import { listen } from "@dev/stack/listen";
import { HOSTS } from "@functions/feeds/settings";
import type { ServerResponse } from "node:http";
import { glm, granules, mrms } from "./buckets";
import { erddap } from "./erddap";
import { gfsFiles, nomadsFilter } from "./gfs";
import { acspo, pace, wcofs } from "./opendap";
import type { Answer, World } from "./world";

type HostName = keyof typeof HOSTS;

const ANSWERS: Record<HostName, Answer> = {
  COASTWATCH: erddap("signed"),
  COASTWATCH_THREDDS: acspo,
  PFEG: erddap("signed"),
  OCEANWATCH: erddap("eastOnly"),
  OCEAN_COLOR: pace,
  COOPS_THREDDS: wcofs,
  NOMADS: gfsFiles,
  NOMADS_FILTER: nomadsFilter,
  GFS_BUCKET: gfsFiles,
  NOAA21_BUCKET: granules,
  MRMS_BUCKET: mrms,
  GOES_BUCKET: glm,
};

/** Answers in a host's place. `body` is what the host would have sent. */
export type Fault = (response: ServerResponse, body: Buffer) => void;

/** Plays every ocean feed's host on loopback. Put `settings` into the environment to use it. */
export async function serveFeedHosts(start: Pick<World, "now"> & Partial<World>) {
  const calm: World = { distort: (value) => value, shift: 0, ...start };
  let world = calm;
  let faults: [RegExp, Fault][] = [];
  /** "HOST/path?query", decoded, and then the byte range if there is one. */
  const requests: string[] = [];

  const server = await listen(async ({ url = "", headers }, response) => {
    const [request, host, address] = /(\w+)(.*)/.exec(decodeURIComponent(url)) ?? [""];
    requests.push([request, headers.range].join(" ").trim());
    const hasRawBrackets = /[[\]]/.test(url);
    const reply = hasRawBrackets
      ? 400
      : ((await ANSWERS[host as HostName]?.(address, world)) ?? 404);

    let body = Buffer.from(typeof reply === "number" ? `Error { code=${reply}; }` : reply);
    const [, first, last] = /(\d+)-(\d*)/.exec(headers.range ?? "") ?? [];
    response.statusCode = typeof reply === "number" ? reply : first ? 206 : 200;
    if (response.statusCode === 206) body = body.subarray(+first, last ? +last + 1 : undefined);
    const [, fault] = faults.find(([pattern]) => pattern.test(request)) ?? [];
    if (fault) fault(response, body);
    else response.end(body);
  });

  return {
    ...server,
    requests,
    settings: {
      ...Object.fromEntries(
        Object.keys(HOSTS).map((name) => [`FEED_${name}_URL`, `${server.url}/${name}`]),
      ),
      FEED_WAIT_SCALE: "0",
    },
    change(changes: Partial<World>) {
      world = { ...world, ...changes };
    },
    intercept(pattern: RegExp, fault: Fault) {
      faults.unshift([pattern, fault]);
    },
    reset() {
      world = calm;
      faults = [];
      requests.length = 0;
    },
  };
}
