import { lookOf } from "@/chart/legalLooks";
import { MapLine, MapPolygon } from "@/map/components/shapes";
import { type Label, LABEL_SPACE } from "@/map/labelLayout";
import { STACKING } from "@/map/stacking";
import { usePressableArea } from "@/map/taps";
import { withOpacity } from "@/ui/palettes";
import { TOUCH, usePalette } from "@/ui/theme";
import type { LegalShape, LegalSubject } from "@core/chart/legalView";
import { fromScreen, toScreen, type Viewport } from "@core/geo/viewport";
import { showClosedArea, showLegalFeature } from "./ClosedAreaPanel";

const TARGET = { width: 80, height: TOUCH.least };
// prettier-ignore
const CORNERS = [[-0.5, -0.5], [0.5, -0.5], [0.5, 0.5], [-0.5, 0.5]];

/** A protected area, a reef, a fathom line or a border. The lines are dashed, unlike contours. */
export function LegalOutline({ shape }: { shape: LegalShape }) {
  const color = usePalette()[lookOf(shape).color];
  const { kind, feature, points } = shape;
  if (kind === "reef")
    return (
      <MapPolygon points={points} fill={withOpacity(color, 0.16)} zIndex={STACKING.contours} />
    );
  if (kind !== "area")
    return (
      <MapLine dashed points={points} color={color} width={1.5} zIndex={STACKING.closedAreas} />
    );
  return (
    <MapPolygon
      points={points}
      fill={withOpacity(color, 0.14)}
      stroke={color}
      strokeWidth={1.25}
      zIndex={STACKING.closedAreas}
      onPress={() => showClosedArea(feature)}
    />
  );
}

interface TargetProps {
  label: Label;
  subject: LegalSubject;
  viewport: Viewport;
}

/** Makes a label explain its feature when tapped. Lines and reefs leave other taps to the water. */
export function LabelTarget({ label, subject, viewport }: TargetProps) {
  const { x, y } = toScreen(viewport, label.point);
  const middle = label.placement === "below" ? y + LABEL_SPACE.marker : y;
  usePressableArea({
    points: CORNERS.map(([across, down]) =>
      fromScreen(viewport, { x: x + across * TARGET.width, y: middle + down * TARGET.height }),
    ),
    // Under the areas, so that a tap in closed water always says so.
    zIndex: STACKING.contours,
    onPress: () => showLegalFeature(subject),
  });
  return null;
}
