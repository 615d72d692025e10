import { type Waypoint, waypointSchema } from "@core/records";
import { userDoc } from "@functions/platform";
import { uniq } from "es-toolkit/array";
import type { Firestore } from "firebase-admin/firestore";

export const MAX_WAYPOINT_READS = 100;

/**
 * Reads the waypoints to match a name against, for an older app that sends none with its message:
 * those with that name in a usual capitalization or else as many others as one message may read.
 */
export async function findWaypoints(db: Firestore, uid: string, name: string): Promise<Waypoint[]> {
  const lower = name.toLowerCase();
  const capitalize = (letters: RegExp) => lower.replace(letters, (letter) => letter.toUpperCase());
  const spellings = [
    name,
    lower,
    name.toUpperCase(),
    capitalize(/^./),
    capitalize(/(^| )./g),
  ].flatMap((spelling) => ["'", "’"].map((apostrophe) => spelling.replace(/['’]/g, apostrophe)));

  const waypoints = userDoc(db, uid)
    .collection("waypoints")
    .where("sync.isDeleted", "==", false)
    .limit(MAX_WAYPOINT_READS);
  const named = await waypoints.where("name", "in", uniq(spellings)).get();
  const { docs } = named.empty ? await waypoints.get() : named;
  return docs.map((stored) => waypointSchema.parse(stored.data()));
}
