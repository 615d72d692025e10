/** Under users/{uid}, and readable by that user. */
export const READABLE_COLLECTIONS = [
  "catches",
  "observations",
  "waypoints",
  "zones",
  "tracks",
  "trackChunks",
  "days",
  "trips",
  "reports",
  "entitlements",
];

/** Every collection under users/{uid}. */
export const ACCOUNT_COLLECTIONS = [...READABLE_COLLECTIONS, "photos", "slots", "sync"];

/** At the top level, beside users. */
export const SERVER_COLLECTIONS = [
  "appleGrants",
  "buyers",
  "conditions",
  "deletions",
  "gridSamples",
  "knownPhones",
  "legalAreas",
  "manifests",
  "oceanHistory",
  "signInCodes",
  "signingKeys",
  "slots",
  "subscriptions",
  "tileLeases",
];
