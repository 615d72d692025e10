import type { Firestore } from "firebase-admin/firestore";

/** A cache that outlives a request, without ever answering for another database. */
export function perDatabase<Cache>(create: (db: Firestore) => Cache): (db: Firestore) => Cache {
  const caches = new WeakMap<Firestore, Cache>();
  return (db) => {
    const cache = caches.get(db) ?? create(db);
    caches.set(db, cache);
    return cache;
  };
}
