import { screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { Platform } from "react-native";
import { ancestorsOf, diffChildren, isNativeView, mountOrderOf, styleOf } from "./fabric";

const KINDS = ["Polygon", "Polyline", "Overlay", "Marker"];
const SEE_THROUGH_SCREENS = ["transparentModal", "containedTransparentModal", "formSheet"];

const kindOf = ({ type }) => KINDS.find((kind) => type.endsWith(kind));

function lookOf(view) {
  const { coordinates, coordinate, strokeColor, fillColor, image, bounds } = view.props;
  const place = coordinates ?? coordinate ?? bounds;
  const { zIndex } = styleOf(view);
  return { kind: kindOf(view), zIndex, place, strokeColor, fillColor, uri: image?.uri ?? image };
}

/** Whether react-native-screens takes this child off the window: an idle tab, or a covered page. */
function isScreenDetached(child, siblings) {
  if (child.type !== "RNSScreen") return false;
  if (child.props.activityState === 0) return true;
  return siblings
    .slice(siblings.indexOf(child) + 1)
    .some(({ props: { stackPresentation: look } }) => look && !SEE_THROUGH_SCREENS.includes(look));
}

/**
 * A model of the native half of react-native-maps 1.29.11 as published, without our patch, so that a
 * test shows what the app's own code avoids. Render inside its `wrapper`, and it follows every commit.
 */
export function modelNativeMap() {
  let mapView;
  const lastChildren = new Map();
  /** iOS, RNMapsGooglePolygonView: `didRemoveFromMap` frees the polygon, and its path is not set again. */
  const lostPaths = new Map();
  /** Android, MapPolyline and MapPolygon: the options are made once, and used whenever it is added. */
  const cachedLooks = new Map();
  /** Android: the props that a view had when it was added again. Only those that change are set. */
  const revertedAt = new Map();
  /** Android, MapView: `overlayMap`, `polylineMap` and `polygonMap`, which nothing ever leaves. */
  const retained = new Set();
  /** Android, MapView: detached before it is ready, it holds every later child back in `savedFeatures`. */
  let isStalled = false;
  let isReady = false;
  const counts = { moves: 0, detachments: 0 };

  function diffOf(view) {
    const children = mountOrderOf(view);
    const diff = diffChildren(lastChildren.get(view) ?? [], children);
    lastChildren.set(view, children);
    return { ...diff, children };
  }

  function wasDetached() {
    const chain = [mapView, ...ancestorsOf(mapView)];
    return chain
      .slice(1)
      .map(diffOf)
      .some(
        ({ moved, children }, at) =>
          moved.includes(chain[at]) || isScreenDetached(chain[at], children),
      );
  }

  function addOnAndroid(view) {
    if (kindOf(view) === "Marker") return;
    retained.add(view);
    if (cachedLooks.has(view)) revertedAt.set(view, lookOf(view));
    else cachedLooks.set(view, lookOf(view));
  }

  function mount() {
    if (!mapView) return;
    const { inserted, moved, children } = diffOf(mapView);
    counts.moves += moved.length;
    if (Platform.OS === "ios") {
      for (const view of moved.filter((one) => kindOf(one) === "Polygon"))
        lostPaths.set(view, JSON.stringify(view.props.coordinates));
    } else if (wasDetached()) {
      counts.detachments++;
      isStalled ||= !isReady;
      children.forEach(addOnAndroid);
    } else {
      inserted.forEach(addOnAndroid);
    }
  }

  function drawnLookOf(view) {
    const look = lookOf(view);
    if (lostPaths.has(view) && lostPaths.get(view) === JSON.stringify(look.place)) return [];
    for (const [name, value] of Object.entries(revertedAt.get(view) ?? {}))
      if (JSON.stringify(value) === JSON.stringify(look[name]))
        look[name] = cachedLooks.get(view)[name];
    return look;
  }

  return {
    counts,
    wrapper: ({ children }) => (
      <Profiler id="phone" onRender={mount}>
        {children}
      </Profiler>
    ),
    /** Sends an event as the native map does. The model starts with the first. */
    emit(name, nativeEvent = {}) {
      mapView ??= screen.UNSAFE_root.find((one) => isNativeView(one) && one.props.initialRegion);
      isReady ||= name === "onMapReady";
      mapView.props[name]({ nativeEvent });
    },
    /** What the app has asked the map to draw. */
    asked: () => mountOrderOf(mapView).map(lookOf),
    /** What the phone would show. */
    drawn: () => (isStalled ? [] : mountOrderOf(mapView).flatMap(drawnLookOf)),
    /** The kinds of the views that have left the map and can never be freed. */
    leaked() {
      const children = new Set(mountOrderOf(mapView));
      return [...retained]
        .filter((view) => !children.has(view))
        .map((view) => cachedLooks.get(view).kind);
    },
  };
}
