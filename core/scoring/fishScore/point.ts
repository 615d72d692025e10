import { uniq } from "es-toolkit/array";
import { z } from "zod";
import type { SolunarPhase } from "../../conditions/almanac";
import type { LatLon } from "../../geo";
import { bottomField, type FieldId } from "../../ocean/layers";
import type { Sampler } from "../../ocean/sampling";
import type { FactorId, Species } from "../../species";
import { tabulate } from "../../util/collections";
import { type FactorValues, type FishScore, scoreWater, weightedFactors } from "./score";

/**
 * The source of surface temperature: observed passes, or the cloud-free estimate where the user has
 * chosen it.
 */
export const surfaceFieldSchema = z.enum(["sst", "sstAnalysis"]);
export type SurfaceField = z.infer<typeof surfaceFieldSchema>;

export interface ScoreQuery {
  species: Species;
  point: LatLon;
  time: number;
  solunarPhase: SolunarPhase;
  surface: SurfaceField;
}

/** The field behind each factor over a seabed this deep. The surface never stands in for a deeper value. */
export function factorFields(
  species: Species,
  surface: SurfaceField,
  seabedM: number | null,
): Record<FactorId, FieldId> {
  const { habitat, prefDepthM } = species;
  const swimsAboveSeabed = prefDepthM !== undefined && (seabedM === null || seabedM >= prefDepthM);
  const deep: FieldId = swimsAboveSeabed ? `temperature${prefDepthM}` : "seabedTemperature";
  return {
    temperature: habitat === "surface" ? surface : deep,
    breakDistance: "breakDistance",
    chlorophyll: "chlorophyll",
    depth: "depth",
    current: "currentSpeed",
  };
}

/** Every field that scoring this species may read. */
export function scoringFields(species: Species, surface: SurfaceField): FieldId[] {
  const choices = [0, Infinity].map((seabedM) => factorFields(species, surface, seabedM));
  const fields = choices.flatMap((choice) => weightedFactors(species).map((id) => choice[id]));
  return uniq(fields).concat(bottomField(species.id) ?? []);
}

export function scorePoint({ sample }: Sampler, query: ScoreQuery): FishScore {
  const { species, point, time, solunarPhase, surface } = query;
  const fields = factorFields(species, surface, sample("depth", point, time).value);
  const values: FactorValues = tabulate(
    weightedFactors(species),
    (id) => sample(fields[id], point, time).value,
  );
  const bottom = bottomField(species.id);
  if (bottom) values.bottom = sample(bottom, point, time).value;
  return scoreWater(species, values, solunarPhase);
}
