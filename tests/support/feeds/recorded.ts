import { REGIONS } from "@core/geo/regions";
import { recording } from "@tests/support/recordings";
import { readFileSync } from "node:fs";
import { hosts, probeNamed } from "./harness";

export const PNW = REGIONS[0].bounds;

export const recorded = (file) => readFileSync(recording(`feeds/${file}`));
export const serve = (pattern, body) =>
  hosts.intercept(pattern, (response) => response.writeHead(200).end(body));

export function readNewest(sourceId, bounds, time): Promise<any> {
  const now = Date.parse(time);
  hosts.change({ now });
  return probeNamed(sourceId).read(bounds, now);
}

export const gridIn = (product, layerId) => product.layers[layerId][0].bands[0];
export const near = (...values) => values.map((value) => expect.closeTo(value, 3));
