import { createLog } from "@/services/log";
import type { SurfaceProps } from "@/services/map";
import type { Bounds } from "@core/geo";
import type { Viewport } from "@core/geo/viewport";
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import MapView, {
  type MapPressEvent,
  type MapStyleElement,
  PROVIDER_GOOGLE,
} from "react-native-maps";
import { fitBounds, fromCorners, fromLatLng, fromRegion, toRegion } from "./coordinates";
import { Sea } from "./Sea";
import { NativeShape, ViewportContext } from "./shapes";
import { SlotContext, useSlots } from "./slots";
import { StillChart } from "./StillChart";

const log = createLog("services/device/map/Surface");

const MOVE_MS = 400;
/** How long Google's map may take to report ready before the chart is drawn without it. */
const READY_WAIT_MS = 3000;
const MAX_ZOOM = 16;
/**
 * The width of the widest view, 170°, in points at zoom 0. Past 180°, iOS wraps an image the other
 * way around the world.
 */
const WIDEST_VIEW_AT_ZOOM_0 = 121;

export function Surface({ ref, initialBounds, colors, children, ...events }: SurfaceProps) {
  const map = useRef<MapView>(null);
  const lastTouch = useRef({ x: 0, y: 0 });
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasWaited, setHasWaited] = useState(false);
  const { slots, changeSlot } = useSlots();

  function settle(bounds: Bounds) {
    const settled = { bounds, width, height };
    setViewport(settled);
    events.onSettle(settled);
  }

  function showBounds(bounds: Bounds) {
    map.current?.animateToRegion(toRegion(bounds), MOVE_MS);
    if (!isReady) settle(fitBounds({ bounds, width, height }));
  }
  useImperativeHandle(ref, () => ({ showBounds }));

  const stopWaiting = useEffectEvent(() => {
    setHasWaited(true);
    if (!viewport) settle(fitBounds({ bounds: initialBounds, width, height }));
  });
  useEffect(() => {
    if (isReady || width === 0) return;
    const timer = setTimeout(() => stopWaiting(), READY_WAIT_MS);
    return () => clearTimeout(timer);
  }, [isReady, width]);

  // The camera does not move for the first view or for a change of size, so no event tells of them.
  function askForView() {
    map.current?.getMapBoundaries().then((corners) => settle(fromCorners(corners)), log.warn);
  }

  async function press({ nativeEvent: { action, coordinate } }: MapPressEvent) {
    // On Android even a label takes the tap, and reports its own position in place of the finger's.
    const pressed =
      action === "marker-press"
        ? await map.current?.coordinateForPoint(lastTouch.current)
        : coordinate;
    if (pressed) events.onPress(fromLatLng(pressed));
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      onTouchStart={({ nativeEvent }) => {
        lastTouch.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
      }}
    >
      {width > 0 && (
        <MapView
          ref={map}
          provider={PROVIDER_GOOGLE}
          accessibilityLabel="Ocean map"
          // As published, the library takes iOS's loading color from the style.
          style={{ width, height, backgroundColor: colors.sea }}
          customMapStyle={baseStyle(colors)}
          loadingBackgroundColor={colors.sea}
          initialRegion={toRegion(initialBounds)}
          minZoomLevel={Math.log2(width / WIDEST_VIEW_AT_ZOOM_0)}
          maxZoomLevel={MAX_ZOOM}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          showsBuildings={false}
          showsIndoors={false}
          showsMyLocationButton={false}
          onMapReady={() => {
            setIsReady(true);
            askForView();
          }}
          onLayout={() => isReady && askForView()}
          onRegionChangeStart={() => events.onMoveStart()}
          onRegionChangeComplete={(region) => settle(fromRegion(region))}
          onPress={(event) => void press(event).catch(log.warn)}
          onLongPress={({ nativeEvent }) => events.onLongPress(fromLatLng(nativeEvent.coordinate))}
        >
          <ViewportContext value={viewport}>
            {slots.map(({ key, shape }) => (
              <NativeShape key={key} shape={shape} />
            ))}
          </ViewportContext>
        </MapView>
      )}
      {hasWaited && !isReady && viewport && <StillChart slots={slots} viewport={viewport} />}
      <SlotContext value={changeSlot}>
        <Sea color={colors.sea} />
        {children}
      </SlotContext>
    </View>
  );
}

/**
 * Google's map style: plain land and water with no labels, since the chart labels its own ports.
 */
function baseStyle({ sea, land }: SurfaceProps["colors"]): MapStyleElement[] {
  const hidden = [{ visibility: "off" }];
  return [
    { elementType: "labels", stylers: hidden },
    { elementType: "geometry", stylers: [{ color: land }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: sea }] },
    ...["administrative", "poi", "road", "transit"].map((featureType) => ({
      featureType,
      stylers: hidden,
    })),
  ];
}
