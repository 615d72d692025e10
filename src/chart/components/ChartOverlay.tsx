import { chartLabels } from "@/chart/labels";
import { useLegalAreas } from "@/chart/legalAreas";
import { useViewport } from "@/map/camera";
import { MapLabels } from "@/map/components/MapLabel";
import { MapLine, MapPolygon } from "@/map/components/shapes";
import { STACKING } from "@/map/stacking";
import { useHasIsotherms, useLayerOpacity } from "@/ocean/layerSettings";
import { useUnits } from "@/preferences";
import { useHomePort } from "@/preferences/ports";
import { withOpacity } from "@/ui/palettes";
import { usePalette } from "@/ui/theme";
import { legalShapesIn } from "@core/chart/legalView";
import { outlinesIn } from "@core/chart/view";
import type { Viewport } from "@core/geo/viewport";
import { useMemo } from "react";
import { LabelTarget, LegalOutline } from "./LegalShapes";

/** Land, contours, legal areas and their labels. All are on the phone, so they show with no signal. */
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
  const legal = useLegalAreas();
  const legalShapes = useMemo(() => legalShapesIn(viewport, legal), [viewport, legal]);
  const outlines = useMemo(
    () =>
      outlinesIn(viewport, legalShapes).filter(({ fathoms }) => hasContours || fathoms === null),
    [viewport, legalShapes, hasContours],
  );
  const labels = useMemo(
    () => chartLabels(viewport, outlines, { home, units, contourOpacity }, legalShapes),
    [viewport, outlines, home, units, contourOpacity, legalShapes],
  );
  // Contours fade under isotherms, for which they could be mistaken.
  const contourColor = withOpacity(palette.contour, contourOpacity * (useHasIsotherms() ? 0.4 : 1));

  return (
    <>
      {legalShapes.map((shape) => (
        <LegalOutline key={shape.key} shape={shape} />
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
      <MapLabels labels={labels} />
      {labels.map(
        ({ subject, ...label }, index) =>
          subject && (
            <LabelTarget key={index} label={label} subject={subject} viewport={viewport} />
          ),
      )}
    </>
  );
}
