import { uniq } from "es-toolkit/array";
import type { Caution } from "../../conditions";
import { absenceAt, describeAbsence, type LayerId } from "../../ocean/layers";
import type { Evidence } from "./evidence";

/** The caution for stops in water that has no ocean data, whose gaps would pass for cloud. */
export function waterCoverageCautions({ trip, servedIds }: Evidence): Caution[] {
  const sentences = trip.stops.flatMap((stop) => {
    const absence = absenceAt("sst", stop, servedIds);
    return absence ? describeAbsence("sst", absence).sentence : [];
  });
  if (sentences.length === 0) return [];
  const stops = sentences.length === trip.stops.length ? "the stops" : "some of the stops";
  return [
    { level: "caution", lead: `No ocean data at ${stops}.`, text: uniq(sentences).join(" ") },
  ];
}

const STORM_LEADS: [LayerId, string][] = [
  ["lightning", "Lightning is not watched"],
  ["radar", "There is no rain radar"],
];

/** The cautions for a route that the storm tracker cannot see, whose silence would pass for calm. */
export function stormCoverageCautions({ trip, servedIds }: Evidence): Caution[] {
  return STORM_LEADS.flatMap(([layerId, lead]) => {
    const absences = trip.route.flatMap((point) => absenceAt(layerId, point, servedIds) ?? []);
    if (absences.length === 0) return [];
    const where = absences.length === trip.route.length ? "this trip" : "part of this trip";
    const { sentence } = describeAbsence(layerId, absences[0]);
    return { level: "caution", lead: `${lead} on ${where}.`, text: sentence };
  });
}
