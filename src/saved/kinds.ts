import type { IconName } from "@/ui/Icon";
import type { SavedKind } from "@core/saved";

export const KINDS = {
  waypoints: { title: "Waypoints", noun: "waypoint", icon: "map-marker" },
  zones: { title: "Zones", noun: "zone", icon: "vector-polygon" },
  tracks: { title: "Tracks", noun: "track", icon: "vector-polyline" },
} as const satisfies Record<SavedKind, { title: string; noun: string; icon: IconName }>;
