import { homePort } from "@/preferences/ports";
import { currentTime, getServices } from "@/services";
import type { Fix } from "@/services/location";
import { createLog } from "@/services/log";
import { recordingSwitchState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { tripUnderWay } from "@/trips/underWay";
import { ApiError } from "@core/api/errors";
import { MAX_NAME_LENGTH } from "@core/records";
import { localTime } from "@core/time";
import { isOver, type Journal, type Recorder } from "@core/tracks";
import { tripTitle } from "@core/trips/planner";
import { randomUUID } from "expo-crypto";
import pLimit from "p-limit";
import { proxy, ref } from "valtio";
import { currentRecorder } from "./recorder";

const log = createLog("tracks/recording");

const NO_LOCATION = "Turn on location for Blueseam to record a track.";
const NO_ROOM = "The track is not being saved. Free some space on this phone.";

export const recordingState = proxy<{ journal: Journal | null; trouble: string | null }>({
  journal: null,
  trouble: null,
});

/** The track that this phone is recording now. */
export function useRecordingId(): string | undefined {
  return useStore(recordingState, ({ journal }) => journal?.head.id);
}

const queue = pLimit(1);

/** Runs work on the recorder one piece at a time, as taps, fixes and sign-outs come in any order. */
function inTurn<Result>(work: (recorder: Recorder | null) => Promise<Result>): Promise<Result> {
  return queue(() => work(currentRecorder()));
}

export function startRecording(): Promise<void> {
  return inTurn(async (recorder) => {
    if (!recorder || (await keepOrEnd(recorder))) return;
    const [id, startedAt, trip] = [randomUUID(), currentTime(), tripUnderWay()];
    const name = trip
      ? tripTitle(trip).slice(0, MAX_NAME_LENGTH)
      : localTime(startedAt, homePort().timeZone).toFormat("cccc 'track'");
    recordingSwitchState.trackId = id;
    try {
      await recorder.start({ id, name, startedAt, tripId: trip?.id });
      if (!(await startUpdates())) throw new ApiError("unavailable", NO_LOCATION);
    } catch (error) {
      await end(recorder).catch(log.error);
      throw error;
    }
    await keepOrEnd(recorder);
  });
}

/** Stops recording, and resolves to the journal. If it fails, `resumeRecording` finishes it later. */
export function stopRecording(): Promise<Journal | null> {
  return inTurn(end);
}

/** Carries on after a restart, or finishes what a crash or a sign-out left open. */
export function resumeRecording(): Promise<void> {
  return inTurn(async (recorder) => {
    if (!(await keepOrEnd(recorder))) return;
    recordingState.trouble = (await startUpdates()) ? null : NO_LOCATION;
  }).catch((error) => void log.error("The track could not be resumed", error));
}

export function recordFixes(fixes: Fix[]): Promise<void> {
  return inTurn(async (recorder) => {
    if (!(await keepOrEnd(recorder))) return;
    await recorder?.add(fixes);
    await keepOrEnd(recorder);
  }).catch((error) => {
    log.error("A track's fixes were not saved", error);
    if (recordingSwitchState.trackId !== null) recordingState.trouble = NO_ROOM;
  });
}

/** Turns recording off at once. The journal stays, and is finished when its account is back. */
export function switchRecordingOff(): void {
  recordingSwitchState.trackId = null;
  Object.assign(recordingState, { journal: null, trouble: null });
}

/** Shows the recording if it is still on, and otherwise ends it. Resolves to whether it is on. */
async function keepOrEnd(recorder: Recorder | null): Promise<boolean> {
  const journal = await recorder?.current();
  if (
    !journal ||
    journal.head.id !== recordingSwitchState.trackId ||
    isOver(journal, currentTime())
  ) {
    await end(recorder);
    return false;
  }
  if (journal !== recordingState.journal) {
    Object.assign(recordingState, { journal: ref(journal), trouble: null });
  }
  return true;
}

async function end(recorder: Recorder | null): Promise<Journal | null> {
  switchRecordingOff();
  await getServices().backgroundLocation.stop().catch(log.warn);
  const journal = await recorder?.current();
  await recorder?.stop();
  return journal ?? null;
}

async function startUpdates(): Promise<boolean> {
  try {
    await getServices().backgroundLocation.start();
    return true;
  } catch (error) {
    log.warn("Location updates for the track did not start", error);
    return false;
  }
}
