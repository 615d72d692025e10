import { Notice } from "@/ui/Notice";
import { counted } from "@core/counted";
import type { Track, TrackPoint } from "@core/records";
import { lengthNm, segmentsOf } from "@core/tracks";
import { memo } from "react";

const ROUNDING_NM = 0.01;

/** Says what a track lacks, if anything. */
export const TrackGaps = memo(function TrackGaps({
  track,
  points,
}: {
  track: Track;
  points: readonly TrackPoint[];
}) {
  const breaks = segmentsOf(points).length - 1;
  const isPartial =
    track.endedAt === undefined || lengthNm(points) < track.distanceNm - ROUNDING_NM;
  const sentences = [
    isPartial && "Part of this track has not reached this phone yet.",
    track.isUntimed && "Its file had no times.",
    breaks > 0 && `The distance leaves out ${counted(breaks, "gap")} with no positions.`,
  ].filter(Boolean);
  return sentences.length > 0 && <Notice tone="info">{sentences.join(" ")}</Notice>;
});
