import { useLightning } from "@/layers/storms/hooks/useLightning";
import { useViewport } from "@/map/camera";
import { MapMarker } from "@/map/components/shapes";
import { STACKING } from "@/map/stacking";
import { useLayerOpacity } from "@/ocean/layerSettings";
import { useHoursAhead } from "@/ocean/timeline";
import type { LatLon } from "@core/geo";
import { FADE_MINUTES, fadeOf, strikesInView } from "@core/ocean/storms";
import { memo, useMemo } from "react";
import { Bolt, RingedBolt } from "./Bolt";

/** The last 30 minutes of lightning. It is live, so it shows only while the slider is at now. */
export function StrikeMarkers() {
  const opacity = useLayerOpacity("lightning");
  const isNow = useHoursAhead() === 0;
  return opacity > 0 && isNow ? <LiveStrikes opacity={opacity} /> : null;
}

function LiveStrikes({ opacity }: { opacity: number }) {
  const { strikes, nearest, now } = useLightning();
  const viewport = useViewport();
  const inView = useMemo(
    () => (viewport ? strikesInView(strikes, viewport) : []),
    [strikes, viewport],
  );
  const drawn = nearest && !inView.includes(nearest) ? [...inView, nearest] : inView;
  return drawn.map((strike) => (
    <StrikeMarker
      key={[strike.time, strike.lat, strike.lon].join()}
      lat={strike.lat}
      lon={strike.lon}
      fade={fadeOf(strike, now)}
      opacity={opacity}
      isNearest={strike === nearest}
    />
  ));
}

interface MarkerProps extends LatLon {
  fade: number;
  opacity: number;
  isNearest: boolean;
}

const StrikeMarker = memo(function StrikeMarker(props: MarkerProps) {
  const { lat, lon, fade, opacity, isNearest } = props;
  return (
    <MapMarker
      point={{ lat, lon }}
      label={`${isNearest ? "Nearest strike" : "Strike"} in the last ${FADE_MINUTES[fade]} min`}
      zIndex={STACKING.strikes + Number(isNearest)}
    >
      {isNearest ? <RingedBolt opacity={opacity} /> : <Bolt fade={fade} opacity={opacity} />}
    </MapMarker>
  );
});
