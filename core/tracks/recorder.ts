import { chunk } from "es-toolkit/array";
import { strFromU8, strToU8 } from "fflate";
import { ApiError } from "../api/errors";
import { MAX_CHUNK_POINTS, type Track, type TrackPoint } from "../records";
import type { NewRecord, RecordPatch } from "../sync";
import { DAY_MS, MINUTE_MS } from "../time";
import { createFixFilter, type TrackFix } from "./fixFilter";
import {
  headLine,
  type Journal,
  type JournalHead,
  pointLines,
  readJournal,
  STOP_LINE,
} from "./journal";
import { lengthNm, roundPosition } from "./points";

const LONGEST_SILENCE_MS = DAY_MS;
const LONGEST_TRACK_MS = 7 * DAY_MS;

/** What the recorder needs of a phone, for one account. */
interface RecorderDevice {
  journalPath: string;
  files: {
    read(path: string): Promise<Uint8Array | null>;
    write(path: string, bytes: Uint8Array): Promise<void>;
    append(path: string, bytes: Uint8Array): Promise<void>;
    remove(path: string): Promise<void>;
  };
  createTrack(draft: NewRecord<"tracks">): Promise<unknown>;
  updateTrack(id: string, patch: RecordPatch<"tracks">): Promise<void>;
  addChunk(id: string, index: number, points: readonly TrackPoint[]): Promise<void>;
  /** The last step of stopping. After a crash it runs again. */
  onStopped(journal: Journal): Promise<void>;
}

/** Whether a recording takes no more fixes: it was stopped, or plainly forgotten. */
export function isOver({ head, points, isStopped }: Journal, now: number): boolean {
  const lastHeard = points.at(-1)?.t ?? head.startedAt;
  return (
    isStopped || now - lastHeard > LONGEST_SILENCE_MS || now - head.startedAt > LONGEST_TRACK_MS
  );
}

/** When a track ended or, while it is recording, the latest time to which it can run. */
export function latestEndOf({ startedAt, endedAt }: Track): number {
  return endedAt ?? startedAt + LONGEST_TRACK_MS;
}

/**
 * Writes a recording to its journal first, and from there to the track's record and chunks. Every
 * step can be repeated, so the app may be killed at any point. Takes one call at a time.
 */
export class Recorder {
  /** Undefined until the disk has been read. */
  private journal: Journal | null | undefined;
  private sift = createFixFilter(undefined);
  private published = { chunks: 0, wholeNm: -1 };

  constructor(private readonly device: RecorderDevice) {}

  async current(): Promise<Journal | null> {
    if (this.journal !== undefined) return this.journal;
    const { files, journalPath, createTrack } = this.device;
    const bytes = await files.read(journalPath);
    const found = bytes && readJournal(strFromU8(bytes));
    if (bytes && !found) await files.write(`${journalPath}.unreadable`, bytes);
    if (found?.points.length === 0) await createTrack({ ...found.head, distanceNm: 0 });
    this.sift = createFixFilter(found?.points.at(-1));
    this.published = { chunks: 0, wholeNm: -1 };
    return (this.journal = found && { ...found, distanceNm: lengthNm(found.points) });
  }

  /** Starts a recording, after finishing any that is left over. */
  async start(head: JournalHead): Promise<void> {
    await this.stop();
    this.journal = undefined;
    await this.device.files.write(this.device.journalPath, strToU8(headLine(head)));
    await this.current();
  }

  add(fixes: readonly TrackFix[]): Promise<void> {
    return this.change(async (journal) => {
      // A receiver may open with the fix that it remembers from yesterday.
      const added = fixes
        .filter(({ time }) => time >= journal.head.startedAt - MINUTE_MS)
        .sort((a, b) => a.time - b.time)
        .flatMap((fix) => this.sift(fix) ?? []);
      if (journal.isStopped || added.length === 0) return;
      await this.append(pointLines(added));
      const points = journal.points.concat(added);
      const distanceNm = journal.distanceNm + lengthNm(points.slice(-added.length - 1));
      this.journal = { ...journal, points, distanceNm };

      // Each change to the record wakes the radio, so it follows only by the mile.
      const chunks = Math.floor(points.length / MAX_CHUNK_POINTS);
      if (chunks > this.published.chunks || Math.floor(distanceNm) > this.published.wholeNm) {
        await this.publish(this.journal, chunks);
      }
    });
  }

  stop(): Promise<void> {
    return this.change(async (journal) => {
      // Before the last, short chunk is sealed, since no point could be added to that.
      if (!journal.isStopped) await this.append(STOP_LINE);
      const stopped = { ...journal, isStopped: true };
      await this.publish(stopped, Infinity);
      await this.device.onStopped(stopped);
      await this.discard();
    });
  }

  private async change(work: (journal: Journal) => Promise<void>): Promise<void> {
    try {
      const journal = await this.current();
      if (journal) await work(journal);
    } catch (error) {
      // The disk may hold any part of what failed, so it is read again.
      this.journal = undefined;
      const wasDeleted = error instanceof ApiError && error.code === "not-found";
      if (!wasDeleted) throw error;
      await this.discard();
    }
  }

  private async publish({ head, points, distanceNm, isStopped }: Journal, chunks: number) {
    const startedAt = points.at(0)?.t ?? head.startedAt;
    await this.device.updateTrack(head.id, {
      start: points.length > 0 ? roundPosition(points[0]) : undefined,
      startedAt,
      endedAt: isStopped ? (points.at(-1)?.t ?? startedAt) : undefined,
      distanceNm,
    });
    const sealed = chunk(points, MAX_CHUNK_POINTS).slice(0, chunks);
    for (let index = this.published.chunks; index < sealed.length; index++) {
      await this.device.addChunk(head.id, index, sealed[index]);
    }
    this.published = { chunks, wholeNm: Math.floor(distanceNm) };
  }

  private append(lines: string): Promise<void> {
    return this.device.files.append(this.device.journalPath, strToU8(lines));
  }

  private async discard(): Promise<void> {
    await this.device.files.remove(this.device.journalPath);
    this.journal = null;
  }
}
