import { chartLabels } from "@/chart/labels";
import { useViewport } from "@/map/camera";
import { MapLabel } from "@/map/components/MapLabel";
import { MapLine, MapPolygon } from "@/map/components/shapes";
import { STACKING } from "@/map/stacking";
import { useLayerOpacity } from "@/ocean/layerSettings";
import { useUnits } from "@/preferences";
import { useHomePort } from "@/preferences/ports";
import { withOpacity } from "@/ui/palettes";
import { usePalette } from "@/ui/theme";
import { CLOSED_AREAS } from "@core/chart";
import { outlinesIn } from "@core/chart/view";
import { type Viewport, zoomOf } from "@core/geo/viewport";
import { useMemo } from "react";
import { showClosedArea } from "./ClosedAreaPanel";

/** The zoom from which closed areas are drawn. Farther out, even the largest is a speck. */
const CLOSED_AREA_MIN_ZOOM = 6;

/**
 * Land, contours, closed areas and their labels. They ship with the app, so they show with no
 * signal.
 */
export function ChartOverlay() {
  const viewport = useViewport();
  return viewport && <Chart viewport={viewport} />;
}

function Chart({ viewport }: { viewport: Viewport }) {
  const palette = usePalette();
  const home = useHomePort();
  const units = useUnits();
  const contourOpacity = useLayerOpacity("contours");
  const hasContours = contourOpacity > 0;
  const outlines = useMemo(
    () => outlinesIn(viewport).filter(({ fathoms }) => hasContours || fathoms === null),
    [viewport, hasContours],
  );
  const labels = useMemo(
    () => chartLabels(viewport, outlines, { home, units, contourOpacity }),
    [viewport, outlines, home, units, contourOpacity],
  );
  const contourColor = withOpacity(palette.contour, contourOpacity);

  return (
    <>
      {zoomOf(viewport) >= CLOSED_AREA_MIN_ZOOM &&
        CLOSED_AREAS.map((area) => (
          <MapPolygon
            key={area.id}
            points={area.polygon}
            fill={withOpacity(palette.danger, 0.14)}
            stroke={palette.danger}
            strokeWidth={1.25}
            zIndex={STACKING.closedAreas}
            onPress={() => showClosedArea(area)}
          />
        ))}
      {outlines.map(({ key, fathoms, points }) =>
        fathoms === null ? (
          <MapPolygon
            key={key}
            points={points}
            fill={palette.land}
            stroke={palette.shore}
            strokeWidth={0.75}
            zIndex={STACKING.land}
          />
        ) : (
          <MapLine
            key={key}
            points={points}
            color={contourColor}
            width={1}
            zIndex={STACKING.contours}
          />
        ),
      )}
      {labels.map(({ id, ...label }) => (
        <MapLabel key={id} {...label} />
      ))}
    </>
  );
}
