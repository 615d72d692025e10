import { MapLabel } from "@/map/components/MapLabel";
import { MapLine, MapMarker } from "@/map/components/shapes";
import { STACKING } from "@/map/stacking";
import { useReadoutPoint } from "@/mapTools/readout";
import { legsOf, moveRulerPoint, removeRulerPoint, useRulerPoints } from "@/mapTools/ruler";
import { useCompass } from "@/preferences/compass";
import { layout } from "@/ui/Row";
import { RADIUS, themedStyles, usePalette } from "@/ui/theme";
import { formatRangeAndBearing } from "@core/format/navigation";
import { boundsAround, centerOf, type LatLon } from "@core/geo";
import { View } from "react-native";
import { RangeRings } from "./RangeRings";

/** What the tools draw on the chart: range rings, the ruler and the point that is read out. */
export function ToolShapes() {
  const rulerPoints = useRulerPoints();
  const readoutPoint = useReadoutPoint();
  return (
    <>
      <RangeRings />
      {rulerPoints && <RulerLine points={rulerPoints} />}
      {readoutPoint && (
        <MapMarker point={readoutPoint} label="Point read out" zIndex={STACKING.selectedPoint}>
          <Dot />
        </MapMarker>
      )}
    </>
  );
}

function RulerLine({ points }: { points: LatLon[] }) {
  const { halo, text } = usePalette();
  const compass = useCompass();
  return (
    <>
      <MapLine points={points} color={halo} width={5} zIndex={STACKING.routeCasing} />
      <MapLine points={points} color={text} width={2} zIndex={STACKING.route} />
      {legsOf(points).map(({ from, to }, index) => (
        <MapLabel
          key={index}
          point={centerOf(boundsAround([from, to]))}
          text={formatRangeAndBearing(from, to, compass)}
          placement="below"
          zIndex={STACKING.selectedPoint}
        />
      ))}
      {points.map((point, index) => (
        <MapMarker
          key={index}
          point={point}
          label={`Ruler point ${index + 1}`}
          zIndex={STACKING.handles}
          onPress={() => removeRulerPoint(index)}
          onDragEnd={(to) => moveRulerPoint(index, to)}
        >
          <View style={layout.target}>
            <Dot />
          </View>
        </MapMarker>
      ))}
    </>
  );
}

function Dot() {
  return <View style={useStyles().dot} />;
}

const useStyles = themedStyles((palette) => ({
  dot: {
    width: 18,
    height: 18,
    borderRadius: RADIUS.round,
    borderWidth: 4,
    borderColor: palette.text,
    backgroundColor: palette.halo,
  },
}));
