import { withAccount } from "@/access/signInGate";
import { type LatLon } from "@core/geo";
import type { SavedKind } from "@core/saved";
import { router } from "expo-router";
import { KINDS } from "./kinds";

export function openMark(kind: SavedKind, id: string): void {
  router.navigate(`/${KINDS[kind].noun}/${id}`);
}

/** Opens the form for a new waypoint. With no point, the form asks for a position. */
export function addWaypoint(point?: LatLon): void {
  withAccount("Sign in to save a waypoint.", () =>
    router.navigate({ pathname: "/waypoint/new", params: point }),
  );
}
