import { useViewport } from "@/map/camera";
import { MapLine } from "@/map/components/shapes";
import { STACKING } from "@/map/stacking";
import { useTrackPoints } from "@/tracks/hooks/useTrackPoints";
import { useShownTracks } from "@/tracks/shownTracks";
import { useMarkColor } from "@/ui/markColors";
import { withOpacity } from "@/ui/palettes";
import type { Track } from "@core/records";
import { linesIn } from "@core/tracks";
import { memo, useMemo } from "react";

export function TrackLines() {
  return useShownTracks().map((track, index) => (
    <TrackLine key={track.id} track={track} isLatest={index === 0} />
  ));
}

const TrackLine = memo(function TrackLine({
  track,
  isLatest,
}: {
  track: Track;
  isLatest: boolean;
}) {
  // No break, contour or route is purple.
  const color = useMarkColor("purple");
  const viewport = useViewport();
  const { points } = useTrackPoints(track);
  const lines = useMemo(
    () => (points && viewport ? linesIn(points, viewport) : []),
    [points, viewport],
  );
  return lines.map((line, index) => (
    <MapLine
      key={index}
      points={line}
      color={isLatest ? color : withOpacity(color, 0.6)}
      width={isLatest ? 3 : 2}
      zIndex={STACKING.tracks}
    />
  ));
});
