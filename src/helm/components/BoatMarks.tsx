import { useDrift } from "@/helm/drift";
import { useTarget } from "@/helm/targets";
import { BoatMarker } from "@/map/components/BoatMarker";
import { MapLabel } from "@/map/components/MapLabel";
import { MapLine, MapMarker } from "@/map/components/shapes";
import { courseOf, useRecentFix } from "@/map/position";
import { STACKING } from "@/map/stacking";
import { type Target, useIsAtHelm } from "@/steering";
import { RADIUS, themedStyles, usePalette } from "@/ui/theme";
import { travel } from "@core/geo";
import { memo } from "react";
import { View } from "react-native";

/** The course line ends where the boat will be after this long. */
const COURSE_LINE_HOURS = 0.25;

/** The boat on the chart and, at the helm, its course line, its target and its drift. */
export function BoatMarks() {
  return (
    <>
      {useIsAtHelm() && <SteeringMarks />}
      <BoatMarker />
    </>
  );
}

function SteeringMarks() {
  const { accent, text } = usePalette();
  const fix = useRecentFix();
  const target = useTarget();
  const start = useDrift(target)?.start;
  const course = fix && courseOf(fix);
  const zIndex = STACKING.steering;
  return (
    <>
      {fix?.speedKt !== undefined && course !== null && (
        <MapLine
          points={[fix, travel(fix, course, fix.speedKt * COURSE_LINE_HOURS)]}
          color={accent}
          width={3}
          zIndex={zIndex}
        />
      )}
      {fix && target && (
        <MapLine dashed points={[target, fix]} color={text} width={2} zIndex={zIndex} />
      )}
      {target && <TargetRing lat={target.lat} lon={target.lon} name={target.name} />}
      {target && start && (
        <>
          <MapLine dashed points={[target, start]} color={accent} width={2} zIndex={zIndex} />
          <MapLabel
            point={start}
            text="Start drift"
            placement="besideDot"
            color="accent"
            zIndex={STACKING.selectedPoint}
          />
        </>
      )}
    </>
  );
}

/** A ring, so that the stop or waypoint inside it still shows. */
const TargetRing = memo(function TargetRing({ name, ...point }: Target) {
  return (
    <MapMarker point={point} label={`Target: ${name}`} zIndex={STACKING.routeLabel}>
      <View style={useStyles().ring} />
    </MapMarker>
  );
});

const useStyles = themedStyles((palette) => ({
  ring: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.round,
    borderWidth: 3,
    borderColor: palette.text,
  },
}));
