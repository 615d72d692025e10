import { MapPanel } from "@/map/components/MapPanel";
import { useMapTaps } from "@/map/taps";
import {
  addRulerPoint,
  clearRuler,
  closeRuler,
  legsOf,
  openRuler,
  removeRulerPoint,
  RULER_PANEL,
  useRulerPoints,
} from "@/mapTools/ruler";
import { useCompass } from "@/preferences/compass";
import { useVantage } from "@/preferences/vantage";
import { Button, IconButton } from "@/ui/Button";
import { layout, Row } from "@/ui/Row";
import { type Compass, formatRange, formatRangeAndBearing } from "@core/format/navigation";
import { distanceNm, type LatLon } from "@core/geo";
import { sumBy } from "es-toolkit/math";
import { RangeRingsToggle } from "./RangeRings";

export function RulerButton() {
  return <IconButton kind="floating" icon="ruler" label="Ruler" onPress={openRuler} />;
}

export function RulerPanel() {
  const points = useRulerPoints();
  return points && <OpenRuler points={points} />;
}

function OpenRuler({ points }: { points: LatLon[] }) {
  const vantage = useVantage();
  const compass = useCompass();
  useMapTaps(addRulerPoint);
  return (
    <MapPanel name={RULER_PANEL} {...describeRuler(points, compass)} onClose={closeRuler}>
      {points.length === 0 ? (
        <Button
          kind="soft"
          label={`Start at ${vantage.name}`}
          onPress={() => addRulerPoint(vantage)}
        />
      ) : (
        <Row>
          <Button
            kind="soft"
            icon="undo"
            label="Undo"
            style={layout.fill}
            onPress={() => removeRulerPoint(points.length - 1)}
          />
          <Button kind="soft" label="Clear" style={layout.fill} onPress={clearRuler} />
        </Row>
      )}
      <RangeRingsToggle />
    </MapPanel>
  );
}

function describeRuler(points: LatLon[], compass: Compass) {
  const legs = legsOf(points);
  const last = legs.at(-1);
  if (!last) {
    const end = points.length === 0 ? "from" : "to";
    return { title: "Ruler", subtitle: `Tap the point to measure ${end}` };
  }
  const lastLeg = formatRangeAndBearing(last.from, last.to, compass);
  if (legs.length === 1)
    return { title: lastLeg, subtitle: "Tap to add a leg. Hold to drag a point." };
  const total = sumBy(legs, ({ from, to }) => distanceNm(from, to));
  return { title: `${formatRange(total)} in ${legs.length} legs`, subtitle: `Last leg ${lastLeg}` };
}
