import { KINDS } from "@/saved/kinds";
import { openMark } from "@/saved/navigation";
import { RecordRow } from "@/sync/components/RecordRow";
import { whenOf } from "@/tracks/wording";
import { useMarkColor } from "@/ui/markColors";
import { usePalette } from "@/ui/theme";
import { boundsAround, centerOf, type LatLon } from "@core/geo";
import { formatPosition, formatRange, formatRangeAndBearing } from "@core/navigationText";
import { formatArea, type SavedMark } from "@core/saved";
import { memo } from "react";

interface Props {
  mark: SavedMark;
  /** What ranges are measured from. */
  origin: LatLon;
  isFirst: boolean;
  isLast: boolean;
}

export const SavedRow = memo(function SavedRow({ mark, origin, ...place }: Props) {
  const { kind, record } = mark;
  const { strong } = usePalette();
  const color = useMarkColor(kind === "tracks" ? "" : record.color);
  return (
    <RecordRow
      record={record}
      title={record.name}
      facts={factsOf(mark, origin)}
      badge={{ icon: KINDS[kind].icon, ink: "halo", fill: kind === "tracks" ? strong : color }}
      onPress={() => openMark(kind, record.id)}
      {...place}
    />
  );
});

function factsOf({ kind, record }: SavedMark, origin: LatLon): string {
  switch (kind) {
    case "waypoints":
      return `${formatPosition(record)}\n${formatRangeAndBearing(origin, record)}`;
    case "zones":
      return `${formatArea(record.polygon)}\n${formatRangeAndBearing(origin, centerOf(boundsAround(record.polygon)))}`;
    case "tracks":
      return `${record.endedAt === undefined ? "Recording" : formatRange(record.distanceNm)}\n${whenOf(record)}`;
  }
}
