import { portById } from "@core/chart";
import { MISSING } from "@core/format/units";
import type { Bounds } from "@core/geo";
import type { Grid } from "@core/geo/grid";
import type { Region } from "@core/geo/regions";
import { type LayerId, LAYERS } from "@core/ocean/layers";
import { formatAge } from "@core/time";
import { keysOf } from "@core/util/collections";
import { conditionsChecks } from "@functions/conditions/checks";
import { realConditionsServices } from "@functions/conditions/production";
import { realProbes } from "@functions/feeds";
import type { Product } from "@functions/feeds/feed";
import { servedRegions } from "@functions/settings";
import { uniq } from "es-toolkit/array";
import { parseArgs } from "node:util";
import { CommandError, runCommand } from "./command";

const NAME_WIDTH = 30;

interface Check {
  feedId: string;
  name: string;
  summarize(): Promise<string>;
}

/** A box of 3° around a region's default port, which holds both shelf and deep water. */
function boxIn({ defaultPortId }: Region): Bounds {
  const port = portById(defaultPortId)!;
  const [south, west] = [port.lat, port.lon].map((degrees) => Math.floor(degrees) - 1);
  return { south, west, north: south + 3, east: west + 3 };
}

function allChecks(now: number): Check[] {
  const ocean = realProbes(servedRegions()).map(({ feedId, sourceId, region, read }) => ({
    feedId,
    name: sourceId,
    summarize: async () => `${region.id}, ${describeProduct(await read(boxIn(region), now), now)}`,
  }));
  const conditions = Object.entries(conditionsChecks(realConditionsServices, now)).map(
    ([name, summarize]) => ({ feedId: "conditions", name, summarize }),
  );
  return [...ocean, ...conditions];
}

function describeProduct(product: Product, now: number): string {
  const age = `${formatAge(now - product.sourceTime)} old`;
  if ("lightning" in product) return `${age}, ${product.lightning.strikes.length} flashes`;
  const layers = keysOf(product.layers).flatMap((layerId) =>
    (product.layers[layerId] ?? []).map(({ bands }) => describeLayer(layerId, bands)),
  );
  return [age, ...layers].join(layers.length > 1 ? `\n${" ".repeat(NAME_WIDTH + 10)}` : ", ");
}

function describeLayer(layerId: LayerId, bands: Grid[]): string {
  const [first, ...others] = bands.map(({ values }) => values.filter(Number.isFinite).sort());
  const gaps = `${Math.round(100 * (1 - first.length / bands[0].values.length))}% gaps`;
  const rest = others.length > 0 ? ` (other bands: ${others.map(rangeOf).join("; ")})` : "";
  return `${layerId} ${rangeOf(first)} ${LAYERS[layerId].unit}${rest}, ${gaps}`;
}

function rangeOf(sorted: Float32Array): string {
  if (sorted.length === 0) return MISSING;
  return [sorted[0], sorted[sorted.length - 1]].map((end) => +end.toPrecision(3)).join(" to ");
}

async function passes({ name, summarize }: Check): Promise<boolean> {
  const print = (verdict: string, text: string) =>
    console.log(verdict.padEnd(8) + name.padEnd(NAME_WIDTH) + text);
  try {
    print("ok", await summarize());
    return true;
  } catch (error) {
    print("FAILED", (error as Error).message);
    return false;
  }
}

runCommand(async () => {
  const checks = allChecks(Date.now());
  const feedIds = uniq(checks.map(({ feedId }) => feedId));
  const { positionals } = parseArgs({ allowPositionals: true });
  if (!positionals.every((feedId) => feedIds.includes(feedId)))
    throw new CommandError(`The feeds are: ${feedIds.join(", ")}.`);

  const chosen = positionals.length > 0 ? positionals : feedIds;
  const results = await Promise.all(
    checks.filter(({ feedId }) => chosen.includes(feedId)).map(passes),
  );
  const failed = results.filter((passed) => !passed).length;
  if (failed > 0) throw new CommandError(`${failed} of ${results.length} checks failed.`);
});
