import { useCompass } from "@/preferences/compass";
import { useHomePort } from "@/preferences/ports";
import { canSelect } from "@/saved/hooks/useSelection";
import { KINDS } from "@/saved/kinds";
import { openMark } from "@/saved/navigation";
import { RecordRow } from "@/sync/components/RecordRow";
import { formatTrackStart } from "@/tracks/wording";
import { useMarkColor } from "@/ui/markColors";
import { usePalette } from "@/ui/theme";
import {
  type Compass,
  formatPosition,
  formatRange,
  formatRangeAndBearing,
} from "@core/format/navigation";
import { boundsAround, centerOf, type LatLon } from "@core/geo";
import { formatArea, type SavedMark } from "@core/saved";
import { memo } from "react";

interface Props {
  mark: SavedMark;
  /** What ranges are measured from. */
  origin: LatLon;
  isFirst: boolean;
  isLast: boolean;
  /** Undefined unless the list is selecting. */
  isSelected?: boolean;
  onToggle(id: string): void;
}

export const SavedRow = memo(function SavedRow({
  mark,
  origin,
  isSelected,
  onToggle,
  ...place
}: Props) {
  const { kind, record } = mark;
  const { timeZone } = useHomePort();
  const compass = useCompass();
  const { strong } = usePalette();
  const color = useMarkColor(kind === "tracks" ? "" : record.color);
  const checkBox =
    isSelected !== undefined && canSelect(mark)
      ? { isChecked: isSelected, onPress: () => onToggle(record.id) }
      : undefined;
  return (
    <RecordRow
      record={record}
      title={record.name}
      facts={factsOf(mark, origin, compass, timeZone)}
      badge={{ icon: KINDS[kind].icon, ink: "halo", fill: kind === "tracks" ? strong : color }}
      onPress={() => openMark(kind, record.id)}
      checkBox={checkBox}
      {...place}
    />
  );
});

function factsOf(
  { kind, record }: SavedMark,
  origin: LatLon,
  compass: Compass,
  homeTimeZone: string,
): string {
  switch (kind) {
    case "waypoints":
      return `${formatPosition(record)}\n${formatRangeAndBearing(origin, record, compass)}`;
    case "zones":
      return `${formatArea(record.polygon)}\n${formatRangeAndBearing(origin, centerOf(boundsAround(record.polygon)), compass)}`;
    case "tracks":
      return `${record.endedAt === undefined ? "Recording" : formatRange(record.distanceNm)}\n${formatTrackStart(record, homeTimeZone)}`;
  }
}
