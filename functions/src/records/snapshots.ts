import type { Port } from "@core/chart";
import type { TideTable } from "@core/conditions/tides";
import { boundsAround } from "@core/geo";
import { takeSnapshot, tidePortFor } from "@core/logbook/snapshot";
import type { Moment } from "@core/records";
import { type ConditionsServices, tidesFor } from "@functions/conditions";
import type { Platform } from "@functions/platform";
import { openOceanHistory } from "@functions/tiles/ocean";
import { uniq } from "es-toolkit/array";
import * as logger from "firebase-functions/logger";
import pTimeout from "p-timeout";
import type { SnapshotSource } from "./completion";

const TIDES_TIMEOUT_MS = 5000;

/** Logs a source's failure and returns null, so that it leaves a gap and the sync goes on. */
function noteFailure(error: unknown): null {
  logger.warn("A snapshot was left with gaps", error);
  return null;
}

/** Looks snapshots up in the stored ocean history and the tide tables. */
export function snapshotHistory(
  platform: Platform,
  conditions: ConditionsServices,
): SnapshotSource {
  const loadTides = (port: Port) =>
    pTimeout(tidesFor(platform, conditions, port), { milliseconds: TIDES_TIMEOUT_MS }).catch(
      noteFailure,
    );

  async function snapshotOf(moment: Moment, tides: TideTable | null) {
    const ocean = await openOceanHistory(platform, moment.time, boundsAround([moment]));
    return takeSnapshot({ ocean, tides }, moment, moment.time);
  }

  async function lookUp(moments: readonly Moment[]) {
    const ports = uniq(moments.map(tidePortFor));
    const tables = await Promise.all(ports.map((port) => port && loadTides(port)));
    const snapshots = [];
    // One after another, so that a day's catches share the tiles that the first one read.
    for (const moment of moments) {
      const port = tidePortFor(moment);
      const tides = tables[ports.indexOf(port)];
      const lacksTides = !tides && !!port?.noaaStationId && moment.snapshot.tidePhase === null;
      const found = await snapshotOf(moment, tides).catch(noteFailure);
      snapshots.push({ snapshot: found ?? moment.snapshot, hasFailed: !found || lacksTides });
    }
    return snapshots;
  }

  return { clock: platform.clock, lookUp };
}
