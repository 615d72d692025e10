import { MapLine, MapMarker, MapPolygon } from "@/map/components/shapes";
import { STACKING } from "@/map/stacking";
import { moveCorner, tapCorner, type ZoneDraft } from "@/saved/zoneDraft";
import { DEFAULT_MARK_COLOR, useMarkColor } from "@/ui/markColors";
import { RADIUS, themedStyles, TOUCH } from "@/ui/theme";
import { boundsContain, centerOf, distanceNm } from "@core/geo";
import type { Viewport } from "@core/geo/viewport";
import { useMemo } from "react";
import { View } from "react-native";
import { zoneLook } from "./ZoneShapes";

/** How many corners get a handle, nearest the middle first. An imported outline can have hundreds. */
const MOST_HANDLES = 40;

export function DraftOutline({
  draft: { zone, corners },
  viewport,
}: {
  draft: ZoneDraft;
  viewport: Viewport;
}) {
  const styles = useStyles();
  const color = useMarkColor(zone?.color ?? DEFAULT_MARK_COLOR);
  const look = zoneLook(color);
  const handle = useMemo(
    () => (
      <View style={styles.target}>
        <View style={[styles.handle, { borderColor: color }]} />
      </View>
    ),
    [styles, color],
  );
  const handled = corners
    .map((corner, index) => ({
      corner,
      index,
      range: distanceNm(centerOf(viewport.bounds), corner),
    }))
    .filter(({ corner }) => boundsContain(viewport.bounds, corner))
    .sort((a, b) => a.range - b.range)
    .slice(0, MOST_HANDLES)
    .sort((a, b) => a.index - b.index);

  return (
    <>
      <MapPolygon points={corners} {...look} />
      {corners.length === 2 && (
        <MapLine points={corners} color={color} width={look.strokeWidth} zIndex={look.zIndex} />
      )}
      {handled.map(({ corner, index }) => (
        <MapMarker
          key={index}
          point={corner}
          label={`Corner ${index + 1}`}
          zIndex={STACKING.handles}
          onPress={() => tapCorner(index)}
          onDragEnd={(point) => moveCorner(index, point)}
        >
          {handle}
        </MapMarker>
      ))}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { width: TOUCH.least, height: TOUCH.least, padding: 11 },
  handle: { flex: 1, borderRadius: RADIUS.round, borderWidth: 4, backgroundColor: palette.halo },
}));
