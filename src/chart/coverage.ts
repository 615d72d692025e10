import { type LegalAreas, type Port, portById, suggestedPorts } from "@core/chart";
import { nearestRegion, type Region } from "@core/geo/regions";
import type { LayerId } from "@core/ocean/layers";
import { layerReaches, type ServedIds } from "@core/ocean/layers/reach";
import { listOf } from "@core/trips/planner/wording";
import { compact, partition, uniq } from "es-toolkit/array";

/** What a region has and lacks, in sentences. */
interface Coverage {
  has: string;
  /** What is not there at all. Empty if nothing is missing. */
  lacks: string;
  /** What is there in less detail than elsewhere. Empty if nothing is. */
  limits: string;
}

/** The kinds of ocean data, each by a layer that stands for it. */
const KINDS: { layerId: LayerId; name: string }[] = [
  { layerId: "sst", name: "temperature" },
  { layerId: "chlorophyll", name: "color" },
  { layerId: "seaHeight", name: "sea-surface height" },
  { layerId: "currents", name: "currents" },
  { layerId: "wind", name: "wind" },
  { layerId: "waves", name: "waves" },
  { layerId: "radar", name: "radar" },
  { layerId: "lightning", name: "lightning watch" },
];

const NEIGHBORS: Partial<Record<Port["country"], string>> = { CA: "Canada", MX: "Mexico" };

export function isServed({ id }: Region, servedIds: ServedIds): boolean {
  return servedIds?.includes(id) ?? true;
}

/** A region's ports, likeliest first for someone at one of them or else at its default port. */
export function portsOf(region: Region, from?: Port): Port[] {
  const isInRegion = (port: Port) => nearestRegion(port) === region;
  const first = from && isInRegion(from) ? from : portById(region.defaultPortId)!;
  return suggestedPorts(first).filter(isInRegion);
}

export function describeCoverage(
  region: Region,
  servedIds: ServedIds,
  legalAreas: LegalAreas,
): Coverage {
  const ports = portsOf(region);
  const abroad = uniq(compact(ports.map(({ country }) => NEIGHBORS[country])));
  const local = [
    abroad.length > 0 && `No Weather Service text or NOAA tides in ${listOf(abroad, "or")}.`,
    describeMissingClosures(ports, legalAreas),
  ];
  if (!isServed(region, servedIds)) {
    return {
      has: "Has the map, sun and moon, waypoints and the logbook.",
      lacks: sentences("Not served: no ocean or weather layers, and no FishScore.", ...local),
      limits: "",
    };
  }

  const [reached, unreached] = partition(KINDS, ({ layerId }) => layerReaches(layerId, region)).map(
    (kinds) => kinds.map(({ name }) => name),
  );
  const { color, model, goes } = region.sources;
  const coarse = compact([color === "global" && "color", model === "espc" && "currents"]);
  return {
    has: `Has ${listOf(reached, "and")}.`,
    lacks: sentences(unreached.length > 0 && `No ${listOf(unreached, "or")}.`, ...local),
    limits: sentences(
      coarse.length > 0 && `Coarser ${listOf(coarse, "and")}.`,
      goes === null && "Temperature is daily, not hourly.",
    ),
  };
}

function describeMissingClosures(ports: Port[], legalAreas: LegalAreas): string | false {
  const waters = ports.map(({ entrance }) => legalAreas.watersWithoutClosures(entrance));
  if (waters.every(Boolean)) return "Closed areas are not shown.";
  const names = uniq(compact(waters));
  return names.length > 0 && `Closed areas are not shown in ${listOf(names, "or")}.`;
}

const sentences = (...parts: (string | false)[]) => compact(parts).join(" ");
