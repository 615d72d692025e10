import { type Caution, officialCautions, type WeatherField } from "../../conditions";
import { measure } from "../../format/units";
import type { Report, SectionId } from "../../records";
import { keysOf } from "../../util/collections";
import { describeTurn, exposedSpan } from "../planner";
import { stormCoverageCautions, waterCoverageCautions } from "./coverage";
import {
  atStops,
  collectEvidence,
  type Evidence,
  hoursAfloat,
  type ReportContext,
} from "./evidence";
import type { Fact, Finding } from "./facts";
import { skyFindings, tideFindings } from "./findings/almanac";
import { stopFindings, tripFindings } from "./findings/plan";
import { safetyFindings } from "./findings/safety";
import { surfaceFindings, waterFindings } from "./findings/water";
import { buoyFindings, forecastFindings } from "./findings/weather";
import { evidenceOrigins } from "./origins";

const FINDERS: Record<SectionId, ((evidence: Evidence) => Finding[])[]> = {
  conditions: [
    tripFindings,
    forecastFindings,
    surfaceFindings,
    buoyFindings,
    tideFindings,
    skyFindings,
  ],
  waterStructure: [waterFindings],
  whereToWork: [stopFindings],
  safety: [safetyFindings],
};

const CAUTIONS: Partial<Record<SectionId, (evidence: Evidence) => Caution[]>> = {
  conditions: waterCoverageCautions,
  safety: allCautions,
};

export interface SheetSection {
  id: SectionId;
  facts: Fact[];
  /** Code prints the cautions and the gaps around the model's text. */
  cautions: Caution[];
  missing: string[];
}

/** All that a report may say, before any of it is put into sentences. */
export interface FactSheet extends Pick<
  Report,
  "keyCautions" | "fuelL" | "highlights" | "origins"
> {
  /** The report's sections. A free summary has only Conditions. */
  sections: SheetSection[];
}

export async function buildFactSheet(context: ReportContext): Promise<FactSheet> {
  const evidence = await collectEvidence(context);
  const ids: SectionId[] = context.full ? keysOf(FINDERS) : ["conditions"];
  const sections = ids.map((id) => sectionOf(id, evidence));
  return {
    sections,
    keyCautions: keyCautions(evidence),
    fuelL: evidence.trip.fuelL,
    highlights: highlightsOf(evidence),
    origins: evidenceOrigins(evidence),
  };
}

/**
 * The sections that the model writes. One with no facts is left out, since the model could only
 * make them up.
 */
export function sectionsToDraft({ sections }: FactSheet): SheetSection[] {
  return sections.filter(({ facts }) => facts.length > 0);
}

/** Every fact on the sheet, by name. Any section may cite any of them. */
export function factsByName({ sections }: FactSheet): Map<string, Fact> {
  return new Map(sections.flatMap(({ facts }) => facts).map((fact) => [fact.name, fact]));
}

function sectionOf(id: SectionId, evidence: Evidence): SheetSection {
  const findings = FINDERS[id].flatMap((find) => find(evidence));
  return {
    id,
    facts: findings.filter((finding) => "value" in finding),
    cautions: CAUTIONS[id]?.(evidence) ?? [],
    missing: findings.flatMap((finding) => ("missing" in finding ? finding.missing : [])),
  };
}

function highlightsOf(evidence: Evidence): Report["highlights"] {
  const { surface, units } = evidence;
  const highest = (field: WeatherField) => {
    const values = hoursAfloat(evidence).map((hour) => hour[field]);
    return values.every((value) => value !== null) ? Math.max(...values) : null;
  };
  const [atFirstStop] = atStops(evidence, surface);
  return [
    { label: "Wind to", ...measure("speedKt", highest("windSpeed"), units) },
    { label: "Seas to", ...measure("waveM", highest("waveHeight"), units) },
    {
      label: surface === "sst" ? "Water" : "Water (estimate)",
      ...measure("temperatureC", atFirstStop, units),
    },
  ];
}

/** What stands above every report: official warnings and the time to turn for home. */
function keyCautions({ trip, port, marineReport, now }: Evidence): Caution[] {
  return [
    ...trip.cautions.filter(({ isCarried }) => isCarried),
    ...officialCautions(marineReport, { span: exposedSpan(trip, port), now, zone: port.timeZone }),
    { kind: "turn", level: "caution", ...describeTurn(trip) },
  ];
}

/** What Safety opens with: every caution and the time to turn for home. */
function allCautions(evidence: Evidence): Caution[] {
  const { trip } = evidence;
  return [
    ...trip.cautions,
    ...stormCoverageCautions(evidence),
    { kind: "turn", level: "caution", ...describeTurn(trip) },
  ];
}
