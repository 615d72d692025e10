import type { ProtectedArea } from "@core/chart/legalSchemas";
import { SPECIES_IDS, type SpeciesId } from "@core/species";
import { keysOf } from "@core/util/collections";
import { uniq } from "es-toolkit/array";
import { z } from "zod";
import { CommandError } from "../command";
import { type GeoFeature, parseAt } from "./geoJson";

/** What an area means for a sport boat. Every ruling in this file is model-labelled. */
type Ruling = Pick<ProtectedArea, "kind" | "rule" | "status" | "speciesIds">;

const SPECIES_GROUPS = {
  all: [...SPECIES_IDS],
  bottomfish: ["lingcod", "rockfish"],
  halibut: ["halibut"],
  salmon: ["chinook", "coho"],
} satisfies Record<string, SpeciesId[]>;

const noTake = (kind: string, rule = "No fishing of any kind."): Ruling => ({
  kind,
  rule,
  status: "closed",
  speciesIds: SPECIES_GROUPS.all,
});

const restricted = (kind: string): Ruling => ({
  kind,
  rule: "Some or all fishing is prohibited. Each such area has its own rules, which Blueseam does not hold, so it suggests no stop here.",
  status: "restricted",
  speciesIds: SPECIES_GROUPS.all,
});

const CALIFORNIA_TYPES = {
  SMR: noTake("state marine reserve"),
  FMR: noTake("federal marine reserve"),
  "SMCA (No-Take)": noTake("no-take state marine conservation area"),
  "Special Closure": noTake(
    "special closure",
    "Boating or access is restricted for part or all of the year. Blueseam treats it as closed to all fishing.",
  ),
  SMCA: restricted("state marine conservation area"),
  FMCA: restricted("federal marine conservation area"),
  SMP: restricted("state marine park"),
  SMRMA: restricted("state marine recreational management area"),
};

const YELLOWEYE_AREA: Ruling = {
  kind: "yelloweye rockfish conservation area",
  rule: "Recreational fishing for groundfish (including lingcod and rockfish) and halibut is prohibited. A boat fishing here for anything else may not have them aboard. Transit is allowed.",
  status: "closed",
  speciesIds: [...SPECIES_GROUPS.bottomfish, ...SPECIES_GROUPS.halibut],
};

const EXCLUSION_AREA: Ruling = {
  kind: "groundfish exclusion area",
  rule: "Fishing for groundfish (including lingcod and rockfish) is prohibited. Check the rule before you fish here for anything else with them aboard.",
  status: "closed",
  speciesIds: SPECIES_GROUPS.bottomfish,
};
/** NOAA's file gives no status for exclusion areas, and this one is not known to bind anglers. */
const COMMERCIAL_EXCLUSION_AREAS = ["Sur Ridge"];

const federalSchema = z.object({
  name: z.string(),
  kind: z.enum(["YRCA", "GEA", "CCA", "EFHCA"]),
  noaa_status: z.string().nullish(),
});

/** Null for an area that is inactive or binds only commercial gear, as a trawl closure does. */
function federalRuling({ where, properties }: GeoFeature): Ruling | null {
  const { name, kind, noaa_status: status } = parseAt(where, federalSchema, properties);
  if (kind === "YRCA" && !status)
    throw new CommandError(`${where}: noaa_status: A YRCA must say whom it binds.`);
  const bindsAnglers = status
    ? /\bACTIVE FOR [^;]*RECREATIONAL/i.test(status)
    : kind === "GEA" && !COMMERCIAL_EXCLUSION_AREAS.includes(name);
  if (!bindsAnglers) return null;
  if (kind === "YRCA") return YELLOWEYE_AREA;
  return kind === "GEA" ? EXCLUSION_AREA : restricted("federal conservation area");
}

const statedSchema = z.object({
  kind: z.string(),
  restriction: z.string(),
  restricts: z.array(z.enum(keysOf(SPECIES_GROUPS))),
});

/** The ruling of a feature that states its own. Null if it restricts nothing. */
function statedRuling({ where, properties }: GeoFeature): Ruling | null {
  const { kind, restriction, restricts } = parseAt(where, statedSchema, properties);
  const speciesIds = uniq(restricts.flatMap((group): SpeciesId[] => SPECIES_GROUPS[group]));
  return speciesIds.length > 0 ? { kind, rule: restriction, status: "closed", speciesIds } : null;
}

const californiaSchema = z.object({ type: z.enum(keysOf(CALIFORNIA_TYPES)) });

/** What an area means for a sport boat, or null if it does not bind one. An unknown kind is refused. */
export function readRuling(feature: GeoFeature): Ruling | null {
  const { where, properties } = feature;
  if ("restricts" in properties) return statedRuling(feature);
  if ("type" in properties)
    return CALIFORNIA_TYPES[parseAt(where, californiaSchema, properties).type];
  if ("kind" in properties) return federalRuling(feature);
  throw new CommandError(
    `${where}: Nothing says what this area closes. It needs "restricts", CDFW's "type" or NOAA's "kind".`,
  );
}
