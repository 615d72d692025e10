import { withMargin } from "../chart/view";
import { type Bounds, boundsAround, boundsContain, boundsOverlap, type LatLon } from "../geo";
import { mercatorY, type Viewport, zoomOf } from "../geo/viewport";
import { clustersIn } from "../logbook";
import type { Waypoint, Zone } from "../records";

const MOST_SINGLE_WAYPOINTS = 40;
const MOST_ZONES = { count: 40, corners: 4000 };
/** How far past the view's edges zones are drawn, in points on screen. */
const ZONE_MARGIN = 200;
const LEAST_NAMED_ZONE = 48;
/** The widest zoom that shows single waypoints. Any wider, a harbor's worth of them is one blot. */
const LEAST_SINGLE_ZOOM = 6;

export interface WaypointGroup {
  /** The group's newest waypoint, on which the marker stands. */
  waypoint: Waypoint;
  count: number;
}

/** Each waypoint in view or, where they are too many to draw, groups that count them all. */
export function waypointsIn(waypoints: readonly Waypoint[], viewport: Viewport): WaypointGroup[] {
  const seen = waypoints.filter((waypoint) => boundsContain(viewport.bounds, waypoint));
  if (seen.length <= MOST_SINGLE_WAYPOINTS && zoomOf(viewport) >= LEAST_SINGLE_ZOOM) {
    return seen.map((waypoint) => ({ waypoint, count: 1 }));
  }
  const members = seen.map((waypoint) => ({
    lat: waypoint.lat,
    lon: waypoint.lon,
    time: waypoint.createdAt,
    waypoint,
  }));
  return clustersIn(members, viewport).map(({ newest, count }) => ({
    waypoint: newest.waypoint,
    count,
  }));
}

const knownBounds = new WeakMap<LatLon[], Bounds>();

/** The zones in view, largest first, as far as the limits allow. */
export function zonesIn(zones: readonly Zone[], viewport: Viewport) {
  const area = withMargin(viewport, ZONE_MARGIN);
  const pointsPerDegree = viewport.width / (viewport.bounds.east - viewport.bounds.west);
  let corners = 0;
  return zones
    .flatMap((zone) => {
      const bounds = knownBounds.get(zone.polygon) ?? boundsAround(zone.polygon);
      knownBounds.set(zone.polygon, bounds);
      if (!boundsOverlap(bounds, area)) return [];
      const size = Math.max(
        bounds.east - bounds.west,
        mercatorY(bounds.north) - mercatorY(bounds.south),
      );
      return { zone, bounds, size, isNamed: size * pointsPerDegree >= LEAST_NAMED_ZONE };
    })
    .sort((a, b) => b.size - a.size)
    .slice(0, MOST_ZONES.count)
    .filter(({ zone }) => (corners += zone.polygon.length) <= MOST_ZONES.corners);
}
