import { writeReport } from "@core/api/reports";
import { createIfAbsent } from "@functions/quota";
import {
  type DocumentReference,
  type DocumentSnapshot,
  GrpcStatus,
  Timestamp,
} from "firebase-admin/firestore";
import { setTimeout as sleep } from "node:timers/promises";

/**
 * How long a lease lasts, in real time. No request outlasts it, so an older lease was left by a
 * function that died.
 */
const LEASE_MS = writeReport.timeoutMs;
const POLL_MS = 500;

const isLive = (lease: DocumentSnapshot) =>
  lease.exists && lease.get("deleteAt").toMillis() > Date.now();

/**
 * Does the work under a lease on a document. Of concurrent calls on any instance, one does the
 * work; the others wait for it to end and resolve to null.
 */
export async function workOrWait<Result>(
  doc: DocumentReference,
  work: () => Promise<Result>,
): Promise<Result | null> {
  await clearAbandoned(doc);
  if (await createIfAbsent(doc, { deleteAt: Timestamp.fromMillis(Date.now() + LEASE_MS) }))
    return work().finally(() => doc.delete());
  while (isLive(await doc.get())) await sleep(POLL_MS);
  return null;
}

async function clearAbandoned(doc: DocumentReference): Promise<void> {
  const lease = await doc.get();
  if (!lease.exists || isLive(lease)) return;
  await doc.delete({ lastUpdateTime: lease.updateTime }).catch((error) => {
    // Another call got there first, and may hold a new lease by now.
    if (error.code !== GrpcStatus.FAILED_PRECONDITION) throw error;
  });
}
