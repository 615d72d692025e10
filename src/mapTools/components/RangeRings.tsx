import { useViewport } from "@/map/camera";
import { MapLabel } from "@/map/components/MapLabel";
import { MapLine } from "@/map/components/shapes";
import { STACKING } from "@/map/stacking";
import { middleOf, rangeRingsIn } from "@/mapTools/scale";
import { useHomePort } from "@/preferences/ports";
import { rangeRingsState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { usePalette } from "@/ui/theme";
import { ToggleRow } from "@/ui/Toggle";
import { bearingTo, travel } from "@core/geo";
import { Fragment, useMemo } from "react";

/** Rings around the home port, labelled along the line to the middle of the screen. */
export function RangeRings() {
  const { isShown } = useStore(rangeRingsState);
  const { text } = usePalette();
  const viewport = useViewport(isShown);
  const port = useHomePort();
  const rings = useMemo(() => {
    if (!viewport) return [];
    const bearing = bearingTo(port, middleOf(viewport));
    return rangeRingsIn(viewport, port).map((ring) => ({
      ...ring,
      labelPoint: travel(port, bearing, ring.nm),
    }));
  }, [viewport, port]);

  return rings.map(({ nm, points, labelPoint }) => (
    <Fragment key={nm}>
      <MapLine points={points} color={text} width={1} zIndex={STACKING.contours} />
      <MapLabel point={labelPoint} text={`${nm} nm`} size="medium" zIndex={STACKING.gapLabels} />
    </Fragment>
  ));
}

export function RangeRingsToggle() {
  const { isShown } = useStore(rangeRingsState);
  const { name } = useHomePort();
  return <ToggleRow label={`Range rings from ${name}`} value={isShown} onChange={switchRings} />;
}

function switchRings(isShown: boolean): void {
  rangeRingsState.isShown = isShown;
}
