// SEAM: not built yet.
export type SharingService = object;
