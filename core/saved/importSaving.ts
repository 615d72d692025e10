import { chunk } from "es-toolkit/array";
import { sumBy } from "es-toolkit/math";
import { MAX_CHUNK_POINTS } from "../records";
import type { Editor } from "../sync";
import type { BeforeStep } from "../util/steps";
import type { ImportPlan } from "./importPlan";

export const WAYPOINTS_PER_STEP = 100;
/** For catches and other records of their size. */
export const LOGGED_PER_STEP = 25;
const ZONES_PER_STEP = 10;

interface ImportStore extends Pick<Editor, "create" | "addTrackChunk"> {
  deleteMany(kind: "waypoints", ids: readonly string[]): Promise<void>;
}

/**
 * Saves a plan in small steps. Before each it reports the share done, and stops if that throws.
 * Planning the same file again then finds exactly what is left.
 */
export async function saveImport(
  { waypoints, zones, tracks }: ImportPlan,
  color: string,
  store: ImportStore,
  beforeStep: BeforeStep,
): Promise<void> {
  const waypointSteps = chunk(waypoints, WAYPOINTS_PER_STEP);
  const zoneSteps = chunk(zones, ZONES_PER_STEP);
  const chunked = tracks.map(({ draft, points }) => ({
    draft,
    chunks: chunk(points, MAX_CHUNK_POINTS),
  }));
  const total =
    waypointSteps.length + zoneSteps.length + sumBy(chunked, ({ chunks }) => chunks.length + 1);
  let done = 0;
  const step = <Result>(work: () => Promise<Result>) => beforeStep(done++ / total).then(work);

  for (const batch of waypointSteps) {
    const drafts = batch.map(({ replaces: _, ...draft }) => ({ color, ...draft }));
    const replaced = batch.flatMap(({ replaces }) => replaces ?? []);
    await step(() => store.create("waypoints", drafts));
    if (replaced.length > 0) await store.deleteMany("waypoints", replaced);
  }
  for (const batch of zoneSteps) {
    const drafts = batch.map((zone) => ({ color, ...zone }));
    await step(() => store.create("zones", drafts));
  }
  for (const { draft, chunks } of chunked) {
    await step(() => store.create("tracks", [draft]));
    for (const [index, points] of chunks.entries())
      await step(() => store.addTrackChunk(draft.id, index, points));
  }
}
