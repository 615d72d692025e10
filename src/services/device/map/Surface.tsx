import { log } from "@/services/log";
import type { SurfaceProps } from "@/services/map";
import type { Bounds } from "@core/geo";
import type { Viewport } from "@core/viewport";
import { useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import MapView, { type MapPressEvent, PROVIDER_GOOGLE } from "react-native-maps";
import { baseStyle } from "./baseStyle";
import { fromCorners, fromLatLng, fromRegion, toRegion } from "./coordinates";
import { ViewportContext } from "./shapes";

const MOVE_MS = 400;
const MAX_ZOOM = 16;
/** Points that 170° take at zoom 0. Past 180°, iOS lays an image the other way round the world. */
const WIDEST_VIEW_AT_ZOOM_0 = 121;

export function Surface({ ref, initialBounds, colors, children, ...events }: SurfaceProps) {
  const map = useRef<MapView>(null);
  const lastTouch = useRef({ x: 0, y: 0 });
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [viewport, setViewport] = useState<Viewport | null>(null);

  useImperativeHandle(ref, () => ({
    showBounds: (bounds) => map.current?.animateToRegion(toRegion(bounds), MOVE_MS),
  }));

  function settle(bounds: Bounds) {
    const settled = { bounds, width, height };
    setViewport(settled);
    events.onSettle(settled);
  }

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
          accessibilityLabel="Chart"
          style={{ width, height }}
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
          onMapReady={askForView}
          onLayout={() => viewport && askForView()}
          onRegionChangeStart={() => events.onMoveStart()}
          onRegionChangeComplete={(region) => settle(fromRegion(region))}
          onPress={(event) => void press(event).catch(log.warn)}
          onLongPress={({ nativeEvent }) => events.onLongPress(fromLatLng(nativeEvent.coordinate))}
        >
          <ViewportContext value={viewport}>{children}</ViewportContext>
        </MapView>
      )}
    </View>
  );
}
