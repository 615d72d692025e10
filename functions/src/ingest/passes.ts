import {
  type Break,
  clipToOwnPass,
  detectColorBreaks,
  detectTemperatureBreaks,
  distanceToBreaks,
  linesOfPass,
} from "@core/breaks";
import { seaMask } from "@core/chart";
import type { Grid } from "@core/geo/grid";
import type { LayerId } from "@core/ocean/layers";
import { type OceanSource, PASS_LIFETIME_MS } from "@core/ocean/sampling";
import {
  type FrameLabel,
  mergeMosaics,
  type Mosaic,
  mosaicOfPass,
  type PackedFrame,
  packFeatures,
  packMosaic,
  packSteps,
} from "@core/ocean/tiles";
import { withoutShore } from "../feeds/landMask";
import { heldFeatures, heldMosaic } from "./held";
import { trimMosaic, trimToRegion } from "./trim";

/**
 * The mosaics and break lines that a satellite pass changes. Breaks are sought in the pass and
 * never in the mosaic, where the seam between two days would look like one. The pass still has its
 * margin then, so a break just over the region's edge counts.
 */
export async function framesAfterPass(
  held: OceanSource,
  label: FrameLabel,
  grid: Grid,
  now: number,
): Promise<PackedFrame[]> {
  const since = now - PASS_LIFETIME_MS;
  const pass = { time: label.sourceTime, source: label.source };
  if (pass.time < since) return [];

  async function merged(layerId: LayerId, ofPass: Grid): Promise<Mosaic> {
    const before = await heldMosaic(held, layerId);
    const added = mosaicOfPass(ofPass, pass);
    return before ? mergeMosaics(trimMosaic(before, label.regionId), added, since) : added;
  }

  function labelOf<L extends LayerId>(layerId: L, { passes }: Mosaic) {
    const { source, time } = passes[passes.length - 1];
    return { layerId, regionId: label.regionId, source, sourceTime: time };
  }

  async function packLines(
    layerId: "temperatureBreaks" | "colorBreaks",
    breaks: Break[],
    seen: Mosaic,
  ) {
    const before = (await heldFeatures(held, layerId)) ?? [];
    const lines = clipToOwnPass([...before, ...linesOfPass(breaks, pass.time)], seen);
    return packFeatures(labelOf(layerId, seen), lines);
  }

  const mosaic = await merged(label.layerId, trimToRegion(grid, label.regionId));
  // The pass may have been clear only in its margin, which is the next region's.
  if (mosaic.passes.length === 0) return [];
  const frames: PackedFrame[] = [packMosaic(labelOf(label.layerId, mosaic), mosaic)];
  if (label.layerId === "chlorophyll") {
    frames.push(await packLines("colorBreaks", detectColorBreaks(withoutShore(grid)), mosaic));
  }
  if (label.layerId === "sst") {
    const breaks = detectTemperatureBreaks(withoutShore(grid));
    const ofPass = trimToRegion(distanceToBreaks(grid, breaks, seaMask(grid)), label.regionId);
    const distances = await merged("breakDistance", ofPass);
    // No pass may have been clear enough to tell anything.
    if (distances.passes.length > 0) {
      frames.push(
        // History keeps passes and no mosaics, and a late snapshot needs the distance too.
        packSteps({ ...label, layerId: "breakDistance" }, [{ time: pass.time, bands: [ofPass] }]),
        packMosaic(labelOf("breakDistance", distances), distances),
        await packLines("temperatureBreaks", breaks, distances),
      );
    }
  }
  return frames;
}
