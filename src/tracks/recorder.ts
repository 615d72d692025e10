import { currentTime, getServices } from "@/services";
import { currentUid } from "@/services/session";
import { accountPath } from "@/services/storedState";
import {
  addTrackChunk,
  createRecord,
  deleteRecord,
  loadRecords,
  readRecord,
  readRecords,
  updateRecord,
} from "@/sync";
import { completeTrip } from "@/trips/underWay";
import { ApiError } from "@core/api/errors";
import { portById } from "@core/chart";
import { type Journal, Recorder, wentOutAndReturned } from "@core/tracks";
import { tripUnderWayAt } from "@core/trips/planner";

let open: { uid: string; recorder: Recorder } | null = null;

/** The signed-in account's recorder, or null for a guest. */
export function currentRecorder(): Recorder | null {
  const uid = currentUid();
  if (uid === null) return (open = null);
  if (open?.uid !== uid) open = { uid, recorder: recorderFor(uid) };
  return open.recorder;
}

function recorderFor(uid: string): Recorder {
  // A step that outlasts its account must not write into the next one, nor bring back an erased one.
  function guarded<Inputs extends unknown[], Result>(step: (...inputs: Inputs) => Promise<Result>) {
    return async (...inputs: Inputs) => {
      if (currentUid() !== uid) throw new ApiError("sign-in-required", "Sign in to continue.");
      return step(...inputs);
    };
  }
  const { files } = getServices();
  return new Recorder({
    journalPath: accountPath(uid, "recording.jsonl"),
    files: { ...files, write: guarded(files.write), append: guarded(files.append) },
    createTrack: guarded((draft) => createRecord("tracks", { ...draft, shownAt: currentTime() })),
    updateTrack: guarded((id, patch) => updateRecord("tracks", id, patch)),
    addChunk: guarded(addTrackChunk),
    onStopped: guarded((journal) =>
      journal.points.length > 0 ? settleTrip(journal) : deleteRecord("tracks", journal.head.id),
    ),
  });
}

/** Links the track to a trip that was charted on the way, and completes one that has come home. */
async function settleTrip({ head, points }: Journal): Promise<void> {
  await loadRecords();
  const endedAt = points.at(-1)?.t ?? head.startedAt;
  const trip = readRecord("trips", head.tripId) ?? tripUnderWayAt(readRecords("trips"), endedAt);
  const port = trip && portById(trip.originPortId);
  if (!trip || !port) return;
  await updateRecord("tracks", head.id, { tripId: trip.id });
  const sinceCharted = points.filter(({ t }) => t !== null && t >= trip.createdAt);
  if (trip.status === "charted" && wentOutAndReturned(sinceCharted, port)) {
    await completeTrip(trip.id);
  }
}
