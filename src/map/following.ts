// Everything on the chart is drawn again for a new view. So the map holds still while the boat
// crosses the part that the controls leave clear, and moves once when the boat reaches its edge.

import { accountState } from "@/services/accountState";
import type { Fix } from "@/services/location";
import { useStore } from "@/services/useStore";
import { bearingTo, type Bounds, type LatLon } from "@core/geo";
import { mercatorY, toScreen, type Viewport, zoomOf } from "@core/geo/viewport";
import { clamp, RADIANS_PER_DEGREE } from "@core/util/math";
import { subscribeKey } from "valtio/utils";
import { moveState, viewState } from "./camera";
import { type Size, viewWith } from "./framing";
import { isPanelOpen } from "./panels";
import { positionState, watchFixes } from "./position";

/** The room kept around the boat, in points. The right side has the buttons. */
const MARGIN = { left: 40, right: 84, vertical: 20 };
const LEAST_HALF_HEIGHT = 20;
/** How far behind the clear part's middle the boat is put, as a share of the way to its edge. */
const SETBACK = 0.5;
/** Limits of the first view's scale, in degrees of longitude per point: about 1.5 and 50 nm across. */
const SCALE = { closest: 0.0001, widest: 0.003 };

const followState = accountState(() => ({
  isFollowing: false,
  /** Whether the map's next rest ends a move made here. */
  isOwnMove: false,
  /** The part of the chart between the upper and the lower controls, in points from its top. */
  clearBand: null as { top: number; bottom: number } | null,
  /** Set when the next move may also zoom, to show this place with the boat if there is one. */
  firstView: null as { place: LatLon | null } | null,
}));

export function useIsFollowing(): boolean {
  return useStore(followState, ({ isFollowing }) => isFollowing);
}

export function useClearBand() {
  return useStore(followState, ({ clearBand }) => clearBand);
}

export function setClearBand(top: number, bottom: number): void {
  followState.clearBand = { top, bottom };
}

/** Keeps the boat in view, until the map is moved off it. Returns the function that stops it. */
export function followBoat(): () => void {
  let lastViewport = viewState.viewport;
  const stops = [
    watchFixes(keepBoatInView),
    subscribeKey(viewState, "viewport", (viewport) => {
      if (viewport && lastViewport && !followState.isOwnMove)
        pauseIfMovedOff(lastViewport, viewport);
      followState.isOwnMove = false;
      lastViewport = viewport;
    }),
    // A move to where the map already is brings no new viewport.
    subscribeKey(viewState, "isMoving", (isMoving) => (followState.isOwnMove &&= isMoving)),
    subscribeKey(moveState, "destination", yieldToOtherMove, true),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Brings the map back to the boat. Given a place, it zooms to show that too if it is near enough. */
export function resumeFollowing(place: LatLon | null = null): void {
  followState.isFollowing = true;
  followState.firstView = { place: place && { lat: place.lat, lon: place.lon } };
  if (positionState.fix) moveState.destination = frameBoat;
}

function keepBoatInView(fix: Fix): void {
  const { viewport, isMoving } = viewState;
  if (!followState.isFollowing || !viewport || isMoving || isPanelOpen()) return;
  if (followState.firstView || !isInClear(fix, viewport)) moveState.destination = frameBoat;
}

function yieldToOtherMove(destination: typeof moveState.destination): void {
  if (destination && destination !== frameBoat) followState.isFollowing = false;
}

/** A pan that takes the boat out of the clear part means "look there". A pinch seldom does. */
function pauseIfMovedOff(before: Viewport, after: Viewport): void {
  const isPan = after.height === before.height && Math.abs(zoomOf(after) - zoomOf(before)) < 0.05;
  const { fix } = positionState;
  if (fix && isPan && !isInClear(fix, after)) followState.isFollowing = false;
}

function clearPart({ width, height }: Size) {
  const { top, bottom } = followState.clearBand ?? { top: 0.25 * height, bottom: 0.7 * height };
  const halfWidth = (width - MARGIN.left - MARGIN.right) / 2;
  const halfHeight = Math.max((bottom - top) / 2 - MARGIN.vertical, LEAST_HALF_HEIGHT);
  return {
    x: MARGIN.left + halfWidth,
    y: bottom - MARGIN.vertical - halfHeight,
    halfWidth,
    halfHeight,
  };
}

function isInClear(point: LatLon, viewport: Viewport): boolean {
  const clear = clearPart(viewport);
  const { x, y } = toScreen(viewport, point);
  return Math.abs(x - clear.x) <= clear.halfWidth && Math.abs(y - clear.y) <= clear.halfHeight;
}

/** The view with the boat set back, so that most of the clear part is the water ahead. */
function frameBoat(from: Viewport): Bounds {
  const { fix } = positionState;
  const { firstView } = followState;
  if (!fix) return from.bounds;
  Object.assign(followState, { isOwnMove: true, firstView: null });

  const { x, y, halfWidth, halfHeight } = clearPart(from);
  const place = firstView?.place;
  const ahead = place ? bearingTo(fix, place) : fix.course;
  const [setback, angle] = ahead === undefined ? [0, 0] : [SETBACK, ahead * RADIANS_PER_DEGREE];
  const spot = {
    x: (x - setback * halfWidth * Math.sin(angle)) / from.width,
    y: (y + setback * halfHeight * Math.cos(angle)) / from.height,
  };
  const scale = place
    ? Math.max(
        Math.abs(place.lon - fix.lon) / halfWidth,
        Math.abs(mercatorY(place.lat) - mercatorY(fix.lat)) / halfHeight,
      )
    : (from.bounds.east - from.bounds.west) / from.width;
  return viewWith(fix, spot, firstView ? clamp(scale, SCALE.closest, SCALE.widest) : scale, from);
}
