import { listen } from "@dev/stack/listen";
import { HOSTS } from "@functions/feeds/settings";
import type { ServerResponse } from "node:http";
import { glm, granules, mrms } from "./buckets";
import { erddap } from "./erddap";
import { espcCatalog, espcSubsets } from "./espc";
import { gfsFiles, nomadsFilter } from "./gfs";
import { acspo, pace, wcofs } from "./opendap";
import type { Answer, Reply, World } from "./world";

type HostName = keyof typeof HOSTS;

const ANSWERS: Record<HostName, Answer> = {
  COASTWATCH: erddap("signed"),
  COASTWATCH_THREDDS: acspo,
  PFEG: erddap("signed"),
  OCEANWATCH: erddap("eastOnly"),
  AOML: erddap("signed"),
  OCEAN_COLOR: pace,
  COOPS_THREDDS: wcofs,
  HYCOM_THREDDS: espcCatalog,
  HYCOM_SUBSETS: espcSubsets,
  NOMADS: gfsFiles,
  NOMADS_FILTER: nomadsFilter,
  NOMADS_WAVE_FILTER: nomadsFilter,
  GFS_BUCKET: gfsFiles,
  NOAA21_BUCKET: granules,
  MRMS_BUCKET: mrms,
  GOES_BUCKET: glm,
  GOES_EAST_BUCKET: glm,
};

function inFull(reply: Reply) {
  if (typeof reply === "number") return { status: reply, body: `Error { code=${reply}; }` };
  return typeof reply === "object" && "status" in reply ? reply : { status: 200, body: reply };
}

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

    const whole = inFull(reply);
    let body = Buffer.from(whole.body);
    const [, first, last] = /(\d+)-(\d*)/.exec(headers.range ?? "") ?? [];
    response.statusCode = whole.status === 200 && first ? 206 : whole.status;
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
