import { useTrackChunkCounts } from "@/sync";
import { Notice } from "@/ui/Notice";
import { counted } from "@core/format/units";
import type { Track, TrackPoint } from "@core/records";
import { isPartial, segmentsOf } from "@core/tracks";
import { memo } from "react";

/** Says what a track lacks, if anything. */
export const TrackGaps = memo(function TrackGaps({
  track,
  points,
}: {
  track: Track;
  points: readonly TrackPoint[];
}) {
  const breaks = segmentsOf(points).length - 1;
  const isDamaged = useTrackChunkCounts(track.id).damaged > 0;
  const sentences = [
    track.endedAt === undefined && "Another phone is recording this track.",
    isDamaged && "Part of this track was damaged on this phone. It comes back with the next sync.",
    !isDamaged && isPartial(track, points) && "Part of this track has not reached this phone yet.",
    track.isUntimed && "Its file had no times.",
    breaks > 0 && `The distance leaves out ${counted(breaks, "gap")} with no positions.`,
  ].filter(Boolean);
  return sentences.length > 0 && <Notice tone="info">{sentences.join(" ")}</Notice>;
});
