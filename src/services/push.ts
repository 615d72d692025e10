// SEAM: not built yet.
export type PushService = object;
