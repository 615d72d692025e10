import type { Clock } from "@core/time";
import type { App } from "firebase-admin/app";
import { type Auth, getAuth } from "firebase-admin/auth";
import { type DocumentReference, type Firestore, getFirestore } from "firebase-admin/firestore";

/** What every part of the server runs on. */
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

/** Everything that a user owns lies under this document, so that deleting the account finds it. */
export function userDoc(db: Firestore, uid: string): DocumentReference {
  return db.collection("users").doc(uid);
}

/** A cache that outlives a request, without ever answering for another database. */
export function perDatabase<Cache>(create: (db: Firestore) => Cache): (db: Firestore) => Cache {
  const caches = new WeakMap<Firestore, Cache>();
  return (db) => {
    const cache = caches.get(db) ?? create(db);
    caches.set(db, cache);
    return cache;
  };
}
