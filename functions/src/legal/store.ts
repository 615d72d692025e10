import { bundledLegalAreas, createLegalAreas, type LegalAreas } from "@core/chart";
import { type LegalData, type LegalEdition, legalEditionSchema } from "@core/chart/legalSchemas";
import { FORMAT_VERSION } from "@core/records/formatVersion";
import { perDatabase, type Platform } from "@functions/platform";
import { range } from "es-toolkit/math";
import type { Firestore } from "firebase-admin/firestore";
import { LRUCache } from "lru-cache";
import { createHash } from "node:crypto";

/** An edition's text is cut into parts, because Firestore allows 1 MiB in a document. */
const PART_BYTES = 1_000_000;
const PART_COUNT = 5;
/** How long an instance goes without asking whether there is a new edition. */
const CACHE_MS = 5000;

interface Published {
  edition: LegalEdition | null;
  legal: LegalAreas;
}

const partsOf = (db: Firestore) => db.collection("legalAreas");

const cacheOf = perDatabase(
  (db) =>
    new LRUCache<"published", Published>({
      max: 1,
      ttl: CACHE_MS,
      ignoreFetchAbort: true,
      noDeleteOnFetchRejection: true,
      fetchMethod: (_key, held) => readPublished(db, held),
    }),
);

async function readPublished(db: Firestore, held?: Published): Promise<Published> {
  const [first] = await db.getAll(partsOf(db).doc("0"), { fieldMask: ["version"] });
  if (!first.exists) return { edition: null, legal: bundledLegalAreas() };
  if (held && held.legal.version === first.get("version")) return held;

  // One query sees one moment, so it never mixes the parts of two editions.
  const { docs } = await partsOf(db).get();
  const text = Buffer.concat(docs.map((doc) => doc.get("bytes"))).toString();
  const edition = legalEditionSchema.parse(JSON.parse(text));
  return { edition, legal: createLegalAreas(edition) };
}

/** The published edition, or null while there is none. */
export async function fetchEdition({ db }: Platform): Promise<LegalEdition | null> {
  return (await cacheOf(db).forceFetch("published")).edition;
}

/** The bundled legal areas with the published ones over them. */
export async function openLegalAreas({ db }: Platform): Promise<LegalAreas> {
  return (await cacheOf(db).forceFetch("published")).legal;
}

/**
 * Replaces the published edition in one commit, and returns its version. The version comes from the
 * content, so publishing the same files again makes no phone download them.
 */
export async function writeEdition({ db, clock }: Platform, data: LegalData): Promise<string> {
  const version = createHash("sha256").update(JSON.stringify(data)).digest("hex").slice(0, 16);
  const text = Buffer.from(JSON.stringify({ ...data, version, publishedAt: clock.now() }));
  if (text.length > PART_BYTES * PART_COUNT)
    throw new Error(
      `The edition has ${text.length} bytes; the limit is ${PART_BYTES * PART_COUNT}.`,
    );

  const batch = db.batch();
  for (const part of range(PART_COUNT)) {
    const bytes = text.subarray(part * PART_BYTES, (part + 1) * PART_BYTES);
    const doc = partsOf(db).doc(String(part));
    if (bytes.length > 0) batch.set(doc, { formatVersion: FORMAT_VERSION, version, bytes });
    else batch.delete(doc);
  }
  await batch.commit();
  cacheOf(db).clear();
  return version;
}
