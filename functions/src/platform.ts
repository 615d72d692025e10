import type { Clock } from "@core/time";
import type { App } from "firebase-admin/app";
import { type Auth, getAuth } from "firebase-admin/auth";
import { type DocumentReference, type Firestore, getFirestore } from "firebase-admin/firestore";

/** The database, sign-in service and clock that every part of the server is handed. */
export interface Platform {
  db: Firestore;
  auth: Auth;
  clock: Clock;
}

export function createPlatform(app: App, clock: Clock): Platform {
  const db = getFirestore(app);
  db.settings({ ignoreUndefinedProperties: true });
  return { db, auth: getAuth(app), clock };
}

/**
 * A user's root document. Everything that they own lies under it, so that deleting the account
 * finds it.
 */
export function userDoc(db: Firestore, uid: string): DocumentReference {
  return db.collection("users").doc(uid);
}

/**
 * Keeps one cache per database, so that it outlives a request but never answers for another
 * database.
 */
export function perDatabase<Cache>(create: (db: Firestore) => Cache): (db: Firestore) => Cache {
  const caches = new WeakMap<Firestore, Cache>();
  return (db) => {
    const cache = caches.get(db) ?? create(db);
    caches.set(db, cache);
    return cache;
  };
}
