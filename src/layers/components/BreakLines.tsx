import { formatBreakStep } from "@/layers/breakSteps";
import {
  BREAK_FIELDS,
  BREAK_LAYER_IDS,
  type BreakLayerId,
  useBreakColors,
  useBreaks,
} from "@/layers/hooks/useBreaks";
import { MapLabel } from "@/map/components/MapLabel";
import { MapLine } from "@/map/components/shapes";
import { STACKING } from "@/map/stacking";
import { useLayerOpacity } from "@/ocean/layerSettings";
import { useUnits } from "@/preferences";
import { withOpacity } from "@/ui/palettes";
import { lerp } from "@core/util/math";
import { Fragment } from "react";

const WIDTH = { weakest: 1.25, sharpest: 3.5, casing: 1.5 };
const CASING_OPACITY = 0.5;

export function BreakLines() {
  return BREAK_LAYER_IDS.map((layerId) => <LinesOf key={layerId} layerId={layerId} />);
}

function LinesOf({ layerId }: { layerId: BreakLayerId }) {
  const opacity = useLayerOpacity(layerId);
  const colors = useBreakColors(layerId);
  const units = useUnits();
  const breaks = useBreaks(layerId);
  const labels = breaks?.steps.map((step, index) => (
    <MapLabel
      key={index}
      point={step.point}
      text={formatBreakStep(step, BREAK_FIELDS[layerId], units)}
      size="medium"
      zIndex={STACKING.gapLabels}
    />
  ));
  const lines = breaks?.lines.map(({ points, strength }, index) => {
    const width = lerp(WIDTH.weakest, WIDTH.sharpest, strength);
    return (
      <Fragment key={index}>
        <MapLine
          points={points}
          color={withOpacity(colors.casing, CASING_OPACITY * opacity)}
          width={width + WIDTH.casing}
          zIndex={STACKING.contours}
        />
        <MapLine
          points={points}
          color={withOpacity(colors.line, opacity)}
          width={width}
          zIndex={STACKING.breaks}
        />
      </Fragment>
    );
  });
  return (
    <>
      {lines}
      {labels}
    </>
  );
}
